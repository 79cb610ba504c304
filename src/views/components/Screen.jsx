import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useEffect, useRef} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../assets/dimensions';
import {selectStorageStatus} from '../../redux/selectors/storage';
import {usePalette} from '../hooks/usePalette';
import FaultBanners from './FaultBanners';
import Gradient from './Gradient';
import Header from './Header';

const FLOATING_ACTION_CLEARANCE = 76;

/**
 * A fixed Header above scrolling `children`, the first of which must be opaque: it overlaps the header's gradient by
 * `overlap` dp. `hero` scrolls on the gradient above the children; `footer` and `floatingAction` stay at the bottom.
 */
const Screen = ({title, subtitle, onBack, hero, overlap = 36, footer, floatingAction, children}) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = SCREEN_MARGIN + (hasTabBar ? 0 : insets.bottom);
  const contentPadding = (footer ? SCREEN_MARGIN : bottomPadding) + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  const scrollViewRef = useRef(null);
  const hasWriteFailure = useSelector(state => selectStorageStatus(state).hasWriteFailure);

  useEffect(() => {
    if (hasWriteFailure) {
      // Brings the banner into view.
      scrollViewRef.current.scrollTo({y: 0, animated: false});
    }
  }, [hasWriteFailure]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, {backgroundColor: palette.headerGradient[1]}]}>
      <View style={styles.backdrop}>
        <Gradient colors={palette.headerGradient} start={[1, -0.1]} end={[0.85, 0.45]} />
      </View>
      <View style={sideInsets}>
        <Header title={title} subtitle={subtitle} onBack={onBack} />
      </View>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        {hero}
        <View style={[styles.body, sideInsets]}>
          <View style={[styles.page, {top: overlap, backgroundColor: palette.background}]} />
          <View style={[styles.column, {paddingBottom: contentPadding}]}>
            <FaultBanners />
            {children}
          </View>
        </View>
      </ScrollView>
      {footer && (
        <View style={[sideInsets, {backgroundColor: palette.background}]}>
          <View style={[styles.column, styles.footer, {paddingBottom: bottomPadding}]}>{footer}</View>
        </View>
      )}
      {floatingAction && (
        <View style={[styles.floatingAction, {right: SCREEN_MARGIN + insets.right, bottom: bottomPadding}]}>
          {floatingAction}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  backdrop: {position: 'absolute', top: 0, right: 0, left: 0, height: 280},
  scrollContent: {flexGrow: 1},
  body: {flexGrow: 1},
  page: {position: 'absolute', right: 0, bottom: 0, left: 0},
  column: {
    alignSelf: 'center',
    gap: CARD_GAP,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
  },
  footer: {gap: 4, paddingTop: CARD_GAP},
  floatingAction: {position: 'absolute'},
});

export default Screen;
