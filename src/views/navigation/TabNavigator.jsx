import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import AlertsScreen from '../screens/AlertsScreen';
import DevicesScreen from '../screens/DevicesScreen';
import PopupScreen from '../screens/PopupScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const TabNavigator = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tabs.Screen name="Devices" component={DevicesScreen} />
    <Tabs.Screen name="Popup" component={PopupScreen} />
    <Tabs.Screen name="Alerts" component={AlertsScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default TabNavigator;
