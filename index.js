// Defines the global crypto.getRandomValues that uuid needs, so it is imported first.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createRuntime} from './src/createRuntime';
import {createNativeServices} from './src/nativeWrapper/createNativeServices';
import {registerWidgetHandlers} from './src/nativeWrapper/registerWidgetHandlers';
import WidgetConfigurationApp from './src/views/WidgetConfigurationApp';

// Both Activities and every headless task share this runtime. Creating the services also registers the foreground
// service and the notification event handlers.
const runtime = createRuntime(createNativeServices());
runtime.start();

const Root = () => createElement(App, {runtime});

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.registerHeadlessTask('EarmarkSystemEvent', () => event => runtime.handleSystemEvent(event));
registerWidgetHandlers(runtime, WidgetConfigurationApp);
