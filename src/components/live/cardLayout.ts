export const CARD_GAP = 8;
export const CARD_PADDING = 6;
const LEAST_FONT_SIZE = 48;
/** A screen this tall has room for two rows in larger digits, over two products' rates. */
const TALL_HEIGHT = 800;
/** Beside the weight in a row: the tank's name, its mark and the unit. */
const ROW_WORDS_WIDTH = 120;
const LEAST_RING_ROOM = 50;
const MAX_RING_SIZE = 120;
const DIAL_INSET = 20;

interface Room {
  width: number;
  screenHeight: number;
  /** The width of the longest weight, in font sizes. */
  digitsEm: number;
  tankCount: number;
  compact: boolean;
}

export interface CardLayout {
  /** Two 'half' cards stand side by side, and two 'row' cards one over the other. A 'whole' card is alone. */
  shape: 'half' | 'row' | 'whole';
  fontSize: number;
}

/** The weights come first: two cards give up standing side by side before their digits go under 48. */
export function cardLayout(room: Room): CardLayout {
  const {width, screenHeight, digitsEm, tankCount, compact} = room;
  const fit = (cardWidth: number, most: number): number =>
    Math.min(most, Math.floor((cardWidth - 2 * CARD_PADDING) / digitsEm));
  const fontSize = fit((width - CARD_GAP) / tankCount, compact ? 56 : 88);
  if (tankCount === 1 || fontSize >= LEAST_FONT_SIZE) {
    return {shape: tankCount === 1 ? 'whole' : 'half', fontSize};
  }
  const rowSize =
    screenHeight < TALL_HEIGHT ? 0 : fit(width - ROW_WORDS_WIDTH, 60);
  return {shape: 'row', fontSize: Math.max(rowSize, LEAST_FONT_SIZE)};
}

export const digitsHeight = (fontSize: number): number =>
  Math.round(fontSize * 1.08);

/** The ring over a weight; none where the spare height holds only a bar. */
export const ringSizeIn = (height: number): number | undefined =>
  height >= LEAST_RING_ROOM ? Math.min(height, MAX_RING_SIZE) : undefined;

/** The size of a weight inside a ring of this diameter; none where it would be too small. */
export function dialFontSize(
  diameter: number,
  digitsEm: number,
): number | undefined {
  const fontSize = Math.floor((diameter - 2 * DIAL_INSET) / digitsEm);
  return fontSize >= LEAST_FONT_SIZE ? fontSize : undefined;
}
