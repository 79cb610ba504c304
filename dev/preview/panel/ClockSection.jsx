import moment from 'moment';
import Buttons from './Buttons';
import Section from './Section';
import Toggle from './Toggle';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const ClockSection = ({simulator: {phone, surroundings}}) => (
  <Section title="Clock" icon="clock-outline" status={moment(phone.clock.getTime()).format('ddd D MMM, HH:mm:ss')}>
    <Buttons
      actions={{
        '+30 s': () => phone.clock.advance(MINUTE_MS / 2),
        '+5 min': () => phone.clock.advance(5 * MINUTE_MS),
        '+35 min': () => phone.clock.advance(35 * MINUTE_MS),
        'Suspend 1 day': () => phone.clock.sleep(DAY_MS),
      }}
    />
    <Toggle label="Batteries drain and charge" isOn={surroundings.isDraining()} onChange={surroundings.setDraining} />
  </Section>
);

export default ClockSection;
