import type {Settings} from './types';

/** An account has one settings record, with the same id on every phone. */
export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  updatedAt: 0,
  deleted: false,
  weightUnit: 'lb',
  areaUnit: 'ac',
  theme: 'system',
  shareEnabled: false,
  shareCode: null,
};
