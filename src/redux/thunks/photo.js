import {selectPopupSettings} from '../selectors/settings';
import {callService} from './callService';
import {savePopupSettings} from './settings';

// The old file is deleted only once the stored settings no longer name it.
const replacePhoto = changes => async (dispatch, getState) => {
  const {photoPath: previousPath} = selectPopupSettings(getState());
  const isSaved = await dispatch(savePopupSettings(changes));
  if (isSaved && previousPath !== null && previousPath !== changes.photoPath) {
    await dispatch(callService('photos', ({photos}) => photos.deletePhoto(previousPath)));
  }
};

const getChangesWithoutPhoto = ({theme}) => ({photoPath: null, theme: theme === 'photo' ? 'classic' : theme});

/** Picks and crops a photo of `size` (`{width, height}` in px). Resolves to 'saved', 'cancelled' or 'failed'. */
export const choosePhoto =
  size =>
  async (dispatch, getState, {services}) => {
    let photoPath;
    try {
      photoPath = await services.photos.pickPhoto(size);
    } catch {
      return 'failed';
    }
    if (photoPath === null) {
      return 'cancelled';
    }
    await dispatch(replacePhoto({photoPath, theme: 'photo'}));
    return 'saved';
  };

export const removePhoto = () => (dispatch, getState) =>
  dispatch(replacePhoto(getChangesWithoutPhoto(selectPopupSettings(getState()))));

/** Falls back to Classic if the photo's file is gone. */
export const verifyPhoto = () => async (dispatch, getState) => {
  const {photoPath} = selectPopupSettings(getState());
  if (photoPath === null) {
    return;
  }
  const hasPhoto = await dispatch(callService('photos', ({photos}) => photos.hasPhoto(photoPath), true));
  const popupSettings = selectPopupSettings(getState());
  if (!hasPhoto && popupSettings.photoPath === photoPath) {
    dispatch(savePopupSettings(getChangesWithoutPhoto(popupSettings)));
  }
};
