import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Devices} from '../core/ports/devices';
import {bluetooth} from './bluetooth/bluetooth';
import {clock} from './clock';
import {files} from './files';
import {location} from './location';
import {nativePhone} from './nativePhone';
import {network} from './network';
import {phone} from './phone';
import {openSql} from './sql';

export const phoneDevices: Devices = {
  bluetooth,
  location,
  network,
  files,
  // The library's default store is the one that it keeps out of iOS backups, and this holds the token.
  keyValue: {
    get: key => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: key => AsyncStorage.removeItem(key),
  },
  clock,
  phone,
  openSql,
  newId: () => nativePhone.randomUuid(),
};
