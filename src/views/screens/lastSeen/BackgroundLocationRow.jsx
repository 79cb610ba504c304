import {useSelector} from 'react-redux';
import {selectGrants} from '../../../redux/selectors/phone';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';

const BackgroundLocationRow = () => {
  const requestPermission = usePermissionRequest();
  const isGranted = useSelector(state => selectGrants(state).backgroundLocation);
  if (isGranted) {
    return null;
  }
  return (
    <RowGroup>
      <LinkRow
        icon="map-marker-outline"
        title="Allow all the time"
        description="Optional. Without it, last seen is inactive after a restart until you open Earmark."
        onPress={() => requestPermission('backgroundLocation')}
      />
    </RowGroup>
  );
};

export default BackgroundLocationRow;
