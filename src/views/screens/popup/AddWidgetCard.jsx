import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {CARD_PADDING} from '../../../assets/dimensions';
import {DEFAULT_WIDGET_BOUNDS} from '../../../layouts/widgetLayout';
import {selectDefaultWidgetConfig} from '../../../redux/selectors/output';
import {selectPopupSettings} from '../../../redux/selectors/settings';
import {pinWidget} from '../../../redux/thunks/widgets';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SegmentedControl from '../../components/SegmentedControl';
import WidgetStage from '../../components/WidgetStage';
import {useSnackbar} from '../../hooks/useSnackbar';
import {PHOTO_THEME_HINT, SIZE_OPTIONS} from '../widgetConfiguration/widgetOptions';

const EDIT_HINT = 'Touch and hold a widget on your home screen to change its device, colors or layout.';
const PIN_REFUSED_MESSAGE = 'To add it, touch and hold your home screen, then choose Widgets and Earmark.';

const AddWidgetCard = () => {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [size, setSize] = useState('m');
  const config = useSelector(state => selectDefaultWidgetConfig(state, {widgetId: null, size}), shallowEqual);
  const isPhotoTheme = useSelector(state => selectPopupSettings(state).theme === 'photo');

  const addWidget = async () => {
    if (!(await dispatch(pinWidget(size)))) {
      showSnackbar(PIN_REFUSED_MESSAGE);
    }
  };

  return (
    <Card contentStyle={styles.content}>
      <WidgetStage config={config} bounds={DEFAULT_WIDGET_BOUNDS[size]} maxWidgetHeight={184} style={styles.stage} />
      <View style={styles.controls}>
        <SegmentedControl label="Widget size" options={SIZE_OPTIONS} value={size} onValueChange={setSize} />
        <Button icon="widgets-outline" label="Add widget" onPress={addWidget} />
        <AppText variant="bodySmall" tone="secondaryText">
          {isPhotoTheme ? `${EDIT_HINT} ${PHOTO_THEME_HINT}` : EDIT_HINT}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {padding: 0},
  stage: {borderRadius: 0},
  controls: {gap: 12, padding: CARD_PADDING},
});

export default AddWidgetCard;
