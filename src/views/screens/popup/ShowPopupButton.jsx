import {useDispatch, useSelector} from 'react-redux';
import {requestPopup} from '../../../redux/actions';
import {selectDefaultDevice} from '../../../redux/selectors/devices';
import {selectGrants} from '../../../redux/selectors/phone';
import Button from '../../components/Button';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';
import {useSnackbar} from '../../hooks/useSnackbar';

const ShowPopupButton = ({style}) => {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const requestPermission = usePermissionRequest();
  const deviceId = useSelector(state => selectDefaultDevice(state)?.id);
  const grants = useSelector(selectGrants);

  const showPopup = () => {
    if (deviceId === undefined) {
      showSnackbar('Add a device first to see the real popup.');
    } else if (grants.overlay || grants.notifications) {
      dispatch(requestPopup(deviceId));
    } else {
      requestPermission('overlay');
    }
  };

  return (
    <Button
      isCompact
      variant="outlined"
      label="Show me"
      accessibilityHint="Opens the real popup"
      onPress={showPopup}
      style={style}
    />
  );
};

export default ShowPopupButton;
