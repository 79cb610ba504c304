import {POPUP_THEMES} from '../../src/assets/popupThemes';
import {POPUP_STYLES} from '../../src/layouts/popupLayout';
import {buildPopupTree, listSvgs, listTexts} from '../layouts/layoutTree';
import {APPLE_DEVICE} from '../support/createTestRuntime';
import {renderApp} from '../support/renderApp';

test('check 9: after choosing Sunset, a reconnect shows the mini popup in Sunset colors for 8 s', async () => {
  const app = await renderApp({
    devices: [APPLE_DEVICE],
    popupSettings: {enabled: true, style: 'mini'},
    preparePhone: phone => phone.bluetooth.connect(APPLE_DEVICE.macAddress),
  });
  await app.openTab('Popup');

  await app.press('Sunset', 'radio');
  await app.disconnect(APPLE_DEVICE);
  expect(app.phone.overlay.getModel()).toBeNull();
  await app.connect(APPLE_DEVICE);

  const tree = buildPopupTree(app.phone.overlay.getModel());
  expect(tree.props.height).toBe(POPUP_STYLES.mini.height);
  expect(listSvgs(tree)[0]).toMatch(new RegExp(POPUP_THEMES.sunset.gradient.join('.*')));
  expect(listTexts(tree)).toContain('Gym buds');
  await app.advance(7999);
  expect(app.phone.overlay.getModel()).not.toBeNull();
  await app.advance(1);
  expect(app.phone.overlay.getModel()).toBeNull();
});
