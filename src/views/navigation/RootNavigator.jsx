import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {usePalette} from '../hooks/usePalette';
import {useReducedMotion} from '../hooks/useReducedMotion';
import AddDeviceScreen from '../screens/AddDeviceScreen';
import DeviceDetailScreen from '../screens/DeviceDetailScreen';
import DeviceSettingsScreen from '../screens/DeviceSettingsScreen';
import FindNearbyScreen from '../screens/FindNearbyScreen';
import HistoryScreen from '../screens/HistoryScreen';
import IdentifyScreen from '../screens/IdentifyScreen';
import LastSeenScreen from '../screens/LastSeenScreen';
import {selectIsFirstLaunch} from '../screens/onboarding/selectIsFirstLaunch';
import OnboardingScreen from '../screens/OnboardingScreen';
import TroubleshootScreen from '../screens/TroubleshootScreen';
import DeviceGuard from './DeviceGuard';
import {getLinkRoute} from './getLinkRoute';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const DEVICE_SCREENS = {
  DeviceDetail: DeviceDetailScreen,
  DeviceSettings: DeviceSettingsScreen,
  Identify: IdentifyScreen,
  FindNearby: FindNearbyScreen,
  LastSeen: LastSeenScreen,
  History: HistoryScreen,
  Troubleshoot: TroubleshootScreen,
};

const renderDeviceGuard = layoutProps => <DeviceGuard {...layoutProps} />;

const getDeviceId = ({params}) => params.deviceId;

/** Opens the screen of `incomingUrl` and then calls `onUrlOpened`. */
const RootNavigator = ({incomingUrl, onUrlOpened}) => {
  const {background} = usePalette();
  const theme = useMemo(() => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}), [background]);
  const animation = useReducedMotion() ? 'none' : 'default';
  const isFirstLaunch = useSelector(selectIsFirstLaunch);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && incomingUrl !== null) {
      const route = getLinkRoute(incomingUrl);
      onUrlOpened();
      if (route) {
        navigationRef.navigate(route.name, route.params, {pop: true});
      }
    }
  }, [isReady, incomingUrl, onUrlOpened, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={isFirstLaunch ? 'Onboarding' : 'Tabs'}
        screenOptions={{headerShown: false, animation, cardStyle: styles.card}}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
        <Stack.Group screenLayout={renderDeviceGuard}>
          {Object.entries(DEVICE_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} getId={getDeviceId} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
});

export default RootNavigator;
