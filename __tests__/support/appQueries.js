import {selectDeviceSummary} from '../../src/redux/selectors/battery';

/** The levels of the device's tiles, in order. */
export const getLevels = (app, {id}) => app.select(selectDeviceSummary, id).components.map(({level}) => level);

export const getComponent = (app, {id}, key) =>
  app.select(selectDeviceSummary, id).components.find(component => component.key === key);

/** Returns a function that lists the notifications of `kind` posted since this call. */
export function recordNotifications(app, kind) {
  const effects = app.phone.recordEffects('notification');
  return () => effects.map(effect => effect.notification).filter(notification => notification.kind === kind);
}

export const getStoredKeys = app => [...app.phone.keyValueStore.getItems().keys()];

export const getStoredValue = (app, key) => JSON.parse(app.phone.keyValueStore.getItems().get(key));
