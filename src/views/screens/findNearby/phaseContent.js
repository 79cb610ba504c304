import {FINDER_BAND_LABELS} from '../../../text/labels';

export const SIGNAL_HINT = 'Signal is a hint, not a distance';

/**
 * What the screen shows in each phase of useFinder. `barCount` is the signal level out of four, `pulseMs` is the period
 * of the radar's pulse, and `icon` replaces the device's picture.
 */
export const PHASE_CONTENT = {
  veryClose: {title: FINDER_BAND_LABELS.veryClose, barCount: 4, pulseMs: 700},
  close: {title: FINDER_BAND_LABELS.close, barCount: 3, pulseMs: 1100},
  nearby: {title: FINDER_BAND_LABELS.nearby, barCount: 2, pulseMs: 1600},
  far: {title: FINDER_BAND_LABELS.far, barCount: 1, pulseMs: 2200},
  searching: {
    title: FINDER_BAND_LABELS.searching,
    message: `Walk around slowly.\n${SIGNAL_HINT}.`,
    pulseMs: 2800,
  },
  notDetected: {
    title: FINDER_BAND_LABELS.notDetected,
    message: 'Earbuds broadcast only when they are out of the case and not connected elsewhere.',
    pulseMs: 2800,
    secondaryAction: 'lastSeen',
  },
  ended: {
    title: 'Search ended',
    message: 'To save battery, a search ends after 2 minutes or when you leave Earmark.',
    secondaryAction: 'lastSeen',
  },
  stopped: {
    title: 'Search stopped',
    message: 'Earmark is no longer listening for the signal.',
    secondaryAction: 'lastSeen',
  },
  scanFailed: {
    title: 'Scan interrupted',
    message: 'Earmark keeps trying. If nothing changes, turn Bluetooth off and on.',
    icon: 'alert-outline',
    secondaryAction: 'lastSeen',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    message: 'Earmark needs Bluetooth to pick up the signal.',
    icon: 'bluetooth-off',
    secondaryAction: 'lastSeen',
  },
  denied: {
    title: 'Permission needed',
    message: 'Earmark needs the nearby devices permission to pick up the signal.',
    icon: 'shield-lock-outline',
    secondaryAction: 'settings',
  },
};
