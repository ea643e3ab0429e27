import type {MonotonicMs} from '../ports/common';

/** A frame that has been accepted and placed on the phone's clock. */
export interface TimedFrame {
  atMs: MonotonicMs;
  /** One value for each tank that the scale has. */
  raw: number[];
  stable: boolean;
  /** The first frame since the scale was switched off and on, or an indicator was zeroed unheard. */
  restarted: boolean;
  /** An indicator shows exactly zero on that first frame. */
  zeroed?: boolean;
  /** When the scale was switched on. A recorded day does not say. */
  upSinceMs?: MonotonicMs;
  bootId?: number;
}

/** Gross weight is raw × factor: all that rests on the cells, or on an indicator all but the empty tank. A tare does not change it. */
export interface Point {
  atMs: MonotonicMs;
  grossKg: number;
}

/** The mean of a stretch in which the weight held still. It sharpens as the stretch grows. */
export interface Level {
  grossKg: number;
  sinceMs: MonotonicMs;
  /** Of the points since then. */
  count: number;
  /** The scale, too, has called the weight stable of late. */
  stable: boolean;
}

export interface TankReading {
  /** The points that this frame let through the glitch filter: usually one, else none or a few. */
  points: Point[];
  /** The 3 s moving median of those points. Null until the first are through. */
  medianGrossKg: number | null;
  medianCount: number;
  /** Null while the weight moves. */
  level: Level | null;
  /** The scatter of one reading, as a standard deviation. */
  noiseKg: number;
  /** The step that the scale rounds to, as far as its readings have shown. 0 for a fine scale. */
  stepKg: number;
}

export interface Reading extends TimedFrame {
  tanks: TankReading[];
}
