import {useDispatch, useSelector} from 'react-redux';
import {requestPopup} from '../../../redux/actions';
import {selectDefaultDevice} from '../../../redux/selectors/devices';
import {selectGrants} from '../../../redux/selectors/phone';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';

const ShowPopupRow = () => {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();
  const deviceId = useSelector(state => selectDefaultDevice(state)?.id);
  const grants = useSelector(selectGrants);
  const canAppear = grants.overlay || grants.notifications;

  return (
    <RowGroup>
      <ListRow
        icon="eye-outline"
        title="Show me"
        description={deviceId ? 'Opens the real popup now' : 'Add a device first to try the real popup'}
        disabled={!deviceId}
        onPress={() => (canAppear ? dispatch(requestPopup(deviceId)) : requestPermission('overlay'))}
      />
    </RowGroup>
  );
};

export default ShowPopupRow;
