import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../core/ports/storage';

/** The library's default store is the one that it keeps out of iOS backups, and this holds the token. */
export const keyValue: KeyValueStore = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
};
