import {selectDeviceIds} from '../../../redux/selectors/devices';
import {selectAppSettings} from '../../../redux/selectors/settings';
import {selectStorageStatus} from '../../../redux/selectors/storage';

/** A saved device or an unreadable key proves an earlier launch even if the settings could not be loaded. */
export const selectIsFirstLaunch = state =>
  !selectAppSettings(state).isOnboarded &&
  selectDeviceIds(state).length === 0 &&
  !selectStorageStatus(state).hasReadFailure;
