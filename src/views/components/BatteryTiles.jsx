import {StyleSheet, View} from 'react-native';
import {describeComponent} from '../../text/formatLevels';
import {useIsNarrow} from '../hooks/useIsNarrow';
import AppText from './AppText';
import BatteryRing from './BatteryRing';
import LevelText from './LevelText';

const MIN_COLUMN_WINDOW_WIDTH = 290;
const MIN_LARGE_RING_WINDOW_WIDTH = 360;

/** A large ring for each Component (docs/services.md). `getCaption(component)` is optional. */
const BatteryTiles = ({components, formFactor, getCaption}) => {
  const isSingle = components.length === 1;
  const isListed = useIsNarrow(MIN_COLUMN_WINDOW_WIDTH) || isSingle;
  const ringSize = useIsNarrow(MIN_LARGE_RING_WINDOW_WIDTH) ? 72 : 90;
  const textStyle = !isListed && styles.centeredText;

  return (
    <View style={isListed ? styles.list : styles.columns}>
      {components.map(component => {
        const caption = getCaption?.(component);
        return (
          <View
            key={component.key}
            accessible
            aria-label={[describeComponent(component), caption].filter(Boolean).join(', ')}
            style={isListed ? styles.listedTile : styles.columnTile}
          >
            <BatteryRing component={component} formFactor={formFactor} size={ringSize} />
            <View style={isListed ? styles.listedText : styles.columnText}>
              <LevelText component={component} variant={isSingle ? 'display' : 'headline'} />
              <AppText variant="label" style={textStyle}>
                {component.label}
              </AppText>
              {caption && (
                <AppText variant="caption" tone="secondaryText" style={textStyle}>
                  {caption}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: 4, marginHorizontal: -10},
  columnTile: {flex: 1, alignItems: 'center', gap: 10},
  columnText: {alignItems: 'center', gap: 1},
  centeredText: {textAlign: 'center'},
  list: {gap: 18},
  listedTile: {flexDirection: 'row', alignItems: 'center', gap: 20},
  listedText: {flex: 1, gap: 1},
});

export default BatteryTiles;
