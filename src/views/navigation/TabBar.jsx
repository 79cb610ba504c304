import {Pressable, StyleSheet, View} from 'react-native';
import {LIMITED_FONT_SCALE} from '../../assets/typography';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import {usePalette} from '../hooks/usePalette';

const TAB_ICONS = {Devices: 'earbuds', Popup: 'palette', Alerts: 'bell', Settings: 'cog'};

const TabBar = ({state, navigation, insets}) => {
  const palette = usePalette();
  const barStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: palette.surface,
    borderTopColor: palette.outline,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'secondaryText';
        const restingColor = isSelected ? palette.primaryContainer : palette.surface;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {({pressed}) => (
              <>
                <View style={[styles.indicator, {backgroundColor: pressed ? palette.outline : restingColor}]}>
                  <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
                </View>
                <AppText variant="captionBold" tone={tone} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                  {name}
                </AppText>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 10},
  indicator: {width: 60, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16},
});

export default TabBar;
