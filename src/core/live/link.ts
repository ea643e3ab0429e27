import type {BluetoothStatus} from '../ports/bluetooth';
import {SCALE_LOST_MS} from '../session/LiveSession';

export type BluetoothProblem = Exclude<BluetoothStatus, 'ready' | 'unknown'>;

export type LinkState =
  | 'unpaired'
  | 'unchosen'
  | 'searching'
  | 'connected'
  | 'stale'
  | 'lost'
  | BluetoothProblem;

export const isBluetoothProblem = (
  state: BluetoothStatus | LinkState,
): state is BluetoothProblem =>
  state === 'off' || state === 'denied' || state === 'unsupported';

/** Frames are coming, or have stopped too briefly to call the scale lost. */
export const isInTouch = (state: LinkState): boolean =>
  state === 'connected' || state === 'stale';

/** Longer than the gap that one lost frame leaves at 1 Hz. */
export const STALE_AFTER_MS = 2500;

/** `ageMs` runs from when the newest frame was measured, not from when it arrived; null before any. */
export function judgeLink(
  status: BluetoothStatus,
  linkUp: boolean,
  ageMs: number | null,
): LinkState {
  if (isBluetoothProblem(status)) {
    return status;
  }
  if (ageMs === null) {
    return 'searching';
  }
  if (ageMs > SCALE_LOST_MS) {
    return 'lost';
  }
  return linkUp && ageMs <= STALE_AFTER_MS ? 'connected' : 'stale';
}

export function ageWords(ageS: number): string {
  if (ageS < 60) {
    return `${Math.max(1, ageS)} s ago`;
  }
  const minutes = Math.floor(ageS / 60);
  return minutes < 120
    ? `${minutes} min ago`
    : `${Math.floor(minutes / 60)} h ago`;
}
