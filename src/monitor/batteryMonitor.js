import {v4 as createUuid} from 'uuid';
import {getAppleModel} from '../protocols/appleModels';
import {deleteDevice, dropSource, receiveLevels} from '../redux/actions';
import {selectBattery} from '../redux/selectors/battery';
import {selectDevices} from '../redux/selectors/devices';
import {selectClock} from '../redux/selectors/phone';
import {applyFrame, applySystemLevel, clampReceivedTimes, createReading, isReadingDue} from '../rules/battery';
import {MINUTE_MS} from '../rules/time';

/** Turns received levels into readings. Levels that change nothing wait here for the next age update. */
export function startBatteryMonitor({services, dispatch, getState, onAction}) {
  const undispatchedBatteries = new Map();

  const getBattery = deviceId => undispatchedBatteries.get(deviceId) ?? selectBattery(getState(), deviceId);

  // The first levels of a connection start its session and may alert; an age of a minute or more is on screen.
  function isAgeUpdateDue(state, deviceId, source) {
    const {advertAt, single} = selectBattery(state, deviceId);
    const previousTime = source === 'advert' ? advertAt : single.receivedAt;
    return (
      previousTime < state.monitoring.connectTimes[deviceId] || selectClock(state).time - previousTime >= MINUTE_MS
    );
  }

  function updateBattery(deviceId, battery, source, time) {
    const state = getState();
    if (isReadingDue(selectBattery(state, deviceId), battery, time)) {
      undispatchedBatteries.delete(deviceId);
      const reading = createReading({id: createUuid(), deviceId, battery, source, time});
      dispatch(receiveLevels({deviceId, battery: {...battery, readingAt: time}, reading}));
    } else if (isAgeUpdateDue(state, deviceId, source)) {
      undispatchedBatteries.delete(deviceId);
      dispatch(receiveLevels({deviceId, battery, reading: null}));
    } else {
      undispatchedBatteries.set(deviceId, battery);
    }
  }

  onAction(dropSource, deviceId => undispatchedBatteries.delete(deviceId));
  onAction(deleteDevice, deviceId => undispatchedBatteries.delete(deviceId));

  return {
    /** Includes the frames that caused no dispatch. */
    getBattery,

    receiveFrame(deviceId, frame) {
      const time = services.clock.getTime();
      const battery = applyFrame(getBattery(deviceId), frame, time, getAppleModel(frame.modelId)?.chargingHoldMs);
      updateBattery(deviceId, battery, 'advert', time);
    },

    receiveSystemLevel(deviceId, level) {
      const time = services.clock.getTime();
      const battery = applySystemLevel(getBattery(deviceId), level, time);
      if (battery !== getBattery(deviceId)) {
        updateBattery(deviceId, battery, 'system', time);
      }
    },

    /** Returns, by device id, the batteries whose ages differ from the store's. The caller must dispatch them. */
    takeAgeUpdates(time) {
      const entries = selectDevices(getState())
        .map(({id}) => [id, clampReceivedTimes(getBattery(id), time)])
        .filter(([id, battery]) => battery !== selectBattery(getState(), id));
      undispatchedBatteries.clear();
      return Object.fromEntries(entries);
    },
  };
}
