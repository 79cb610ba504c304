import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {CARD_RADIUS} from '../../assets/dimensions';
import WidgetPreview from '../../layouts/WidgetPreview';
import {selectWidgetModel} from '../../redux/selectors/output';
import {useContentWidth} from '../hooks/useContentWidth';
import {usePalette} from '../hooks/usePalette';
import Gradient from './Gradient';

const STAGE_PADDING = 16;

/** The live widget of `config` on a wallpaper. It is laid out at `bounds` and scaled down to fit `maxWidgetHeight`. */
const WidgetStage = ({config, bounds, maxWidgetHeight, style}) => {
  const palette = usePalette();
  const model = useSelector(state => selectWidgetModel(state, config), shallowEqual);
  const maxWidgetWidth = useContentWidth() - 2 * STAGE_PADDING;
  const scale = Math.min(1, maxWidgetWidth / bounds.width, maxWidgetHeight / bounds.height);

  return (
    <View testID="widget-preview" style={[styles.stage, {height: maxWidgetHeight + 2 * STAGE_PADDING}, style]}>
      <Gradient colors={palette.wallpaperGradient} />
      <View style={{transform: [{scale}]}}>
        <WidgetPreview model={model} {...bounds} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {alignItems: 'center', justifyContent: 'center', borderRadius: CARD_RADIUS, overflow: 'hidden'},
});

export default WidgetStage;
