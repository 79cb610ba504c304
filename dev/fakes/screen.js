import {createObservable} from './emitter';

export const createFakeScreen = () => {
  const power = createObservable(true);
  const keepAwake = createObservable(false);
  const state = {isOn: power.getValue, addStateListener: power.addListener};
  return {
    service: {...state, setKeepAwake: keepAwake.setValue},
    controls: {...state, setOn: power.setValue, isKeptAwake: keepAwake.getValue},
    handleProcessDeath: () => keepAwake.setValue(false),
  };
};
