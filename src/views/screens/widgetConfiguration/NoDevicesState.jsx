import DeviceArtwork from '../../components/DeviceArtwork';
import EmptyState from '../../components/EmptyState';

// A widget that was never configured follows the first device that is saved; a configured one needs a new choice.
const NEW_WIDGET_MESSAGE = 'Keep the widget and tap it to add your earbuds. Their battery will appear on it.';
const CONFIGURED_WIDGET_MESSAGE = 'Tap the widget to add your earbuds, then touch and hold it to pick them.';

const NoDevicesState = ({isConfigured, onKeep}) => (
  <EmptyState
    illustration={<DeviceArtwork formFactor="earbuds" size={76} />}
    title="No earbuds yet"
    message={isConfigured ? CONFIGURED_WIDGET_MESSAGE : NEW_WIDGET_MESSAGE}
    actionLabel="Keep widget"
    onAction={onKeep}
  />
);

export default NoDevicesState;
