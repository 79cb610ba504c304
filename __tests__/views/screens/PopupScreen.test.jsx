import {screen, within} from '@testing-library/react-native';
import {POPUP_PHOTO_SIZE, POPUP_THEMES} from '../../../src/assets/popupThemes';
import PopupPreview from '../../../src/layouts/PopupPreview';
import {selectPopupSettings} from '../../../src/redux/selectors/settings';
import {APPLE_DEVICE, OPEN_CASE} from '../../support/createTestRuntime';
import {renderApp} from '../../support/renderApp';

const getPreview = () => within(screen.getByTestId('popup-preview'));
const getPreviewModel = () => screen.UNSAFE_getByType(PopupPreview).props.model;
const getRadio = name => screen.getByRole('radio', {name});

async function openPopupTab(options) {
  const app = await renderApp({devices: [APPLE_DEVICE], ...options});
  await app.openTab('Popup');
  return app;
}

describe('preview', () => {
  test("shows the device's current levels", async () => {
    const app = await openPopupTab();

    await app.broadcast(APPLE_DEVICE, {...OPEN_CASE, left: 80, right: 70, case: 40});

    expect(getPreview().getByLabelText(/^Gym buds: Left 80%.*Right 70%.*Case 40%/)).toBeOnTheScreen();
  });

  test('shows no level without a device', async () => {
    await openPopupTab({devices: []});

    expect(getPreview().getByText('No reading yet')).toBeOnTheScreen();
    expect(getPreview().queryByText(/\d/)).toBeNull();
  });

  test('follows each theme', async () => {
    const app = await openPopupTab();

    for (const [theme, {label}] of Object.entries(POPUP_THEMES).reverse()) {
      await app.press(label, 'radio');

      expect(getRadio(label)).toBeChecked();
      expect(getPreviewModel().theme).toBe(theme);
    }
  });

  test('keeps the style and theme after a relaunch', async () => {
    const app = await openPopupTab();
    await app.press('Mini', 'radio');
    await app.press('Ocean', 'radio');

    await app.relaunch();
    await app.openTab('Popup');

    expect(getPreviewModel()).toMatchObject({style: 'mini', theme: 'ocean'});
  });
});

describe('switch', () => {
  const OFF_WITHOUT_OVERLAY = {popupSettings: {enabled: false}, grants: {overlay: false}};

  test('off shows no popup on a connect', async () => {
    const app = await openPopupTab();

    await app.toggleSwitch('Show battery popup');
    await app.connect(APPLE_DEVICE);

    expect(app.phone.overlay.getModel()).toBeNull();
  });

  test('on requests the overlay permission', async () => {
    const app = await openPopupTab(OFF_WITHOUT_OVERLAY);
    const requests = app.phone.recordEffects('permissionRequested');

    await app.toggleSwitch('Show battery popup');
    await app.press('Continue');

    expect(requests).toMatchObject([{name: 'overlay'}]);
  });

  test('stays on after a refusal and explains the fallback', async () => {
    const app = await openPopupTab(OFF_WITHOUT_OVERLAY);

    await app.toggleSwitch('Show battery popup');
    await app.press('Not now');

    expect(screen.getByRole('switch', {name: 'Show battery popup'})).toBeChecked();
    expect(screen.getByText(/appear as a notification instead/)).toBeOnTheScreen();
  });

  test('the Allow banner goes on return from system settings', async () => {
    const app = await openPopupTab({grants: {overlay: false}});
    await app.press('Allow');
    await app.press('Continue');

    await app.perform(() => app.phone.appState.setVisible(false));
    app.phone.permissions.setGrant('overlay', true);
    await app.perform(() => app.phone.appState.setVisible(true));

    expect(screen.queryByRole('button', {name: 'Allow'})).toBeNull();
  });
});

