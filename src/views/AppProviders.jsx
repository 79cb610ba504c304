import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import ConfirmationProvider from './components/ConfirmationProvider';
import Icon from './components/Icon';
import RecoveryScreen from './components/RecoveryScreen';
import SnackbarProvider from './components/SnackbarProvider';
import {ServicesContext} from './hooks/useServices';
import {DARK_THEME, LIGHT_THEME} from './theme';

const PAPER_SETTINGS = {icon: ({name, size, color}) => <Icon name={name} size={size} color={color} />};

const AppProviders = ({runtime, children}) => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView style={[styles.root, {backgroundColor: theme.palette.background}]}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={runtime.store}>
          <ServicesContext value={runtime.services}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <SnackbarProvider>
                  <ConfirmationProvider>{children}</ConfirmationProvider>
                </SnackbarProvider>
              </ErrorBoundary>
            </PaperProvider>
          </ServicesContext>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default AppProviders;
