import {refreshPhoneState} from '../redux/thunks/phone';
import {startAdvertisementMonitor} from './advertisementMonitor';
import {startAlertMonitor} from './alertMonitor';
import {startAutoPauseMonitor} from './autoPauseMonitor';
import {startBatteryMonitor} from './batteryMonitor';
import {startClockMonitor} from './clockMonitor';
import {startConnectionMonitor} from './connectionMonitor';
import {startDiagnosisMonitor} from './diagnosisMonitor';
import {startDiscoveryMonitor} from './discoveryMonitor';
import {startFinderMonitor} from './finderMonitor';
import {startIdentificationMonitor} from './identificationMonitor';
import {startLastSeenMonitor} from './lastSeenMonitor';
import {startLeftBehindMonitor} from './leftBehindMonitor';
import {startPhoneMonitor} from './phoneMonitor';
import {startPopupMonitor} from './popupMonitor';
import {startScanController} from './scanController';
import {startServiceController} from './serviceController';
import {startSessionMonitor} from './sessionMonitor';
import {startSystemBatteryMonitor} from './systemBatteryMonitor';
import {startWidgetMonitor} from './widgetMonitor';

/** Starts every part of the monitor on a store that holds the stored data. */
export async function startMonitor(context) {
  startPhoneMonitor(context);
  await context.dispatch(refreshPhoneState());

  const batteries = startBatteryMonitor(context);
  const advertisements = startAdvertisementMonitor(context, batteries);
  await startClockMonitor(context, batteries);
  startSystemBatteryMonitor(context, batteries);
  startSessionMonitor(context);
  startAlertMonitor(context);
  startLastSeenMonitor(context, batteries);
  startLeftBehindMonitor(context, batteries);
  startAutoPauseMonitor(context, advertisements);
  startPopupMonitor(context, advertisements);
  startFinderMonitor(context, advertisements);
  startDiscoveryMonitor(context);
  startIdentificationMonitor(context, advertisements);
  startDiagnosisMonitor(context, advertisements);

  // The parts above react to the connections found at launch; the parts below must not act on the stored ones.
  const connections = await startConnectionMonitor(context);
  startScanController(context);
  const service = startServiceController(context);
  const widgets = startWidgetMonitor(context);

  return {
    async handleSystemEvent(event) {
      context.runDueTimers();
      await context.dispatch(refreshPhoneState());
      // A location fix needs the service, and this event may exempt a start that Android refused before.
      await service.retryStart();
      await connections.handleSystemEvent(event);
      await context.waitForTasks();
    },
    handleWidgetEvent(event) {
      context.runDueTimers();
      return widgets.handleEvent(event);
    },
  };
}
