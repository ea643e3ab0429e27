import {Buffer} from 'node:buffer';
import {SCALE_SERVICE_UUID} from '../../../src/core/frames/gatt';

const CODE = {
  cancelled: 2,
  connectionFailed: 200,
  disconnected: 201,
  alreadyConnected: 203,
  notConnected: 205,
  notDiscovered: 303,
};
const STEP_MS = 250;

const base64 = value => Buffer.from(value).toString('base64');
const failure = errorCode => new Error(JSON.stringify({errorCode}));

/** The native half of react-native-ble-plx, with scales in range. The library's own JavaScript runs on top. */
export function setUpBlePlx(phone, os) {
  const {AppState} = require('react-native');
  const radio = {
    state: 'PoweredOn',
    scales: [],
    scanStartsMs: [],
    scanning: false,
    scanError: null,
    clients: 0,
  };
  const byId = id => radio.scales.find(scale => scale.id === id);
  const connected = (id, needsServices) => {
    const scale = byId(id);
    if (!scale.connected || (needsServices && !scale.discovered)) {
      throw failure(scale.connected ? CODE.notDiscovered : CODE.notConnected);
    }
    return scale;
  };
  const drop = (scale, code) => {
    const {pending, monitor, connected: wasConnected} = scale;
    Object.assign(scale, {
      pending: null,
      monitor: null,
      connected: false,
      discovered: false,
    });
    pending?.reject(failure(code));
    monitor?.reject(failure(code));
    if (pending || wasConnected) {
      phone.at(0, () =>
        phone.emit('DisconnectionEvent', [null, {id: scale.id}]),
      );
    }
  };
  // Android says nothing of a sixth scan in 30 s, or of one left on too long.
  const scanWorks = () => {
    const startMs = radio.scanStartsMs.at(-1);
    const throttled =
      radio.scanStartsMs.filter(atMs => startMs - atMs < 30_000).length > 5;
    return (
      radio.scanning &&
      // Behind a locked screen, only a scan for named services finds anything.
      (radio.filter || AppState.currentState !== 'background') &&
      (os === 'ios' || (!throttled && phone.nowMs - startMs < 600_000))
    );
  };

  const tick = () => {
    for (const scale of radio.scales) {
      const advertising =
        scale.on && !scale.connected && radio.state === 'PoweredOn';
      if (advertising && scale.pending && !scale.refusals) {
        scale.pending.resolve({id: scale.id});
        Object.assign(scale, {
          pending: null,
          connected: true,
          connections: scale.connections + 1,
        });
      } else if (advertising && scale.pending) {
        scale.refusals--;
        drop(scale, CODE.connectionFailed);
      } else if (
        os === 'android' &&
        phone.nowMs - scale.pending?.sinceMs >= 30_000
      ) {
        drop(scale, CODE.connectionFailed);
      } else if (
        advertising &&
        scanWorks() &&
        (!radio.filter || scale.serial)
      ) {
        const serviceData = scale.advertised
          ? {[SCALE_SERVICE_UUID]: base64(scale.advertised)}
          : null;
        phone.emit('ScanEvent', [
          null,
          {
            id: scale.id,
            localName: scale.name,
            name: null,
            rssi: -60,
            serviceData,
            serviceUUIDs: scale.serviceUUIDs,
          },
        ]);
      }
    }
    phone.at(STEP_MS, tick);
  };
  tick();

  radio.addScale = (serial, more) => {
    const scale = {
      id: `id-${radio.scales.length}`,
      serial,
      advertised: serial,
      name: 'Planter',
      on: true,
      connections: 0,
      refusals: 0,
      ...more,
    };
    scale.send = (...bytes) =>
      scale.monitor &&
      phone.emit('ReadEvent', [
        null,
        {value: base64(bytes)},
        scale.monitor.transactionId,
      ]);
    scale.switchOff = () => {
      scale.on = false;
      drop(scale, CODE.disconnected);
    };
    radio.scales.push(scale);
    return scale;
  };
  radio.addAdapter = ({service}, more) =>
    radio.addScale(null, {name: 'HMSoft', service, ...more});
  radio.setState = state => {
    radio.state = state;
    radio.scanning = false;
    phone.emit('StateChangeEvent', state);
    radio.scales.forEach(scale => drop(scale, CODE.disconnected));
  };

  phone.NativeModules.BlePlx = {
    ...Object.fromEntries(
      ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].map(
        name => [name, name],
      ),
    ),
    addListener() {},
    removeListeners() {},
    createClient: () => radio.clients++,
    state: async () => radio.state,
    async startDeviceScan(filter) {
      radio.filter = filter;
      radio.scanStartsMs.push(phone.nowMs);
      radio.scanning = !radio.scanError && radio.state === 'PoweredOn';
      if (radio.scanError) {
        phone.at(0, () =>
          phone.emit('ScanEvent', [
            JSON.stringify({errorCode: radio.scanError}),
            null,
          ]),
        );
      }
    },
    stopDeviceScan: async () => (radio.scanning = false),
    isDeviceConnected: async id => !!byId(id).connected,
    connectToDevice: id =>
      new Promise((resolve, reject) => {
        const scale = byId(id);
        if (scale.pending || scale.connected) {
          throw failure(CODE.alreadyConnected);
        }
        scale.pending = {resolve, reject, sinceMs: phone.nowMs};
      }),
    async cancelDeviceConnection(id) {
      drop(byId(id).pending ? byId(id) : connected(id), CODE.cancelled);
      return {id};
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      connected(id).discovered = true;
      return {id};
    },
    servicesForDevice: async id => [{uuid: connected(id, true).service}],
    readCharacteristicForDevice: async id => ({
      value: base64(connected(id, true).serial),
    }),
    monitorCharacteristicForDevice: (
      id,
      service,
      characteristic,
      transactionId,
    ) =>
      new Promise((_, reject) => {
        connected(id, true).monitor = {
          service,
          characteristic,
          transactionId,
          reject,
        };
      }),
    cancelTransaction(transactionId) {
      radio.scales
        .find(scale => scale.monitor?.transactionId === transactionId)
        ?.monitor.reject(failure(CODE.cancelled));
    },
  };
  return radio;
}
