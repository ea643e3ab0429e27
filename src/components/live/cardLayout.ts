export interface CardLayout {
  /** 'half' cards stand side by side. A 'whole' card takes the page's width, and so does a 'row', in less height. */
  shape: 'half' | 'row' | 'whole';
  fontSize: number;
}

export const CARD_GAP = 8;
export const CARD_PADDING = 6;
const LEAST_FONT_SIZE = 48;
const STACKED_FONT_SIZE = 60;
/** A screen this tall holds two whole cards over two products' rates. */
const STACKING_HEIGHT = 800;
const UNIT_WIDTH = 40;
const LEAST_RING_ROOM = 50;
const MAX_RING_SIZE = 120;
const RING_MARGIN = 4;
const DIAL_INSET = 20;

interface Room {
  width: number;
  screenHeight: number;
  /** The width of the longest weight, in font sizes. */
  digitsEm: number;
  tankCount: number;
  compact: boolean;
}

/** The weights come first: two cards give up standing side by side before their digits go under 48. */
export function cardLayout({
  width,
  screenHeight,
  digitsEm,
  tankCount,
  compact,
}: Room): CardLayout {
  const fit = (room: number): number =>
    Math.min(
      compact ? 56 : 88,
      Math.floor((room - 2 * CARD_PADDING) / digitsEm),
    );
  const wholeSize = fit(width - UNIT_WIDTH);
  if (tankCount === 1) {
    return {shape: 'whole', fontSize: wholeSize};
  }
  const fontSize = fit((width - CARD_GAP) / 2);
  if (fontSize >= LEAST_FONT_SIZE) {
    return {shape: 'half', fontSize};
  }
  return screenHeight >= STACKING_HEIGHT
    ? {shape: 'whole', fontSize: Math.min(wholeSize, STACKED_FONT_SIZE)}
    : {shape: 'row', fontSize: LEAST_FONT_SIZE};
}

export const digitsHeight = (fontSize: number): number =>
  Math.round(fontSize * 1.08);

/** The ring over a half card's weight; none where the spare height holds only a bar. */
export const ringSizeIn = (height: number): number | undefined =>
  height >= LEAST_RING_ROOM
    ? Math.min(height - RING_MARGIN, MAX_RING_SIZE)
    : undefined;

/** The size of a weight inside a ring of this diameter; none where it would be too small. */
export function dialFontSize(
  diameter: number,
  digitsEm: number,
): number | undefined {
  const fontSize = Math.floor((diameter - 2 * DIAL_INSET) / digitsEm);
  return fontSize >= LEAST_FONT_SIZE ? fontSize : undefined;
}
