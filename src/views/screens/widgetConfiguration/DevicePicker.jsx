import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectDevices} from '../../../redux/selectors/devices';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {usePalette} from '../../hooks/usePalette';

const DevicePicker = ({deviceId, onDeviceChange}) => {
  const palette = usePalette();
  const devices = useSelector(selectDevices);
  const selectedMark = <Icon name="check-circle" tone="primary" />;
  const emptyMark = <View style={[styles.emptyMark, {borderColor: palette.controlOutline}]} />;

  return (
    <View role="radiogroup" aria-label="Device">
      <RowGroup>
        {devices.map(({id, displayName, formFactor}) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === deviceId}
            icon={formFactor}
            title={displayName}
            trailing={id === deviceId ? selectedMark : emptyMark}
            onPress={() => onDeviceChange(id)}
          />
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  emptyMark: {width: 20, height: 20, margin: 2, borderWidth: 2, borderRadius: 10},
});

export default DevicePicker;