describe('Show me', () => {
  test('opens the real popup', async () => {
    const app = await openPopupTab({popupSettings: {theme: 'mint'}});

    await app.press('Show me');

    expect(app.phone.overlay.getModel()).toMatchObject({theme: 'mint', device: {name: 'Gym buds'}});
  });

  test('shows the notification without the overlay permission', async () => {
    const app = await openPopupTab({grants: {overlay: false}});

    await app.press('Show me');

    expect(app.phone.notifications.getVisible()).toMatchObject([{kind: 'popupFallback'}]);
  });

  test('asks for the overlay permission when nothing could appear', async () => {
    const app = await openPopupTab({grants: {overlay: false, notifications: false}});

    await app.press('Show me');

    expect(screen.getByRole('button', {name: 'Continue'})).toBeOnTheScreen();
  });

  test('says what to do first without a device', async () => {
    const app = await openPopupTab({devices: []});

    await app.press('Show me');

    expect(screen.getByText(/Add a device first/)).toBeOnTheScreen();
  });
});

describe('Add widget', () => {
  test('asks the launcher for the chosen size', async () => {
    const app = await openPopupTab();
    const requests = app.phone.recordEffects('widgetPinRequested');

    await app.press('Large', 'radio');
    await app.press('Add widget');

    expect(requests).toMatchObject([{size: 'l'}]);
  });

  test('gives the manual steps when the launcher refuses', async () => {
    const app = await openPopupTab();
    app.phone.widgets.setPinSupported(false);

    await app.press('Add widget');

    expect(screen.getByText(/then choose Widgets/)).toBeOnTheScreen();
  });
});

describe('photo', () => {
  async function openWithPhoto() {
    const app = await openPopupTab();
    await app.press('Use my photo');
    return app;
  }

  test('is cropped to the size of the card and selected', async () => {
    const app = await openPopupTab();
    const requests = app.phone.recordEffects('photoRequested');

    await app.press('Use my photo');

    expect(requests).toMatchObject([POPUP_PHOTO_SIZE]);
    expect(getRadio('My photo')).toBeChecked();
    expect(getPreviewModel()).toMatchObject({theme: 'photo', photoPath: app.phone.photos.getUris()[0]});
  });

  test('cancelling changes nothing', async () => {
    const app = await openWithPhoto();
    const expectedSettings = app.select(selectPopupSettings);
    app.phone.photos.setPickHandler(() => null);

    await app.press('Change photo');

    expect(app.select(selectPopupSettings)).toEqual(expectedSettings);
    expect(app.phone.photos.getUris()).toEqual([expectedSettings.photoPath]);
  });

  test('a failed pick is reported', async () => {
    const app = await openPopupTab();
    app.phone.setCallError('photos.pickPhoto', new Error('The image cannot be decoded.'));

    await app.press('Use my photo');

    expect(screen.getByText(/couldn't use that photo/)).toBeOnTheScreen();
  });

  test('a replaced photo is deleted', async () => {
    const app = await openWithPhoto();

    await app.press('Change photo');

    expect(app.phone.photos.getUris()).toEqual(['file:///photos/2.jpg']);
  });

  test('can be selected again after another theme', async () => {
    const app = await openWithPhoto();
    await app.press('Ocean', 'radio');

    await app.press('My photo', 'radio');

    expect(getPreviewModel().theme).toBe('photo');
  });

  test('removing it deletes the file and selects Classic', async () => {
    const app = await openWithPhoto();

    await app.press('Remove photo');
    await app.press('Remove copy');

    expect(app.phone.photos.getUris()).toEqual([]);
    expect(getRadio('Classic')).toBeChecked();
  });

  test('a missing file falls back to Classic', async () => {
    const app = await openWithPhoto();
    await app.openTab('Devices');
    app.phone.photos.removeFile(app.phone.photos.getUris()[0]);

    await app.openTab('Popup');

    expect(getRadio('Classic')).toBeChecked();
    expect(screen.queryByRole('radio', {name: 'My photo'})).toBeNull();
  });
});
