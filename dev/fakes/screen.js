import {createObservable} from './emitter';

export const createFakeScreen = () => {
  const power = createObservable(true);
  const service = {isOn: power.getValue, addStateListener: power.addListener};
  return {service, controls: {...service, setOn: power.setValue}};
};
