import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import BatteryRing from '../../components/BatteryRing';
import LevelText from '../../components/LevelText';
import {useIsNarrow} from '../../hooks/useIsNarrow';

const MIN_INLINE_WINDOW_WIDTH = 380;

const CardLevels = ({components, formFactor}) => {
  const isStacked = useIsNarrow(MIN_INLINE_WINDOW_WIDTH) && components.length > 1;
  return (
    <View style={styles.row}>
      {components.map(component => (
        <View key={component.key} style={[styles.level, isStacked && styles.stackedLevel]}>
          <BatteryRing component={component} formFactor={formFactor} size={isStacked ? 56 : 46} />
          <View style={isStacked && styles.centered}>
            <LevelText component={component} variant="title" />
            <AppText variant="caption" tone="secondaryText">
              {component.label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  level: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 7},
  stackedLevel: {flexBasis: 0, flexDirection: 'column'},
  centered: {alignItems: 'center'},
});

export default CardLevels;
