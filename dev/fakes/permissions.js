import {createEmitter} from './emitter';

export const PERMISSION_NAMES = [
  'bluetooth',
  'notifications',
  'location',
  'backgroundLocation',
  'overlay',
  'unrestrictedBattery',
];
const SETTINGS_ONLY_NAMES = ['overlay', 'unrestrictedBattery'];

const assertKnownName = name => {
  if (!PERMISSION_NAMES.includes(name)) {
    throw new Error(`Unknown permission name "${name}"; expected one of ${PERMISSION_NAMES.join(', ')}.`);
  }
};

export const createFakePermissions = ({reportEffect, initialGrants}) => {
  const grants = {...Object.fromEntries(PERMISSION_NAMES.map(name => [name, true])), ...initialGrants};
  const blockedNames = new Set();
  const changes = createEmitter();
  let handleRequest = () => 'granted';

  const isGranted = name => grants[name] && (name !== 'backgroundLocation' || grants.location);
  const getGrants = () => Object.fromEntries(PERMISSION_NAMES.map(name => [name, isGranted(name)]));

  const setGrant = (name, isNowGranted) => {
    assertKnownName(name);
    grants[name] = isNowGranted;
    blockedNames.delete(name);
    changes.emit({name, isGranted: isNowGranted});
  };

  const openSettings = name => {
    assertKnownName(name);
    reportEffect('settingsOpened', {name});
  };

  const request = async name => {
    assertKnownName(name);
    reportEffect('permissionRequested', {name});
    if (isGranted(name)) {
      return 'granted';
    }
    if (SETTINGS_ONLY_NAMES.includes(name)) {
      openSettings(name);
      return 'denied';
    }
    if (blockedNames.has(name)) {
      return 'blocked';
    }
    if (name === 'backgroundLocation' && !grants.location) {
      return 'denied';
    }
    const result = await handleRequest(name);
    setGrant(name, result === 'granted');
    if (result === 'blocked') {
      blockedNames.add(name);
    }
    return result;
  };

  return {
    service: {getGrants, request, openSettings},
    controls: {
      getGrants,
      isGranted,
      setGrant,
      addChangeListener: changes.addListener,
      /** `handler(name)` stands for the system dialog and returns or resolves to 'granted', 'denied' or 'blocked'. */
      setRequestHandler: handler => {
        handleRequest = handler;
      },
      assertGranted: name => {
        if (!isGranted(name)) {
          throw new Error(`The ${name} permission is not granted.`);
        }
      },
    },
  };
};
