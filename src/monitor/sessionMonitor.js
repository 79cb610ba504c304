import {v4 as createUuid} from 'uuid';
import {dropSource, receiveLevels, setConnection} from '../redux/actions';
import {selectSessions} from '../redux/selectors/history';
import {setSessions} from '../redux/slices/sessions';
import {getActiveLevel} from '../rules/activeLevel';
import {applyActiveLevel, endOpenSession, isSessionOpen} from '../rules/sessions';

/** Records the listening sessions of connected devices. */
export function startSessionMonitor({services, dispatch, getState, onAction}) {
  function updateSessions(deviceId, getNextSessions) {
    const previousSessions = selectSessions(getState(), deviceId);
    const sessions = getNextSessions(previousSessions);
    if (sessions !== previousSessions) {
      dispatch(setSessions({deviceId, sessions}));
    }
  }

  onAction(receiveLevels, ({deviceId, battery}) => {
    const connectTime = getState().monitoring.connectTimes[deviceId];
    if (connectTime === undefined) {
      return;
    }
    const time = services.clock.getTime();
    const activeLevel = getActiveLevel(battery, time);
    const predatesConnect = activeLevel?.componentKeys.every(
      key => battery[key].receivedAt < Math.min(connectTime, time),
    );
    if (!predatesConnect) {
      updateSessions(deviceId, sessions => applyActiveLevel(sessions, {id: createUuid(), deviceId, activeLevel, time}));
    }
  });

  onAction(setConnection, ({deviceId, isConnected, time}) => {
    if (!isConnected) {
      updateSessions(deviceId, sessions => endOpenSession(sessions, time));
    }
  });

  // The open session holds another pair's levels.
  onAction(dropSource, deviceId =>
    updateSessions(deviceId, sessions => sessions.filter(session => !isSessionOpen(session))),
  );
}
