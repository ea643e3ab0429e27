import {SHARE_CODE_LENGTH} from '../records/tables';
import type {Product} from '../records/types';

/** Without 0, O, 1, I and L, which are taken for one another. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const LIVE_INTERVAL_MS = 2000;
const LIVE_FOR_MS = 30_000;

export interface LiveWeights {
  deviceName: string;
  tanksKg: number[];
  state: string;
  tankLabels?: string[];
  bushelWeightsKg?: (number | null)[];
  products?: (Pick<Product, 'name' | 'kind'> | null)[];
  /** Until the run ends. `tankIndex` is null where the tanks empty together, and `minutes` while not applying. */
  untilEmpty?: {
    tankIndex: number | null;
    areaHa: number;
    minutes: number | null;
    /** It will last the field. */
    enough: boolean;
  } | null;
}

export interface LiveDevice extends LiveWeights {
  updatedAt: string;
  /** By the server's clock, when it answered. */
  ageMs: number;
}

export interface SharingReply {
  shareCode: string | null;
}

/** Takes a code as it is typed or pasted: in any case, with spaces or dashes. */
export const cleanShareCode = (typed: string): string =>
  typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

/** What is wrong with a cleaned code, or null. */
export function shareCodeProblem(code: string): string | null {
  const stray = [...code].find(letter => !SHARE_CODE_ALPHABET.includes(letter));
  if (stray) {
    return `A share code never has "${stray}" in it. Check the code.`;
  }
  return code.length === SHARE_CODE_LENGTH
    ? null
    : `A share code has ${SHARE_CODE_LENGTH} letters and digits.`;
}

/** In two halves, to read aloud. */
export const spacedShareCode = (code: string): string =>
  `${code.slice(0, 4)} ${code.slice(4)}`;

/** Null while the weights still count as live. */
export function lastSeen(ageMs: number): string | null {
  if (ageMs <= LIVE_FOR_MS) {
    return null;
  }
  const minutes = Math.round(ageMs / 60_000);
  const hours = Math.round(minutes / 60);
  if (minutes < 120) {
    return `last seen ${minutes} min ago`;
  }
  return hours < 48
    ? `last seen ${hours} h ago`
    : `last seen ${Math.round(hours / 24)} days ago`;
}
