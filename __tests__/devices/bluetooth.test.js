import {ADAPTERS} from '../../src/core/indicators/adapters';
import {setUpBlePlx} from './doubles/blePlx';
import {setUpPhone} from './doubles/phone';

const SERIAL = 'PT-0001';
const MINUTE_MS = 60_000;

function setUp(os, apiLevel) {
  const phone = setUpPhone(os, apiLevel);
  const radio = setUpBlePlx(phone, os);
  const {bluetooth} = require('../../src/devices/bluetooth/bluetooth');
  const link = (address = {kind: 'scale', id: SERIAL}) => {
    const heard = [];
    const stop = bluetooth.link(address, {
      onRefused: () => heard.push('refused'),
      onConnected: () => heard.push('up'),
      onDisconnected: () => heard.push('down'),
      onBytes: bytes => heard.push([...bytes]),
    });
    return {heard, stop};
  };
  const watchStatus = () => {
    const statuses = [];
    bluetooth.watchStatus(status => statuses.push(status));
    return statuses;
  };
  return {phone, radio, bluetooth, link, watchStatus};
}

describe.each(['android', 'ios'])('on %s', os => {
  let phone, radio, bluetooth, link, watchStatus, scale;
  beforeEach(() => {
    ({phone, radio, bluetooth, link, watchStatus} = setUp(os));
    radio.addScale('PT-0002', {name: null});
    scale = radio.addScale(SERIAL);
  });

  async function linked() {
    const made = link();
    await phone.advance(1000);
    scale.send(1);
    return made;
  }

  test('Bluetooth is left alone until it is needed', () => {
    expect([radio.clients, phone.asked]).toEqual([0, []]);
  });

  test('a scan lists scales by name and signal, once their serial number is heard', async () => {
    radio.addScale('PT-0003', {advertised: null, name: null});
    const found = new Map();
    const stop = bluetooth.scan(
      nearby => found.set(nearby.id, nearby),
      jest.fn(),
    );
    await phone.advance(1000);
    stop();
    expect([...found.values()]).toEqual([
      {kind: 'scale', id: 'PT-0002', name: 'PT-0002', rssiDbm: -60},
      {kind: 'scale', id: SERIAL, name: 'Planter', rssiDbm: -60},
    ]);
    expect(radio.scanning).toBe(false);
  });

  test.each(ADAPTERS)(
    'an adapter on $service is listed, linked by its id and heard',
    async channel => {
      const adapter = radio.addAdapter(channel, {
        serviceUUIDs: [channel.service],
      });
      const twin = radio.addAdapter(channel);
      const found = new Map();
      const stop = bluetooth.scan(
        ({id, kind}) => found.set(id, kind),
        jest.fn(),
      );
      await phone.advance(1000);
      stop();
      expect([found.get(adapter.id), found.get(twin.id)]).toEqual([
        'adapter',
        'unknown',
      ]);

      const {heard} = link({kind: 'adapter', id: twin.id});
      await phone.advance(1000);
      twin.send(2, 49);
      expect([heard, adapter.connections]).toEqual([['up', [2, 49]], 0]);
      expect(twin.monitor).toMatchObject(channel);
    },
  );

  test('an adapter that is sought while a scale is sought is found, and comes back with no search', async () => {
    scale.on = false;
    const {stop} = link();
    await phone.advance(1000);
    const adapter = radio.addAdapter(ADAPTERS[1]);
    const {heard} = link({kind: 'adapter', id: adapter.id});
    await phone.advance(1000);
    stop();
    const starts = radio.scanStartsMs.length;
    adapter.switchOff();
    await phone.advance(5 * MINUTE_MS);
    adapter.on = true;
    await phone.advance(2000);
    expect([heard, radio.scanStartsMs.length]).toEqual([
      ['up', 'down', 'up'],
      starts,
    ]);
  });

  test('a scale that comes on behind a locked screen is found', async () => {
    scale.on = false;
    const {heard} = link();
    await phone.advance(1000);
    await phone.setAppState('background');
    scale.on = true;
    await phone.advance(1000);
    expect(heard).toEqual(['up']);
  });

  test('a device with no serial service is refused', async () => {
    const {id} = radio.addAdapter({service: 'heart rate'});
    const {heard} = link({kind: 'unknown', id});
    await phone.advance(1000);
    expect(heard).toEqual(['refused']);
  });

  test('a link finds its own scale, stops scanning and hands over the bytes', async () => {
    const {heard} = await linked();
    scale.send(0, 128, 255);
    expect(heard).toEqual(['up', [1], [0, 128, 255]]);
    expect([radio.scanning, radio.scales[0].connections]).toEqual([false, 0]);
  });

  test.each([3000, 45 * MINUTE_MS])(
    'it comes back within a second after %i ms without the scale',
    async offMs => {
      const {heard} = await linked();
      scale.switchOff();
      await phone.advance(offMs);
      scale.on = true;
      await phone.advance(1000);
      scale.send(2);
      expect(heard).toEqual(['up', [1], 'down', 'up', [2]]);
    },
  );

  test('it comes back after Bluetooth is switched off and on', async () => {
    const statuses = watchStatus();
    const {heard} = await linked();
    radio.setState('PoweredOff');
    await phone.advance(MINUTE_MS);
    radio.setState('PoweredOn');
    await phone.advance(1000);
    expect(heard).toEqual(['up', [1], 'down', 'up']);
    expect(statuses).toEqual(['unknown', 'ready', 'off', 'ready']);
  });

  test('a link that stays up but falls silent is remade, and one that talks is not', async () => {
    const {heard} = await linked();
    for (let beat = 0; beat < 10; beat++) {
      await phone.advance(10_000);
      scale.send(1);
    }
    expect(scale.connections).toBe(1);
    await phone.advance(21_000);
    expect(heard.slice(-2)).toEqual(['down', 'up']);
  });

  test("failed connects are retried, within Android's limit on scans", async () => {
    scale.refusals = 9;
    const {heard} = link();
    await phone.advance(70_000);
    expect(heard).toEqual(['up']);
    expect(
      radio.scanStartsMs
        .slice(5)
        .every((atMs, index) => atMs - radio.scanStartsMs[index] > 30_000),
    ).toBe(true);
  });

  test("a device that advertises another scale's serial number is not listened to", async () => {
    scale.serial = 'PT-0009';
    const {heard} = await linked();
    expect([scale.connections > 0, heard]).toEqual([true, ['refused']]);
  });

  test('two listeners share one connection, and a scan still lists the connected scale', async () => {
    const first = await linked();
    const second = link();
    const onFound = jest.fn();
    bluetooth.scan(onFound, jest.fn());
    first.stop();
    await phone.advance(1000);
    scale.send(2);
    expect([first.heard, second.heard, scale.connections]).toEqual([
      ['up', [1]],
      ['up', [2]],
      1,
    ]);
    expect(onFound).toHaveBeenCalledWith({
      kind: 'scale',
      id: SERIAL,
      name: 'Planter',
      rssiDbm: -60,
    });
  });

  test.each([0, 250, 500, 1000])(
    'stopping after %i ms leaves nothing running, and nothing more is heard',
    async ms => {
      const {heard, stop} = link();
      await phone.advance(ms);
      const before = [...heard];
      stop();
      stop();
      await phone.advance(MINUTE_MS);
      expect([
        heard,
        radio.scanning,
        !!scale.connected,
        !!scale.pending,
      ]).toEqual([before, false, false, false]);
    },
  );

  test('a link that is stopped and made again at once connects again', async () => {
    (await linked()).stop();
    const {heard} = await linked();
    expect(heard).toEqual(['up', [1]]);
  });
});

