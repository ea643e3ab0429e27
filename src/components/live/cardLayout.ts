import {GAP} from '../theme';

/** 'half' cards stand side by side, 'wide' ones take a line each, and 'dial' has its weight inside the ring. */
export type CardShape = 'half' | 'wide' | 'dial';

export interface CardLayout {
  shape: CardShape;
  fontSize: number;
  /** The ring's diameter; none where there is room only for a bar. */
  ringSize?: number;
}

export const CARD_PADDING = 8;
const LEAST_FONT_SIZE = 48;
const UNIT_WIDTH = 44;
const DIAL_SIZE = 260;
const DIAL_INSET = 20;
const SMALL_RING_SIZE = 76;

interface Room {
  width: number;
  /** The width of the longest weight, in font sizes. */
  digitsEm: number;
  tankCount: number;
  compact: boolean;
  hasCapacity: boolean;
}

/** The weights come first: a card gives up its shape before its digits go under 48. */
export function cardLayout({
  width,
  digitsEm,
  tankCount,
  compact,
  hasCapacity,
}: Room): CardLayout {
  const fit = (room: number, largest: number): number =>
    Math.min(largest, Math.floor(room / digitsEm));
  const ringed = hasCapacity && !compact;
  const preferred: CardLayout =
    tankCount > 1
      ? {
          shape: 'half',
          fontSize: fit(
            (width - GAP) / 2 - 2 * CARD_PADDING,
            compact ? 56 : 80,
          ),
          ringSize: ringed ? SMALL_RING_SIZE : undefined,
        }
      : {
          shape: 'dial',
          fontSize: ringed ? fit(DIAL_SIZE - 2 * DIAL_INSET, 68) : 0,
          ringSize: DIAL_SIZE,
        };
  if (preferred.fontSize >= LEAST_FONT_SIZE) {
    return preferred;
  }
  const [shortSize, tallSize] =
    tankCount > 1 ? [LEAST_FONT_SIZE, 60] : [64, 88];
  return {
    shape: 'wide',
    fontSize: fit(
      width - 4 * CARD_PADDING - UNIT_WIDTH,
      compact ? shortSize : tallSize,
    ),
  };
}
