import {formatDistance} from '../../../map/formatDistance';
import {describeBudStates} from '../../../text/formatLevels';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {formatCoordinates} from './locationText';

const LocationDetails = ({record}) => (
  <RowGroup>
    {record.budStates && (
      <ListRow icon="earbuds" title="At disconnect" description={describeBudStates(record.budStates)} />
    )}
    <ListRow icon="crosshairs-gps" title={`Accurate to ${formatDistance(record.accuracyM)}`}>
      <AppText selectable variant="bodySmall" tone="secondaryText">
        {formatCoordinates(record)}
      </AppText>
    </ListRow>
  </RowGroup>
);

export default LocationDetails;
