export const INDICATOR_UNITS = ['lb', 'kg', 'g', 't'] as const;
export const FORMER_SETTINGS = 6;
const STEPS = [100, 50, 25, 20, 10, 5, 2, 1, 0.5, 0.2];

export type IndicatorUnit = (typeof INDICATOR_UNITS)[number];

/** The largest of a display's steps that all these amounts lie on. */
export const stepOf = (amounts: number[]): number =>
  STEPS.find(step =>
    amounts.every(
      amount => Math.abs(amount / step - Math.round(amount / step)) < 1e-6,
    ),
  ) ?? 0.1;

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

/** Before any key. `unit` is for a format that sends none. */
export const unpressed = (
  shown: {unit: IndicatorUnit | null; net: boolean | null},
  unit: IndicatorUnit = 'lb',
): Keys => ({
  unit: shown.unit ?? unit,
  net: !!shown.net,
  offsetKg: 0,
  former: [],
});
