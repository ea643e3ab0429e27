import type {Devices} from '../core/ports/devices';
import {PhoneBluetooth} from './bluetooth/PhoneBluetooth';
import {clock} from './clock';
import {files} from './files';
import {keyValue} from './keyValue';
import {PhoneLocation} from './location/PhoneLocation';
import {nativePhone} from './nativePhone';
import {network} from './network';
import {phone} from './phone';
import {openSql} from './sql';

export const phoneDevices: Devices = {
  bluetooth: new PhoneBluetooth(),
  location: new PhoneLocation(),
  network,
  files,
  keyValue,
  clock,
  phone,
  openSql,
  newId: () => nativePhone.randomUuid(),
};
