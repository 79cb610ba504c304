import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FINDER_PALETTE} from '../../../assets/palette';
import {selectAppSettings} from '../../../redux/selectors/settings';
import {setFinderMuted} from '../../../redux/thunks/settings';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import {useBluetoothNotice} from '../../hooks/useBluetoothNotice';

/** `finder` is the result of useFinder. */
const FinderActions = ({finder, labelColor}) => {
  const dispatch = useDispatch();
  const bluetoothNotice = useBluetoothNotice();
  const isMuted = useSelector(state => selectAppSettings(state).isFinderMuted);

  const searchAgain = {label: 'Search again', onPress: finder.startSearch};
  const mainAction = {
    denied: {label: 'Allow nearby devices', onPress: bluetoothNotice?.onAction},
    bluetoothOff: {label: 'Turn on Bluetooth', onPress: bluetoothNotice?.onAction},
    stopped: searchAgain,
    ended: searchAgain,
  }[finder.phase] ?? {label: 'Stop', onPress: finder.stopSearch};

  return (
    <View style={styles.row}>
      <Button variant="inverse" color={labelColor} style={styles.mainAction} {...mainAction} />
      {finder.isRunning && (
        <IconButton
          role="switch"
          aria-checked={!isMuted}
          label="Vibration"
          icon={isMuted ? 'vibrate-off' : 'vibrate'}
          tone="onHeader"
          rippleColor={FINDER_PALETTE.track}
          onPress={() => dispatch(setFinderMuted(!isMuted))}
          style={styles.vibration}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  mainAction: {flex: 1},
  vibration: {width: 52, height: 52, borderRadius: 26, backgroundColor: FINDER_PALETTE.panel},
});

export default FinderActions;
