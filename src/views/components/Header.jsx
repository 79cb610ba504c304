import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LIMITED_FONT_SCALE} from '../../assets/typography';
import AppText from './AppText';
import IconButton from './IconButton';

const RIPPLE_COLOR = '#FFFFFF33';

/** White text for a dark field, below the status bar. Without `onBack` it has the larger title of a tab. */
const Header = ({title, subtitle, onBack, trailing}) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, onBack && styles.backHeader, {marginTop: insets.top}]}>
      {onBack && (
        <IconButton icon="arrow-left" label="Back" tone="onHeader" rippleColor={RIPPLE_COLOR} onPress={onBack} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'title' : 'headline'}
          tone="onHeader"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" tone="onHeader" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 78,
    paddingHorizontal: 20,
    paddingTop: 14,
    paddingBottom: 10,
  },
  backHeader: {paddingLeft: 8},
  titles: {flex: 1},
});

export default Header;
