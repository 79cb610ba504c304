import AppProviders from './src/views/AppProviders';
import LaunchGate from './src/views/components/LaunchGate';
import RootNavigator from './src/views/navigation/RootNavigator';
import {useIncomingUrl} from './src/views/navigation/useIncomingUrl';

const App = ({runtime}) => {
  // Kept above the error boundary, so that recovery does not reopen the link whose screen failed.
  const [incomingUrl, clearIncomingUrl] = useIncomingUrl(runtime.services.links);
  return (
    <AppProviders runtime={runtime}>
      <LaunchGate onRetry={runtime.start}>
        <RootNavigator incomingUrl={incomingUrl} onUrlOpened={clearIncomingUrl} />
      </LaunchGate>
    </AppProviders>
  );
};

export default App;
