import {createServicesOnMocks} from '../support/native/mockNativeLayer';
import {DOCUMENT_DIRECTORY} from '../support/native/libraryModuleMocks';

let native;
let services;

beforeEach(() => {
  ({native, services} = createServicesOnMocks());
});

const SIZE = {width: 1200, height: 700};
const PICKED_PATH = '/data/user/0/app.earmark/cache/rn_image_picker_lib_temp_1.jpg';
const CROPPED_PATH = '/storage/emulated/0/Android/data/app.earmark/files/Pictures/2.jpg';

const setPickerResponse = response =>
  native.ImagePicker.launchImageLibrary.mockImplementation((options, callback) => callback(response));
const getUnlinkedPaths = () => native.RNFSManager.unlink.mock.calls.flat();

beforeEach(() => {
  setPickerResponse({assets: [{uri: `file://${PICKED_PATH}`, type: 'image/jpeg', width: 8000, height: 6000}]});
  native.RNCImageCropPicker.openCropper.mockResolvedValue({
    path: `file://${CROPPED_PATH}`,
    mime: 'image/jpeg',
    ...SIZE,
  });
});

test('the photo is cropped to the size and copied into the document directory', async () => {
  const uri = await services.photos.pickPhoto(SIZE);
  expect(native.RNCImageCropPicker.openCropper.mock.calls).toMatchObject([[{path: `file://${PICKED_PATH}`, ...SIZE}]]);
  const [sourcePath, destinationPath] = native.RNFSManager.copyFile.mock.calls[0];
  expect([sourcePath, uri]).toEqual([CROPPED_PATH, `file://${destinationPath}`]);
  expect(destinationPath.startsWith(`${DOCUMENT_DIRECTORY}/`)).toBe(true);
});

test('each photo gets its own URI', async () => {
  expect(await services.photos.pickPhoto(SIZE)).not.toBe(await services.photos.pickPhoto(SIZE));
});

test('every temporary copy is deleted', async () => {
  await services.photos.pickPhoto(SIZE);
  expect(getUnlinkedPaths()).toEqual([PICKED_PATH, CROPPED_PATH]);
  expect(native.RNCImageCropPicker.clean).toHaveBeenCalledTimes(1);
});

test('a failed cleanup does not lose the photo', async () => {
  native.RNFSManager.unlink.mockRejectedValue(new Error('File does not exist'));
  expect(await services.photos.pickPhoto(SIZE)).toMatch(/\.jpg$/);
});

test('a cancelled picker resolves to null without a crop', async () => {
  setPickerResponse({didCancel: true});
  expect(await services.photos.pickPhoto(SIZE)).toBeNull();
  expect(native.RNCImageCropPicker.openCropper).not.toHaveBeenCalled();
});

test('a cancelled crop resolves to null and deletes the picked copy', async () => {
  const error = Object.assign(new Error('User cancelled image selection'), {code: 'E_PICKER_CANCELLED'});
  native.RNCImageCropPicker.openCropper.mockRejectedValue(error);
  expect(await services.photos.pickPhoto(SIZE)).toBeNull();
  expect(getUnlinkedPaths()).toEqual([PICKED_PATH]);
});

test('a picker error rejects', async () => {
  setPickerResponse({errorCode: 'others', errorMessage: 'Unsupported file type'});
  await expect(services.photos.pickPhoto(SIZE)).rejects.toThrow('Unsupported file type');
});

test('a failed copy rejects and deletes the temporary copies', async () => {
  native.RNFSManager.copyFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(services.photos.pickPhoto(SIZE)).rejects.toThrow('ENOSPC');
  expect(getUnlinkedPaths()).toEqual([PICKED_PATH, CROPPED_PATH]);
});

test('deletePhoto deletes a saved photo', async () => {
  const uri = await services.photos.pickPhoto(SIZE);
  await services.photos.deletePhoto(uri);
  expect(`file://${getUnlinkedPaths().at(-1)}`).toBe(uri);
});

test('hasPhoto is false for a photo whose file is missing', async () => {
  const uri = await services.photos.pickPhoto(SIZE);
  native.RNFSManager.exists.mockResolvedValue(false);
  expect(await services.photos.hasPhoto(uri)).toBe(false);
});

test.each([`file://${DOCUMENT_DIRECTORY}`, `file://${DOCUMENT_DIRECTORY}/popup-photo-/../../databases`])(
  'deletePhoto ignores %s',
  async uri => {
    await services.photos.deletePhoto(uri);
    expect(getUnlinkedPaths()).toEqual([]);
  },
);
