import {setUpBlePlx} from './doubles/blePlx';
import {setUpPhone} from './doubles/phone';

/** The library's own JavaScript on a double of its native half. */
function setUp(os) {
  const phone = setUpPhone(os);
  const gps = {switchedOn: true, running: false, starts: []};
  gps.fail = code =>
    phone.emit('geolocationError', {
      code,
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    });
  gps.send = (timestamp, coords) =>
    gps.running &&
    phone.emit('geolocationDidChange', {
      timestamp,
      coords: {
        latitude: 42,
        longitude: -93,
        accuracy: 4,
        speed: 2,
        ...coords,
      },
    });
  phone.NativeModules.RNCGeolocation = {
    addListener() {},
    removeListeners() {},
    setConfiguration: configuration => (gps.configuration = configuration),
    startObserving(options) {
      gps.starts.push(options);
      gps.running = gps.switchedOn;
      if (!gps.switchedOn) {
        phone.at(0, () => gps.fail(2));
      }
    },
    stopObserving: () => (gps.running = false),
  };
  const {location} = require('../../src/devices/location');
  const watch = async () => {
    const [fixes, problems] = [[], []];
    const stop = location.watch(
      fix => fixes.push(fix),
      problem => problems.push(problem),
    );
    await phone.advance(0);
    return {fixes, problems, stop};
  };
  return {phone, gps, watch};
}

test('listeners share one precise, unfiltered watch, which ends with the last of them', async () => {
  const {gps, watch} = setUp('android');
  const [first, second] = [await watch(), await watch()];
  first.stop();
  gps.send(1000);
  expect([first.fixes, second.fixes]).toEqual([
    [],
    [{atMs: 0, lat: 42, lon: -93, accuracyM: 4, speedMps: 2}],
  ]);
  expect(gps.starts).toEqual([{enableHighAccuracy: true, distanceFilter: 0}]);
  expect(gps.configuration.locationProvider).toBe('android');
  second.stop();
  expect(gps.running).toBe(false);
});

test('late fixes get the times at which they were measured, and a change of clock moves none', async () => {
  const {phone, gps, watch} = setUp('android');
  const {fixes} = await watch();
  const gpsMs = Date.UTC(2027, 4, 1);
  gps.send(gpsMs);
  await phone.advance(3000);
  [1000, 2000, 2000, 3000].forEach(ms => gps.send(gpsMs + ms));
  for (const ms of [4000 - 3_600_000, 5000 + 3_600_000]) {
    await phone.advance(1000);
    gps.send(gpsMs + ms);
  }
  expect(fixes.map(fix => Math.floor(fix.atMs / 10) * 10)).toEqual([
    0, 1000, 2000, 3000, 4000, 5000,
  ]);
});

test("iOS's cached and invalid positions are dropped, and its unknown speed is null", async () => {
  const {gps, watch} = setUp('ios');
  const {fixes} = await watch();
  gps.send(Date.now() - 600_000);
  gps.send(Date.now() + 1000, {accuracy: -1});
  gps.send(Date.now() + 2000, {speed: -1});
  gps.send(Date.now() + 3000, {speed: 0});
  expect(fixes.map(fix => fix.speedMps)).toEqual([null, 0]);
});

test('an approximate-only grant counts as denied, until precise location is allowed in Settings', async () => {
  const {phone, gps, watch} = setUp('android');
  phone.allows = name => name === 'ACCESS_COARSE_LOCATION';
  const [first, second] = [await watch(), await watch()];
  expect([first.problems, second.problems, gps.starts]).toEqual([
    ['denied'],
    ['denied'],
    [],
  ]);
  phone.granted.add('ACCESS_FINE_LOCATION');
  await phone.setAppState('active');
  gps.send(1000);
  expect(first.fixes).toHaveLength(1);
});

test('a refusal on iOS is reported, and a moment without a position is not', async () => {
  const {gps, watch} = setUp('ios');
  const {problems} = await watch();
  gps.fail(2);
  gps.fail(1);
  expect(problems).toEqual(['denied']);
});

test('fixes begin when Location is switched on after the watch began', async () => {
  const {phone, gps, watch} = setUp('android');
  gps.switchedOn = false;
  const {fixes, problems} = await watch();
  await phone.advance(20_000);
  gps.switchedOn = true;
  await phone.advance(5000);
  gps.send(1000);
  expect([problems, fixes.length]).toEqual([['unavailable'], 1]);
});

test('each long silence is reported once, and the receiver is left to search', async () => {
  const {phone, gps, watch} = setUp('android');
  const {problems} = await watch();
  await phone.advance(120_000);
  gps.send(1000);
  await phone.advance(120_000);
  expect([problems, gps.starts.length]).toEqual([
    ['unavailable', 'unavailable'],
    1,
  ]);
});

test('Bluetooth and location wanted at the same moment are asked for in turn', async () => {
  const {phone, watch} = setUp('android');
  setUpBlePlx(phone, 'android');
  const {bluetooth} = require('../../src/devices/bluetooth/bluetooth');
  bluetooth.watchStatus(() => {});
  const {problems} = await watch();
  expect([phone.asked.length, problems]).toEqual([2, []]);
});
