import {numberInput, type Input} from '../../core/forms';
import {formatIn, type Unit} from '../../core/units';

/** A measured weight is shown as the session's page shows it, and keeps its other digits unless retyped. */
export const weightInput = (
  rule: {min: number; max: number},
  unit: Unit,
  measuredKg: number | null,
): Input<number> => ({
  ...numberInput(rule, unit, measuredKg),
  show: kg => formatIn(kg, unit).number.replace(/,/g, ''),
});
