import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {POPUP_PHOTO_SIZE} from '../../../assets/popupThemes';
import {choosePhoto, removePhoto} from '../../../redux/thunks/photo';
import Button from '../../components/Button';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useSnackbar} from '../../hooks/useSnackbar';

const REMOVAL_DIALOG = {
  icon: 'delete-outline',
  title: 'Remove this photo?',
  message: "Earmark deletes its cropped copy. The original stays in your phone's gallery.",
  confirmLabel: 'Remove copy',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

const PhotoButtons = ({hasPhoto, style}) => {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const [isPicking, setIsPicking] = useState(false);

  const pickPhoto = async () => {
    setIsPicking(true);
    const outcome = await dispatch(choosePhoto(POPUP_PHOTO_SIZE));
    setIsPicking(false);
    if (outcome === 'failed') {
      showSnackbar("Earmark couldn't use that photo. Try another one.");
    }
  };

  const confirmRemoval = async () => {
    if (await requestConfirmation(REMOVAL_DIALOG)) {
      dispatch(removePhoto());
    }
  };

  return (
    <View style={[styles.row, style]}>
      <Button
        variant="outlined"
        icon="image-plus"
        label={hasPhoto ? 'Change photo' : 'Use my photo'}
        isLoading={isPicking}
        onPress={pickPhoto}
        style={styles.button}
      />
      {hasPhoto && (
        <Button
          variant="outlined"
          label="Remove"
          aria-label="Remove photo"
          onPress={confirmRemoval}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});

export default PhotoButtons;
