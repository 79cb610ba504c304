import RNFS from 'react-native-fs';
import ImageCropPicker from 'react-native-image-crop-picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {v4 as createUuid} from 'uuid';
import {LIGHT_PALETTE} from '../assets/palette';

const PHOTO_URI_PREFIX = `file://${RNFS.DocumentDirectoryPath}/popup-photo-`;

const isPhotoUri = uri => uri.startsWith(PHOTO_URI_PREFIX) && !uri.includes('/', PHOTO_URI_PREFIX.length);

/** Resolves to the URI of a cache copy of the picked photo, or null when cancelled. */
async function openPicker() {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary({mediaType: 'photo'});
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode "${errorCode}": ${errorMessage}`);
  }
  return didCancel ? null : assets[0].uri;
}

/** Resolves to the URI of a temporary JPEG of `width` x `height` pixels, or null when cancelled. */
async function openCropper(uri, {width, height}) {
  try {
    const image = await ImageCropPicker.openCropper({
      path: uri,
      mediaType: 'photo',
      width,
      height,
      cropperToolbarTitle: 'Crop your photo',
      cropperActiveWidgetColor: LIGHT_PALETTE.primary,
    });
    return image.path;
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  }
}

async function pickPhoto(size) {
  const pickedUri = await openPicker();
  if (pickedUri === null) {
    return null;
  }
  let croppedUri = null;
  try {
    croppedUri = await openCropper(pickedUri, size);
    if (croppedUri === null) {
      return null;
    }
    // A unique name keeps image caches from showing the previous photo.
    const photoUri = `${PHOTO_URI_PREFIX}${createUuid()}.jpg`;
    await RNFS.copyFile(croppedUri, photoUri);
    return photoUri;
  } finally {
    // clean() removes the cropper's full-size intermediate file, but not its result.
    await Promise.allSettled([RNFS.unlink(pickedUri), croppedUri && RNFS.unlink(croppedUri), ImageCropPicker.clean()]);
  }
}

const hasPhoto = async uri => isPhotoUri(uri) && RNFS.exists(uri);

export const createPhotos = () => ({
  pickPhoto,
  hasPhoto,
  // unlink is recursive, so a corrupt stored URI must never reach it.
  async deletePhoto(uri) {
    if (await hasPhoto(uri)) {
      await RNFS.unlink(uri);
    }
  },
});
