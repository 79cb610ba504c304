import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {startIdentification, stopIdentification} from '../../../redux/slices/identification';

/** Runs the identification while the screen is focused and `isEnabled`. See startIdentification for the rest. */
export function useIdentification({deviceId, protocol, isEnabled = true}) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      dispatch(startIdentification({deviceId, protocol}));
      return () => dispatch(stopIdentification());
    }, [dispatch, deviceId, protocol, isEnabled]),
  );
}
