import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectCanUseBluetooth, selectFailures, selectGrants, selectIsAppVisible} from '../../../redux/selectors/phone';
import {selectFinder} from '../../../redux/selectors/search';
import {startFinder, stopFinder} from '../../../redux/slices/finder';

function selectPhase(state, isStopped) {
  if (!selectCanUseBluetooth(state)) {
    return selectGrants(state).bluetooth ? 'bluetoothOff' : 'denied';
  }
  if (isStopped) {
    return 'stopped';
  }
  const {status, band} = selectFinder(state);
  if (status === 'ended') {
    return 'ended';
  }
  return 'scan' in selectFailures(state) ? 'scanFailed' : band;
}

/** Follows Bluetooth, except that it waits for the app to be visible before it turns true. */
function useCanSearch() {
  const canUseBluetooth = useSelector(selectCanUseBluetooth);
  const isAppVisible = useSelector(selectIsAppVisible);
  const [canSearch, setCanSearch] = useState(canUseBluetooth && isAppVisible);
  useEffect(() => {
    setCanSearch(couldSearch => canUseBluetooth && (couldSearch || isAppVisible));
  }, [canUseBluetooth, isAppVisible]);
  return canSearch;
}

/** Runs the finder while the screen is focused and Bluetooth is usable. `phase` is a key of PHASE_CONTENT. */
export function useFinder(deviceId) {
  const dispatch = useDispatch();
  const store = useStore();
  const canSearch = useCanSearch();
  const {status, remainingSeconds, trend, isUncertain} = useSelector(selectFinder);
  const [isStopped, setIsStopped] = useState(false);
  const phase = useSelector(state => selectPhase(state, isStopped));

  const startSearch = useCallback(() => {
    setIsStopped(false);
    dispatch(startFinder(deviceId));
  }, [dispatch, deviceId]);

  const stopSearch = () => {
    setIsStopped(true);
    dispatch(stopFinder());
  };

  useFocusEffect(
    useCallback(() => {
      if (!canSearch) {
        return undefined;
      }
      startSearch();
      return () => {
        // Another device's finder, opened on top of this one, starts before this screen loses focus.
        if (selectFinder(store.getState()).deviceId === deviceId) {
          dispatch(stopFinder());
        }
      };
    }, [canSearch, deviceId, dispatch, startSearch, store]),
  );

  const isRunning = canSearch && !isStopped && status !== 'ended';
  return {phase, isRunning, remainingSeconds, trend, isUncertain, startSearch, stopSearch};
}
