import {selectPopupSettings} from '../../src/redux/selectors/settings';
import {choosePhoto, removePhoto} from '../../src/redux/thunks/photo';
import {createTestRuntime} from '../support/createTestRuntime';

const SIZE = {width: 900, height: 600};

async function createAppWithPhoto() {
  const app = await createTestRuntime();
  await app.dispatch(choosePhoto(SIZE));
  return {app, settings: app.select(selectPopupSettings)};
}

test('a chosen photo becomes the theme', async () => {
  const {app, settings} = await createAppWithPhoto();
  expect(settings).toMatchObject({theme: 'photo', photoPath: app.phone.photos.getUris()[0]});
});

test('a replaced photo is deleted', async () => {
  const {app} = await createAppWithPhoto();
  await app.dispatch(choosePhoto(SIZE));
  expect(app.phone.photos.getUris()).toEqual([app.select(selectPopupSettings).photoPath]);
});

test('a replaced photo is kept while the stored settings still name it', async () => {
  const {app, settings} = await createAppWithPhoto();
  app.phone.keyValueStore.setWriteFailing(true);
  await app.dispatch(choosePhoto(SIZE));
  expect(app.phone.photos.getUris()).toContain(settings.photoPath);
});

test.each([
  ['cancelled', () => null],
  ['failed', () => Promise.reject(new Error('Injected failure'))],
])('a %s pick changes nothing', async (outcome, handlePick) => {
  const {app, settings} = await createAppWithPhoto();
  app.phone.photos.setPickHandler(handlePick);
  expect([await app.dispatch(choosePhoto(SIZE)), app.select(selectPopupSettings)]).toEqual([outcome, settings]);
});

test('removing the photo deletes its file and selects Classic', async () => {
  const {app} = await createAppWithPhoto();
  await app.dispatch(removePhoto());
  expect([app.phone.photos.getUris(), app.select(selectPopupSettings).theme]).toEqual([[], 'classic']);
});

test('a file deleted while the app was away selects Classic', async () => {
  const {app, settings} = await createAppWithPhoto();
  app.phone.photos.removeFile(settings.photoPath);
  app.phone.appState.setVisible(true);
  await app.advance();
  expect(app.select(selectPopupSettings)).toMatchObject({theme: 'classic', photoPath: null});
});
