import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CARD_PADDING} from '../../../assets/dimensions';
import {selectDeviceSummary, selectPhoneReportedComponent} from '../../../redux/selectors/battery';
import {selectClock} from '../../../redux/selectors/phone';
import {formatComponentCaption, formatPhoneReportedLevel} from '../../../text/formatLevels';
import BatteryTiles from '../../components/BatteryTiles';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';

const getPhoneLevelNote = (component, time) => ({
  icon: 'cellphone',
  title: formatPhoneReportedLevel(component.level),
  description: `One level for the pair, ${formatComponentCaption(component, time)}`,
});

function getWaitingNote(device) {
  const connectionHint = device.connected ? 'It usually arrives within a minute.' : 'Connect it to see its level.';
  return {
    icon: 'timer-sand',
    title: 'Waiting for the first reading',
    description: device.capabilities.caseFull ? 'Open the case next to your phone.' : connectionHint,
  };
}

/** `isWaitingExplained` is true while a banner says why no reading arrives. */
const LevelsCard = ({device, isWaitingExplained}) => {
  const {time} = useSelector(selectClock);
  const summary = useSelector(state => selectDeviceSummary(state, device.id));
  const phoneComponent = useSelector(state => selectPhoneReportedComponent(state, device.id));
  const isWaiting = !summary.hasReading && !isWaitingExplained;
  const note = phoneComponent ? getPhoneLevelNote(phoneComponent, time) : isWaiting && getWaitingNote(device);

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
