import '@testing-library/react-native';
import {setUpPhone} from './doubles/phone';

jest.mock('../../src/App', () => 'App');
jest.mock('../../src/devices/files', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure() {}}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

/** The props that the entry point hands to the app. */
function launch(os, androidMapsKey) {
  setUpPhone(os);
  jest.doMock('../../app.json', () => ({
    name: 'PlanterTracker',
    defaultServerUrl: 'https://farm.example',
    androidMapsKey,
  }));
  const register = jest
    .spyOn(require('react-native').AppRegistry, 'registerComponent')
    .mockImplementation();
  require('../../index');
  return register.mock.calls[0][1]()().props;
}

test('Android without a maps key gets no map', () => {
  expect(launch('android', '')).toMatchObject({
    defaultServerUrl: 'https://farm.example',
    mapView: undefined,
  });
});

test.each([
  ['ios', ''],
  ['android', 'key'],
])(
  '%s with the key %j gets a map of the pin that takes no touches',
  (os, key) => {
    const {mapView: FieldMap} = launch(os, key);
    const {render} = require('@testing-library/react-native/pure');
    const map = render(
      require('react').createElement(FieldMap, {lat: 42, lon: -93}),
    );
    expect(map.getByLabelText("Map of the field's pin")).toHaveProp(
      'pointerEvents',
      'none',
    );
    expect(map.UNSAFE_getByType('Marker')).toHaveProp('coordinate', {
      latitude: 42,
      longitude: -93,
    });
  },
);
