import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CARD_PADDING} from '../../../assets/dimensions';
import {selectDeviceSummary, selectPhoneReportedLevel} from '../../../redux/selectors/battery';
import {selectClock} from '../../../redux/selectors/phone';
import {formatComponentCaption} from '../../../text/formatLevels';
import BatteryTiles from '../../components/BatteryTiles';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';

function getNote({hasReading, isConnected, components}, phoneReportedLevel, time) {
  if (phoneReportedLevel) {
    return {
      icon: 'cellphone',
      title: `Phone reports ${phoneReportedLevel.level}%`,
      description: `One level for the pair, ${formatComponentCaption(phoneReportedLevel, time)}`,
    };
  }
  if (hasReading) {
    return null;
  }
  const singleLevelHint = isConnected ? 'It usually arrives within a minute.' : 'Connect this device to see its level.';
  return {
    icon: 'timer-sand',
    title: 'Waiting for the first reading',
    description: components.length > 1 ? 'Open the case next to your phone.' : singleLevelHint,
  };
}

const LevelsCard = ({deviceId}) => {
  const {time} = useSelector(selectClock);
  const summary = useSelector(state => selectDeviceSummary(state, deviceId));
  const phoneReportedLevel = useSelector(state => selectPhoneReportedLevel(state, deviceId));
  const note = getNote(summary, phoneReportedLevel, time);

  return (
    <Card>
      <BatteryTiles
        components={summary.components}
        formFactor={summary.formFactor}
        getCaption={component => formatComponentCaption(component, time)}
      />
      {note && (
        <>
          <Divider style={styles.divider} />
          <View style={styles.note}>
            <ListRow {...note} />
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  divider: {marginTop: 16},
  note: {marginHorizontal: -CARD_PADDING, marginBottom: -CARD_PADDING},
});

export default LevelsCard;
