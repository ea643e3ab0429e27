/** Where a frame stands against those before it. The first two are kept, the others dropped. */
export type Verdict = 'next' | 'restarted' | 'repeated' | 'outOfOrder';

export const SEQ_RANGE = 2 ** 16;
export const UPTIME_RANGE_MS = 2 ** 32;

/** The shortest way from one value of a wrapping counter to another; negative if that is backwards. */
export function stepBetween(from: number, to: number, range: number): number {
  const forward = (((to - from) % range) + range) % range;
  return forward < range / 2 ? forward : forward - range;
}