test.each([
  [30, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])(
  'API level %i asks once for %j, and takes up a grant made in Settings',
  async (apiLevel, permissions) => {
    const {phone, radio, link, watchStatus} = setUp('android', apiLevel);
    radio.addScale(SERIAL);
    phone.allows = () => false;
    const statuses = watchStatus();
    const {heard} = link();
    await phone.advance(1000);
    await phone.setAppState('active');
    expect([statuses, radio.scanStartsMs]).toEqual([['unknown', 'denied'], []]);

    phone.granted = new Set(permissions);
    await phone.setAppState('active');
    await phone.advance(1000);
    expect([phone.asked, statuses.at(-1), heard]).toEqual([
      [permissions],
      'ready',
      ['up'],
    ]);
  },
);

test("a refusal on iOS is reported, and leads to the app's settings", async () => {
  const {phone, radio, bluetooth, watchStatus} = setUp('ios');
  radio.state = 'Unauthorized';
  const statuses = watchStatus();
  await phone.advance(0);
  await bluetooth.openSettings();
  expect(statuses).toEqual(['unknown', 'denied']);
  expect(phone.Linking.openSettings).toHaveBeenCalled();
});

test("Bluetooth that is off on Android leads to Bluetooth's settings", async () => {
  const {phone, radio, bluetooth, watchStatus} = setUp('android');
  radio.state = 'PoweredOff';
  watchStatus();
  await phone.advance(0);
  await bluetooth.openSettings();
  expect(phone.Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS',
  );
});

test('a scan that fails says why, and carries on once the cause is gone', async () => {
  const {phone, radio, bluetooth} = setUp('android', 29);
  radio.addScale(SERIAL);
  radio.scanError = 601;
  const [onFound, onError] = [jest.fn(), jest.fn()];
  bluetooth.scan(onFound, onError);
  await phone.advance(1000);
  expect(onError.mock.calls[0][0].message).toMatch(/^Turn on Location/);
  radio.scanError = null;
  await phone.advance(10_000);
  expect(onFound).toHaveBeenCalled();
});
