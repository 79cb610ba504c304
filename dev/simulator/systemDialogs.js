import {PERMISSION_LABELS} from './permissionLabels';

const PERMISSION_QUESTIONS = {
  bluetooth: 'Allow Earmark to find, connect to, and determine the relative position of nearby devices?',
  notifications: 'Allow Earmark to send you notifications?',
  location: 'Allow Earmark to access this device’s location?',
  backgroundLocation: 'Allow Earmark to access this device’s location all the time?',
};

const PERMISSION_CHOICES = {Allow: true, 'Don’t allow': false};

// Android stops asking after the second denial.
const MAX_DENIAL_COUNT = 2;

/** Answers the fakes' prompts with dialogs that the preview draws. A dialog is `{title, message, actions}`. */
export const createSystemDialogs = ({phone, app, launcher, notifyChange}) => {
  const denialCounts = {};
  let dialogs = [];

  /** `choices` maps each button's label to the value with which the promise resolves. */
  const showDialog = (title, message, choices) =>
    new Promise(resolve => {
      const actions = Object.entries(choices).map(([label, value]) => ({
        label,
        select: () => {
          dialogs = dialogs.filter(dialog => dialog.actions !== actions);
          resolve(value);
          notifyChange();
        },
      }));
      dialogs = [...dialogs, {title, message, actions}];
      notifyChange();
    });

  const showPermissionSettings = async name => {
    const isGranted = await showDialog(PERMISSION_LABELS[name], 'Android settings for Earmark', PERMISSION_CHOICES);
    if (isGranted !== phone.permissions.isGranted(name)) {
      phone.permissions.setGrant(name, isGranted);
    }
  };

  phone.permissions.setRequestHandler(async name => {
    if (await showDialog(PERMISSION_QUESTIONS[name], null, PERMISSION_CHOICES)) {
      return 'granted';
    }
    denialCounts[name] = (denialCounts[name] ?? 0) + 1;
    return denialCounts[name] >= MAX_DENIAL_COUNT ? 'blocked' : 'denied';
  });

  phone.bluetooth.setEnableRequestHandler(() =>
    showDialog('Earmark wants to turn on Bluetooth', null, {Allow: true, Deny: false}),
  );

  phone.bluetooth.setPairingHandler(({name}) =>
    showDialog(`Pair with ${name}?`, null, {Pair: 'paired', Cancel: 'refused', 'Simulate a failure': 'failed'}),
  );

  const effectHandlers = {
    settingsOpened: ({name}) => app.runInExternalActivity(() => showPermissionSettings(name)),
    bluetoothSettingsOpened: () =>
      app.runInExternalActivity(() => showDialog('Bluetooth', 'Android settings', {'Back to Earmark': null})),
    urlOpened: ({url}) => app.runInExternalActivity(() => showDialog('Maps', url, {'Back to Earmark': null})),
    widgetPinRequested: async ({size, isAccepted}) => {
      if (isAccepted && (await showDialog('Earmark widget', null, {'Add to home screen': true, Cancel: false}))) {
        launcher.pinWidget(size);
      }
    },
  };
  phone.addEffectListener(effect => effectHandlers[effect.type]?.(effect));

  return {getCurrent: () => dialogs[0] ?? null};
};
