import {useSelector} from 'react-redux';
import {selectStorageStatus} from '../../redux/selectors/storage';
import EmptyState from './EmptyState';
import Screen from './Screen';
import Spinner from './Spinner';

/** Renders `children` once the stored data is loaded. `onRetry` repeats a load that failed. */
const LaunchGate = ({onRetry, children}) => {
  const loadStatus = useSelector(state => selectStorageStatus(state).loadStatus);
  if (loadStatus === 'ready') {
    return children;
  }
  return (
    <Screen title="Earmark">
      {loadStatus === 'failed' ? (
        <EmptyState
          icon="database-alert-outline"
          tone="error"
          title="Couldn't open your data"
          message="The phone's storage didn't answer, and nothing has been deleted."
          actionLabel="Try again"
          onAction={() => onRetry()}
        />
      ) : (
        <EmptyState illustration={<Spinner />} title="Loading your devices" />
      )}
    </Screen>
  );
};

export default LaunchGate;
