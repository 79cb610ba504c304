import Slider from '@react-native-community/slider';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_PADDING, MIN_TOUCH_SIZE} from '../../../assets/dimensions';
import {LIMITED_FONT_SCALE} from '../../../assets/typography';
import {MAX_LOW_THRESHOLD, MIN_LOW_THRESHOLD} from '../../../rules/alerts';
import {formatLevel} from '../../../text/formatLevels';
import AppText from '../../components/AppText';
import {usePalette} from '../../hooks/usePalette';

const THUMB_SIZE = 20;

/** A drag calls `onChange` once, on release, so that a level passed on the way causes no alert. */
const ThresholdSlider = ({threshold, isDisabled, onChange}) => {
  const palette = usePalette();
  const isDraggingRef = useRef(false);
  const [draggedThreshold, setDraggedThreshold] = useState(null);
  const thresholdText = formatLevel(draggedThreshold ?? threshold);
  const activeColor = isDisabled ? palette.stale : palette.primary;

  // TalkBack and the keyboard change the value without a drag.
  const handleValueChange = value => (isDraggingRef.current ? setDraggedThreshold(value) : onChange(value));

  const handleSlidingStart = () => {
    isDraggingRef.current = true;
  };

  const handleSlidingComplete = value => {
    isDraggingRef.current = false;
    onChange(value);
    setDraggedThreshold(null);
  };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="heading" tone={isDisabled ? 'secondaryText' : 'text'} style={styles.title}>
          Alert me at
        </AppText>
        <AppText
          variant="headline"
          tone={isDisabled ? 'secondaryText' : 'primary'}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {thresholdText}
        </AppText>
      </View>
      <Slider
        // Slider passes its props to a native component, which does not translate aria-label.
        accessibilityLabel={`Low battery level, ${thresholdText}`}
        value={threshold}
        minimumValue={MIN_LOW_THRESHOLD}
        maximumValue={MAX_LOW_THRESHOLD}
        step={1}
        disabled={isDisabled}
        minimumTrackTintColor={activeColor}
        maximumTrackTintColor={palette.stale}
        thumbTintColor={activeColor}
        thumbSize={THUMB_SIZE}
        onSlidingStart={handleSlidingStart}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <View aria-hidden style={styles.row}>
        {[MIN_LOW_THRESHOLD, MAX_LOW_THRESHOLD].map(limit => (
          <AppText key={limit} variant="caption" tone="secondaryText">
            {formatLevel(limit)}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {paddingHorizontal: CARD_PADDING, paddingTop: 12, paddingBottom: 16},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12},
  title: {flexShrink: 1},
  slider: {height: MIN_TOUCH_SIZE, marginBottom: -6},
});

export default ThresholdSlider;
