import {AC_PER_HA, LB_PER_KG} from '../../../src/core/units';

const whole = (amount: number): string =>
  Math.round(amount).toLocaleString('en-US');

/** The panel gives both units, so that it can be held against the phone whichever that shows. */
export const weightText = (kg: number): string =>
  `${whole(kg * LB_PER_KG)} lb (${whole(kg)} kg)`;

export const areaText = (ha: number): string =>
  `${(ha * AC_PER_HA).toFixed(1)} ac (${ha.toFixed(1)} ha)`;

export const rateText = (kgPerHa: number): string =>
  `${((kgPerHa * LB_PER_KG) / AC_PER_HA).toFixed(1)} lb/ac (${kgPerHa.toFixed(1)} kg/ha)`;
