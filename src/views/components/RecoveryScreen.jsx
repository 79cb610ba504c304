import EmptyState from './EmptyState';
import Screen from './Screen';

const RecoveryScreen = ({resetErrorBoundary}) => (
  <Screen title="Earmark">
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="This screen couldn't be shown, but your devices and history are safe."
      actionLabel="Try again"
      onAction={() => resetErrorBoundary()}
    />
  </Screen>
);

export default RecoveryScreen;
