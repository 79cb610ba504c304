export const createFakeClock = ({clock}) => {
  let is24HourFormat = true;
  return {
    service: {
      getTime: clock.getTime,
      setTimeout: clock.setTimeout,
      clearTimeout: clock.clearTimeout,
      is24HourFormat: () => is24HourFormat,
    },
    controls: {
      ...clock,
      is24HourFormat: () => is24HourFormat,
      set24HourFormat: isEnabled => {
        is24HourFormat = isEnabled;
      },
    },
  };
};
