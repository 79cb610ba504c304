import {advanceTime, setConnection} from '../redux/actions';
import {FIRST_READING_TIMEOUT_MS} from '../redux/selectors/battery';
import {selectIsAppVisible} from '../redux/selectors/phone';
import {selectStorageStatus} from '../redux/selectors/storage';
import {purgeOldHistory, retryStorage} from '../redux/thunks/storage';
import {DAY_MS, MINUTE_MS} from '../rules/time';

/** Advances the store's clock and the ages once a minute, repeats failed writes, and purges daily. */
export async function startClockMonitor({services, dispatch, getState, createTimer, onAction, onChange}, batteries) {
  const {clock} = services;
  const minuteTimer = createTimer(handleMinute);
  const firstReadingTimer = createTimer(updateTime);
  const purgeTimer = createTimer(() => {
    dispatch(purgeOldHistory());
    purgeTimer.start(DAY_MS);
  });

  function updateTime(is24HourFormat) {
    const time = clock.getTime();
    dispatch(advanceTime({time, is24HourFormat, batteries: batteries.takeAgeUpdates(time)}));
  }

  function handleMinute() {
    minuteTimer.start(MINUTE_MS);
    updateTime();
    const {hasWriteFailure, hasReadFailure} = selectStorageStatus(getState());
    if (hasWriteFailure || hasReadFailure) {
      dispatch(retryStorage());
    }
  }

  // If the format cannot be read, the previous one stays.
  const updateTimeAndFormat = async () => updateTime(await clock.is24HourFormat().catch(() => undefined));

  onChange(selectIsAppVisible, isAppVisible => isAppVisible && updateTimeAndFormat());
  onAction(setConnection, ({isConnected}) => isConnected && firstReadingTimer.start(FIRST_READING_TIMEOUT_MS));

  minuteTimer.start(MINUTE_MS);
  purgeTimer.start(DAY_MS);
  await updateTimeAndFormat();
}
