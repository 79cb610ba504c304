import {formatLevel} from '../../../text/formatLevels';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import SwitchRow from '../../components/SwitchRow';

const FULL_CASE_TEXT = 'When a charging case reaches 100%.';
const SILENT_CASE_TEXT = 'A closed AirPods or Beats case is silent, so leave the lid open with an earbud inside.';

/** `getSwitchProps(settingName)` binds a SwitchRow to an alert setting. */
const CaseAlerts = ({hasAppleCase, lowThreshold, getSwitchProps}) => (
  <>
    <SectionTitle>Charging case</SectionTitle>
    <RowGroup>
      <SwitchRow
        icon="battery-charging-100"
        title="Case fully charged"
        description={hasAppleCase ? `${FULL_CASE_TEXT} ${SILENT_CASE_TEXT}` : FULL_CASE_TEXT}
        {...getSwitchProps('caseFullEnabled')}
      />
      <SwitchRow
        icon="battery-low"
        title="Low case reminder"
        description={`When the case is at ${formatLevel(lowThreshold)} or below, so your earbuds don't come out empty.`}
        {...getSwitchProps('lowCaseEnabled')}
      />
    </RowGroup>
  </>
);

export default CaseAlerts;
