import type {MonotonicMs, Stop} from './common';

export interface Fix {
  /** When it was measured, which may be well before it arrives. */
  atMs: MonotonicMs;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMps: number | null;
}

export type LocationProblem = 'denied' | 'unavailable';

export interface LocationSource {
  /** Asks for permission if need be. All listeners share one watch; fixes resume when a problem passes. */
  watch(
    onFix: (fix: Fix) => void,
    onProblem: (problem: LocationProblem) => void,
  ): Stop;
}
