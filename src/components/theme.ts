import {createContext, useContext} from 'react';

/** Each colour in the light theme, then in the dark. */
const COLORS = {
  pageFrom: ['#FFFFFF', '#1C1C1E'],
  pageTo: ['#B1F0F7', '#08191F'],
  text: ['#111111', '#FFFFFF'],
  secondaryText: ['#555555', '#BBBBBB'],
  /** Live weights and other figures read from the seat. */
  figure: ['#133E87', '#FFFFFF'],
  primary: ['#133E87', '#B1F0F7'],
  onPrimary: ['#FFFFFF', '#1C1C1E'],
  stop: ['#C62E2E', '#C62E2E'],
  onStop: ['#FFFFFF', '#FFFFFF'],
  /** Tiles, inputs and dialogs. */
  surface: ['#FFFFFF', '#2C2C2E'],
  listCard: ['#EAF8FF', '#22343B'],
  trough: ['#B8E0E7', '#3A3A3A'],
  ringTrack: ['#E3E3E3', '#4A4A4A'],
  divider: ['#C3D3D9', '#4A555A'],
  outline: ['#66808A', '#8A9499'],
  tabBar: ['#A1C6D0', '#3A3A3A'],
  tabDisc: ['#FFFFFF', '#FFFFFF'],
  onTabDisc: ['#133E87', '#133E87'],
  greenBand: ['#DFF5E1', '#12301A'],
  onGreenBand: ['#14532D', '#81D884'],
  amberBand: ['#FFE9B8', '#3A2A00'],
  onAmberBand: ['#663C00', '#FFC24D'],
  error: ['#8C1D18', '#FFB4AB'],
  errorContainer: ['#FDE4E1', '#4A1512'],
  backdrop: ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0.7)'],
};

export type ColorName = keyof typeof COLORS;
export type Colors = Record<ColorName, string>;

export const [LIGHT, DARK] = [0, 1].map(
  theme =>
    Object.fromEntries(
      Object.entries(COLORS).map(([name, pair]) => [name, pair[theme]]),
    ) as Colors,
);

/** What text and icons are drawn in on each strong ground. */
export const INKS: Partial<Record<ColorName, ColorName>> = {
  primary: 'onPrimary',
  stop: 'onStop',
  tabDisc: 'onTabDisc',
  greenBand: 'onGreenBand',
  amberBand: 'onAmberBand',
  errorContainer: 'error',
};

interface Look {
  colors: Colors;
  /** Set on a strong ground. */
  ink?: ColorName;
  /** How far text may follow the phone's text size. */
  maxTextScale?: number;
}

/** ThemeProvider gives the colours, and each Box passes on the rest to what is inside it. */
export const LookContext = createContext<Look>({colors: LIGHT});

export const useLook = (): Look => useContext(LookContext);
export const useColors = (): Colors => useLook().colors;

export const GAP = 12;
export const PAGE_MARGIN = 16;
export const MAX_PAGE_WIDTH = 640;
export const RADIUS = 10;
export const TARGET = 48;
/** For a gloved thumb in a moving cab. */
export const CAB_TARGET = 56;
export const SHADOW = '0 2px 4px rgba(0, 0, 0, 0.18)';
/** Instruments and fixed controls follow the phone's text size only as far as leaves them all in sight. */
export const CAB_TEXT_SCALE = 1.15;
