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
    const {props} = launch(os, key).mapView({lat: 42, lon: -93});
    expect(props.pointerEvents).toBe('none');
    expect(props.children.props.children.props.coordinate).toEqual({
      latitude: 42,
      longitude: -93,
    });
  },
);
