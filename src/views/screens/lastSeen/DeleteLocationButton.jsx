import {useDispatch} from 'react-redux';
import {deleteLastSeen} from '../../../redux/thunks/devices';
import Button from '../../components/Button';
import {useConfirmation} from '../../hooks/useConfirmation';
import {usePalette} from '../../hooks/usePalette';

const CONFIRMATION = {
  icon: 'delete-outline',
  title: 'Delete this location?',
  message: "The saved place and time will be removed from your phone. This can't be undone.",
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

const DeleteLocationButton = ({deviceId}) => {
  const dispatch = useDispatch();
  const palette = usePalette();
  const requestConfirmation = useConfirmation();

  const confirmDeletion = async () => {
    if (await requestConfirmation(CONFIRMATION)) {
      dispatch(deleteLastSeen(deviceId));
    }
  };

  return (
    <Button
      variant="text"
      icon="delete-outline"
      label="Delete location"
      color={palette.error}
      onPress={confirmDeletion}
    />
  );
};

export default DeleteLocationButton;
