const FIX_DELAY_MS = 1000;

export const createFakeLocation = ({clock, reportEffect, permissions}) => {
  let currentFix = null;

  const getFix = timeoutMs => {
    reportEffect('locationRequested', {timeoutMs});
    permissions.assertGranted('location');
    const fix = currentFix;
    return new Promise((resolve, reject) => {
      if (fix && timeoutMs >= FIX_DELAY_MS) {
        clock.setTimeout(() => resolve({...fix}), FIX_DELAY_MS);
      } else {
        clock.setTimeout(() => reject(new Error(`No location fix within timeoutMs ${timeoutMs}.`)), timeoutMs);
      }
    });
  };

  return {
    service: {getFix},
    controls: {
      getFix: () => currentFix,
      /** `{lat, lon, accuracyM}`, or null (the initial value) to make every request time out. */
      setFix: fix => {
        currentFix = fix;
      },
    },
  };
};
