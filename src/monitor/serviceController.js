import {selectDeviceSummary} from '../redux/selectors/battery';
import {selectConnectedDevices, selectDevices} from '../redux/selectors/devices';
import {selectIsMonitoring} from '../redux/selectors/monitoring';
import {selectGrants, selectIsAppVisible} from '../redux/selectors/phone';
import {setServiceRefused} from '../redux/slices/monitoring';
import {callService} from '../redux/thunks/callService';
import {setMonitoringEnabled} from '../redux/thunks/settings';
import {getServiceText} from '../text/notificationText';

/** What the service should show, or null if it should not run. */
function selectContent(state) {
  if (!selectIsMonitoring(state)) {
    return null;
  }
  const summaries = selectConnectedDevices(state).map(device => selectDeviceSummary(state, device.id));
  const usesLocation = selectGrants(state).location && selectDevices(state).some(device => device.lastSeenEnabled);
  return {...getServiceText(summaries), usesLocation};
}

/** Runs the foreground service while monitoring is on, and keeps its notification current. */
export function startServiceController({services, dispatch, getState, onServiceEvent, onChange}) {
  const {foregroundService} = services;
  let isRunning = false;
  let lastUpdate = Promise.resolve();

  async function startService(content) {
    try {
      await foregroundService.show(content);
      isRunning = true;
    } catch {
      dispatch(setServiceRefused(true));
    }
  }

  async function updateService() {
    const content = selectContent(getState());
    if (isRunning) {
      isRunning = content !== null;
      await dispatch(
        callService('service', () => (content ? foregroundService.show(content) : foregroundService.stop())),
      );
    } else if (content !== null) {
      await startService(content);
    }
  }

  function requestUpdate() {
    lastUpdate = lastUpdate.then(updateService);
  }

  function retryStart() {
    if (getState().monitoring.isServiceRefused) {
      dispatch(setServiceRefused(false));
    }
    return lastUpdate;
  }

  onServiceEvent(foregroundService.addStopActionListener, async () => {
    await dispatch(setMonitoringEnabled(false));
    await lastUpdate;
  });
  onChange(state => JSON.stringify(selectContent(state)), requestUpdate);
  onChange(selectIsAppVisible, isAppVisible => {
    if (isAppVisible) {
      retryStart();
      // Android grants the location service type only while the app is visible.
      requestUpdate();
    }
  });
  requestUpdate();

  return {retryStart};
}
