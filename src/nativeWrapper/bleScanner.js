import {toByteArray} from 'base64-js';
import {NativeModules} from 'react-native';
import {ScanMode} from 'react-native-ble-plx';
import {addNativeListener} from './support/addNativeListener';
import {createListenerSet} from './support/createListenerSet';
import {createTaskQueue} from './support/createTaskQueue';

const FAST_PAIR_UUID = '0000fe2c-0000-1000-8000-00805f9b34fb';

// The values of ScanMode are those of android.bluetooth.le.ScanSettings.
const FILTERED_SCAN_MODES = {lowPower: ScanMode.LowPower, balanced: ScanMode.Balanced, lowLatency: ScanMode.LowLatency};

const decodeBase64 = text => (typeof text === 'string' ? toByteArray(text) : null);

/** The `search` mode uses `bleManager`, which cannot filter on manufacturer or service data; the others use Kotlin. */
export function createBleScanner(bleManager) {
  const {EarmarkBleScanner} = NativeModules;
  const advertisementListeners = createListenerSet();
  const failureListeners = createListenerSet();
  const enqueue = createTaskQueue();
  let stopNativeScan = null;

  const emitAdvertisement = ({mac, rssi, manufacturerData, serviceData, name}) => {
    advertisementListeners.emit({
      mac,
      rssi,
      manufacturerData: decodeBase64(manufacturerData),
      serviceData: decodeBase64(serviceData),
      name,
      at: Date.now(),
    });
  };

  const handleSearchResult = (error, device) => {
    if (error) {
      failureListeners.emit(error);
      return;
    }
    emitAdvertisement({
      mac: device.id,
      rssi: device.rssi,
      manufacturerData: device.manufacturerData,
      serviceData: device.serviceData?.[FAST_PAIR_UUID],
      name: device.localName ?? device.name,
    });
  };

  const stopScan = async () => {
    const stop = stopNativeScan;
    stopNativeScan = null;
    await stop?.();
  };

  const startScan = async mode => {
    if (mode !== 'search' && !(mode in FILTERED_SCAN_MODES)) {
      throw new Error(`Unknown scan mode "${mode}".`);
    }
    await stopScan();
    // Assigned before the start, because ble-plx keeps its result subscription when the start rejects.
    if (mode === 'search') {
      stopNativeScan = () => bleManager.stopDeviceScan();
      await bleManager.startDeviceScan(null, {scanMode: ScanMode.LowLatency}, handleSearchResult);
    } else {
      stopNativeScan = () => EarmarkBleScanner.stopScan();
      await EarmarkBleScanner.startScan(FILTERED_SCAN_MODES[mode]);
    }
  };

  addNativeListener('earmarkScanResult', emitAdvertisement);
  addNativeListener('earmarkScanFailure', ({errorCode}) => {
    failureListeners.emit(new Error(`The BLE scan failed with ScanCallback errorCode ${errorCode}.`));
  });

  return {
    startScan: mode => enqueue(() => startScan(mode)),
    stopScan: () => enqueue(stopScan),
    addAdvertisementListener: advertisementListeners.add,
    addFailureListener: failureListeners.add,
  };
}
