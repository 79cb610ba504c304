import {HISTORY_DAY_COUNT} from '../../../rules/time';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';

const STORED_DATA_TEXT =
  `Your devices and settings, ${HISTORY_DAY_COUNT} days of battery history, your popup photo, and one last seen ` +
  'location for each device. Removing a device deletes its history and location.';

const PrivacySection = () => (
  <>
    <SectionTitle>Your data</SectionTitle>
    <RowGroup>
      <ListRow
        icon="shield-lock-outline"
        tone="success"
        title="Nothing leaves your phone"
        description="Earmark has no account, no ads and no internet access."
      />
      <ListRow icon="database-outline" tone="neutral" title="What is stored" description={STORED_DATA_TEXT} />
    </RowGroup>
  </>
);

export default PrivacySection;
