import {fireEvent, screen} from '@testing-library/react-native';

export const getThresholdSlider = () => screen.getByLabelText(/^Low battery level/);

/** `eventName` is 'slidingStart', 'valueChange' or 'slidingComplete'. */
export const fireSliderEvent = (app, eventName, value) =>
  app.perform(() => fireEvent(getThresholdSlider(), eventName, value));
