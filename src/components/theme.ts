import {createContext, useContext} from 'react';

export const LIGHT = {
  pageFrom: '#FFFFFF',
  pageTo: '#B1F0F7',
  text: '#111111',
  secondaryText: '#555555',
  /** Live weights and other figures read from the seat. */
  figure: '#133E87',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  stop: '#C62E2E',
  onStop: '#FFFFFF',
  /** Tiles, inputs and dialogs. */
  surface: '#FFFFFF',
  listCard: '#EAF8FF',
  trough: '#B8E0E7',
  ringTrack: '#E3E3E3',
  divider: '#C3D3D9',
  outline: '#66808A',
  tabBar: '#A1C6D0',
  tabDisc: '#FFFFFF',
  onTabDisc: '#133E87',
  greenBand: '#DFF5E1',
  onGreenBand: '#14532D',
  amberBand: '#FFE9B8',
  onAmberBand: '#663C00',
  error: '#8C1D18',
  errorContainer: '#FDE4E1',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export const DARK: typeof LIGHT = {
  pageFrom: '#1C1C1E',
  pageTo: '#08191F',
  text: '#FFFFFF',
  secondaryText: '#BBBBBB',
  figure: '#FFFFFF',
  primary: '#B1F0F7',
  onPrimary: '#1C1C1E',
  stop: '#C62E2E',
  onStop: '#FFFFFF',
  surface: '#2C2C2E',
  listCard: '#22343B',
  trough: '#3A3A3A',
  ringTrack: '#4A4A4A',
  divider: '#4A555A',
  outline: '#8A9499',
  tabBar: '#3A3A3A',
  tabDisc: '#FFFFFF',
  onTabDisc: '#133E87',
  greenBand: '#12301A',
  onGreenBand: '#81D884',
  amberBand: '#3A2A00',
  onAmberBand: '#FFC24D',
  error: '#FFB4AB',
  errorContainer: '#4A1512',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export type ColorName = keyof typeof LIGHT;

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
  colors: typeof LIGHT;
  /** Set on a strong ground. */
  ink?: ColorName;
  /** How far text may follow the phone's text size. */
  maxTextScale?: number;
}

/** ThemeProvider gives the colours, and each Box passes on the rest to what is inside it. */
export const LookContext = createContext<Look>({colors: LIGHT});

export const useLook = (): Look => useContext(LookContext);
export const useColors = (): Look['colors'] => useLook().colors;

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
