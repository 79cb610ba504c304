import Geolocation from 'react-native-geolocation-service';
import {rejectAfterTimeout} from './support/rejectAfterTimeout';

const MAX_FIX_AGE_MS = 10000;

const requestFix = timeoutMs =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy}),
      ({code, message}) => reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
      {
        timeout: timeoutMs,
        maximumAge: MAX_FIX_AGE_MS,
        enableHighAccuracy: true,
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
  });

export const createLocation = () => ({
  // The library's own timeout starts only after its check of the location settings.
  getFix: timeoutMs => rejectAfterTimeout(requestFix(timeoutMs), timeoutMs, 'getFix'),
});
