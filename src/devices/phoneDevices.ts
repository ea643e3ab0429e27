import type {Devices} from '../core/ports/devices';
import {PhoneBluetooth} from './bluetooth/PhoneBluetooth';
import {clock} from './clock';
import {deleteExports, files} from './files';
import {keyValue} from './keyValue';
import {PhoneLocation} from './location/PhoneLocation';
import {nativePhone} from './nativePhone';
import {network} from './network';
import {phone} from './phone';
import {deleteSql, openSql} from './sql';

export const phoneDevices: Devices = {
  bluetooth: new PhoneBluetooth(),
  location: new PhoneLocation(),
  network,
  files,
  keyValue,
  clock,
  phone,
  openSql,
  erase: fileName => deleteSql(fileName).then(deleteExports),
  newId: () => nativePhone.randomUuid(),
};
