/** Location fixes for the phone, by name. */
export const POSITIONS = {
  'Large city': {lat: 52.5219, lon: 13.4132, accuracyM: 18},
  Coast: {lat: 38.6972, lon: -9.4215, accuracyM: 35},
  Countryside: {lat: -25.9, lon: 131.6, accuracyM: 60},
  'Date line': {lat: -16.8, lon: 179.999, accuracyM: 25},
  '0°, 0°': {lat: 0, lon: 0, accuracyM: 40},
  'Approximate (3 km)': {lat: 48.8566, lon: 2.3522, accuracyM: 3000},
};
