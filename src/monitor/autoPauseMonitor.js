import {setConnection} from '../redux/actions';
import {selectDevice} from '../redux/selectors/devices';
import {usesAutoPause} from '../redux/selectors/monitoring';
import {setPlayPending} from '../redux/slices/monitoring';
import {callService} from '../redux/thunks/callService';
import {INITIAL_WORN_STATE, RESUME_TIMEOUT_MS, applyWornCount, getMediaCommand} from '../rules/autoPause';

/** Pauses playback when a bud is taken out, and resumes only a pause of its own. */
export function startAutoPauseMonitor({dispatch, getState, createTimer, onAction, onChange}, advertisements) {
  const wornStates = new Map();
  const resumeTimer = createTimer(clearPendingPlay);
  // {deviceId, wornCount, time} from before the app's own pause
  let pendingPlay = null;

  function clearPendingPlay() {
    if (pendingPlay !== null) {
      pendingPlay = null;
      resumeTimer.cancel();
      dispatch(setPlayPending(false));
    }
  }

  // The store's playback state can lag, and pausing what the user has just paused would resume it later.
  async function pauseIfPlaying({media}, nextPendingPlay) {
    if (!(await media.isPlaying())) {
      return;
    }
    pendingPlay = nextPendingPlay;
    resumeTimer.start(RESUME_TIMEOUT_MS);
    dispatch(setPlayPending(true));
    try {
      await media.pause();
    } catch (error) {
      clearPendingPlay();
      throw error;
    }
  }

  advertisements.addFrameListener(({device, frame: {wornCount}, isTrusted, pairId, time}) => {
    if (!usesAutoPause(device) || !isTrusted || wornCount === null) {
      return;
    }
    const previousState = wornStates.get(device.id) ?? INITIAL_WORN_STATE;
    const wornState = applyWornCount(previousState, {pairId, wornCount, time});
    wornStates.set(device.id, wornState);

    const command = getMediaCommand({
      previousState,
      wornState,
      isPlaying: getState().phone.isPlaying,
      pendingPlay: pendingPlay?.deviceId === device.id ? pendingPlay : null,
    });
    if (command === 'pause') {
      const nextPendingPlay = {deviceId: device.id, wornCount: previousState.confirmedCount, time};
      dispatch(callService('media', services => pauseIfPlaying(services, nextPendingPlay)));
    } else if (command === 'play') {
      clearPendingPlay();
      dispatch(callService('media', ({media}) => media.play()));
    }
  });

  // A disconnect, switching auto pause off, removing the device and playback that starts again all cancel the play.
  const selectCanResume = state => usesAutoPause(selectDevice(state, pendingPlay?.deviceId));
  onChange(selectCanResume, canResume => !canResume && clearPendingPlay());
  onChange(
    state => state.phone.isPlaying,
    isPlaying => isPlaying && clearPendingPlay(),
  );
  onAction(setConnection, ({deviceId}) => wornStates.delete(deviceId));
}
