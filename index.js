import {AppRegistry, Platform} from 'react-native';
import {
  androidMapsKey,
  defaultServerUrl,
  name,
  privacyPolicyUrl,
} from './app.json';
import App from './src/App';
import FieldMap from './src/devices/FieldMap';
import {phoneDevices} from './src/devices/phoneDevices';

// Android's map crashes without a key.
const mapView = Platform.OS === 'ios' || androidMapsKey ? FieldMap : undefined;

const PhoneApp = () => (
  <App
    devices={phoneDevices}
    defaultServerUrl={defaultServerUrl}
    privacyPolicyUrl={privacyPolicyUrl}
    mapView={mapView}
  />
);

AppRegistry.registerComponent(name, () => PhoneApp);

// Android runs JavaScript's timers behind a locked screen only while a task is open. WeighingService ends it.
AppRegistry.registerHeadlessTask('Weighing', () => () => new Promise(() => {}));
