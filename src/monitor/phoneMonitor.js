import {updatePhoneState} from '../redux/slices/phone';
import {refreshPhoneState} from '../redux/thunks/phone';
import {verifyPhoto} from '../redux/thunks/photo';

/** Mirrors the adapter, screen, playback and app visibility into the store. */
export function startPhoneMonitor({services, dispatch, onServiceEvent}) {
  const {appState, bluetooth, media, screen} = services;

  onServiceEvent(bluetooth.addEnabledListener, isBluetoothEnabled => dispatch(updatePhoneState({isBluetoothEnabled})));
  onServiceEvent(screen.addStateListener, isScreenOn => dispatch(updatePhoneState({isScreenOn})));
  onServiceEvent(media.addPlaybackListener, isPlaying => dispatch(updatePhoneState({isPlaying})));
  onServiceEvent(appState.addVisibilityListener, isAppVisible => {
    dispatch(updatePhoneState({isAppVisible}));
    if (isAppVisible) {
      // Android sends no event when the user changes a permission or deletes a file.
      dispatch(refreshPhoneState());
      dispatch(verifyPhoto());
    }
  });

  dispatch(updatePhoneState({isAppVisible: appState.isVisible()}));
  dispatch(verifyPhoto());
}
