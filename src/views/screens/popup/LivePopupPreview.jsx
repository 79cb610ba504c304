import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {SCREEN_MARGIN} from '../../../assets/dimensions';
import {POPUP_STYLES} from '../../../layouts/popupLayout';
import PopupPreview from '../../../layouts/PopupPreview';
import {selectDefaultDevice} from '../../../redux/selectors/devices';
import {selectPopupModel} from '../../../redux/selectors/output';
import {COMPONENT_LABELS} from '../../../text/formatLevels';
import {useContentWidth} from '../../hooks/useContentWidth';
import {usePalette} from '../../hooks/usePalette';

const NO_DEVICE_SUMMARY = {
  name: 'Your earbuds',
  formFactor: 'earbuds',
  components: ['left', 'right', 'case'].map(key => ({
    key,
    label: COMPONENT_LABELS[key],
    level: null,
    lastKnownLevel: null,
  })),
  hasReading: false,
  description: 'Your earbuds: no reading yet',
};

const LivePopupPreview = () => {
  const palette = usePalette();
  const screenWidth = useContentWidth() + 2 * SCREEN_MARGIN;
  const model = useSelector(state => selectPopupModel(state, selectDefaultDevice(state)?.id));
  const shadowStyle = {borderRadius: POPUP_STYLES[model.style].radius, boxShadow: `0 6px 18px ${palette.scrim}33`};

  return (
    <View testID="popup-preview" style={[styles.preview, shadowStyle]}>
      <PopupPreview model={{...model, device: model.device ?? NO_DEVICE_SUMMARY}} width={screenWidth} />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {alignSelf: 'center'},
});

export default LivePopupPreview;
