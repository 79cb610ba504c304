import EmptyState from '../../components/EmptyState';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {useLastSeenToggle} from '../../hooks/useLastSeenToggle';
import {NOT_LIVE_STATEMENT} from './locationText';

/** `inactiveNotice` is the result of useInactiveNotice. */
const NoLocationState = ({device, inactiveNotice, onSearchNearby}) => {
  const setLastSeenEnabled = useLastSeenToggle(device.id);
  const notice = inactiveNotice ?? {
    icon: 'map-marker-outline',
    title: 'No disconnection saved yet',
    message: 'The next time this device disconnects, the place will appear here on a map.',
    actionLabel: 'Search nearby',
    onAction: onSearchNearby,
  };

  return (
    <>
      {/* While last seen is off, the switch below is the action. */}
      <EmptyState {...notice} onAction={device.lastSeenEnabled ? notice.onAction : undefined} />
      <RowGroup>
        <SwitchRow
          title="Enable last seen"
          description={NOT_LIVE_STATEMENT}
          value={device.lastSeenEnabled}
          onValueChange={setLastSeenEnabled}
        />
      </RowGroup>
    </>
  );
};

export default NoLocationState;
