import {Text} from 'react-native';

/** A test reports a map failure with `fireEvent(screen.getByTestId('map'), 'error')`, which calls the onError prop. */
const TextMapView = ({lat, lon, accuracyM}) => (
  <Text testID="map">{`Pin at ${lat}, ${lon} within ${accuracyM} m`}</Text>
);

export default TextMapView;
