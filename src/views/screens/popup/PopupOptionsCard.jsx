import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {CARD_PADDING} from '../../../assets/dimensions';
import {selectGrants} from '../../../redux/selectors/phone';
import {selectPopupSettings} from '../../../redux/selectors/settings';
import {savePopupSettings} from '../../../redux/thunks/settings';
import Card from '../../components/Card';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';
import ShowPopupButton from './ShowPopupButton';

const STYLE_OPTIONS = [
  {value: 'full', label: 'Full card'},
  {value: 'mini', label: 'Mini'},
];

const PopupOptionsCard = () => {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();
  const {enabled, style} = useSelector(selectPopupSettings);
  const isOverlayGranted = useSelector(state => selectGrants(state).overlay);

  // A refusal leaves the popup on, as a notification.
  const setEnabled = isEnabled => {
    dispatch(savePopupSettings({enabled: isEnabled}));
    if (isEnabled && !isOverlayGranted) {
      requestPermission('overlay');
    }
  };

  return (
    <Card contentStyle={styles.content}>
      <SwitchRow
        title="Show battery popup"
        description="When you connect or open the case"
        value={enabled}
        onValueChange={setEnabled}
      />
      <View style={styles.styleRow}>
        <SegmentedControl
          label="Popup style"
          options={STYLE_OPTIONS}
          value={style}
          onValueChange={value => dispatch(savePopupSettings({style: value}))}
          style={styles.styleControl}
        />
        <ShowPopupButton style={styles.showButton} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {padding: 0},
  styleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: CARD_PADDING,
  },
  styleControl: {flexGrow: 8, minWidth: 180, maxWidth: '100%'},
  showButton: {flexGrow: 1},
});

export default PopupOptionsCard;
