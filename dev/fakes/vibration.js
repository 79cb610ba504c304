export const createFakeVibration = ({reportEffect}) => {
  let vibrationCount = 0;
  return {
    service: {
      vibrate: durationMs => {
        vibrationCount += 1;
        reportEffect('vibration', {durationMs});
      },
    },
    controls: {getCount: () => vibrationCount},
  };
};
