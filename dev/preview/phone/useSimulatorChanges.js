import {useEffect, useReducer} from 'react';

/** Renders the component again, at most once a frame, after the simulator reports a change. */
export const useSimulatorChanges = simulator => {
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    let frameId = null;
    const scheduleRender = () => {
      frameId ??= requestAnimationFrame(() => {
        frameId = null;
        requestRender();
      });
    };
    const removeListener = simulator.addChangeListener(scheduleRender);
    scheduleRender();
    return () => {
      removeListener();
      cancelAnimationFrame(frameId);
    };
  }, [simulator]);
};
