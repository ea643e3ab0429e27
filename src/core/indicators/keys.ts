export const INDICATOR_UNITS = ['lb', 'kg', 'g', 't'] as const;
export const FORMER_SETTINGS = 3;

export type IndicatorUnit = (typeof INDICATOR_UNITS)[number];

/** The weight is what the display shows, in `unit`, plus `offsetKg`. */
export interface Setting {
  unit: IndicatorUnit;
  net: boolean;
  offsetKg: number;
}

/** What the keys have done to one scale's display. */
export interface Keys extends Setting {
  /** The last few settings, newest first. The net/gross key goes back to one of them. */
  former: Omit<Setting, 'unit'>[];
}
