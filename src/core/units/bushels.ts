import {fromUnit, LB} from './convert';

/** The trade's standard bushels in the United States. */
export const STANDARD_BUSHELS = Object.entries({
  Corn: 56,
  Soybeans: 60,
  Wheat: 60,
  Barley: 48,
  Oats: 32,
  Canola: 50,
}).map(([crop, lb]) => ({crop, kg: fromUnit(lb, LB)}));
