import type {KeyValueStore} from '../../../src/core/ports/storage';
import {PHONE_NAME} from '../address';

const PREFIX = `planter-tracker/${encodeURIComponent(PHONE_NAME)}/`;
const OWNER = 'owner';

/** This phone's part of localStorage. A write is done when the call returns, so a reload cannot lose it. */
export const local = {
  get: (key: string): string | null => localStorage.getItem(PREFIX + key),
  set: (key: string, value: string): void =>
    localStorage.setItem(PREFIX + key, value),
  remove: (key: string): void => localStorage.removeItem(PREFIX + key),
  keys: (start: string): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX + start))
      .map(key => key.slice(PREFIX.length)),
};

export const keyValue: KeyValueStore = {
  get: async key => local.get(`app/${key}`),
  set: async (key, value) => local.set(`app/${key}`, value),
  remove: async key => local.remove(`app/${key}`),
};

/** Two windows on one phone would overwrite each other, so the older gives way. */
export function claimPhone(onLost: () => void): void {
  local.set(OWNER, String(Math.random()));
  window.addEventListener('storage', ({key}) => {
    if (key === PREFIX + OWNER) {
      onLost();
    }
  });
}
