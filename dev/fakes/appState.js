import {createObservable} from './emitter';

export const createFakeAppState = () => {
  const visibility = createObservable(false);
  const service = {isVisible: visibility.getValue, addVisibilityListener: visibility.addListener};
  return {
    service,
    controls: {...service, setVisible: visibility.setValue},
    handleProcessDeath: () => visibility.setValue(false),
  };
};
