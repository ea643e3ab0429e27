import type {EpochMs} from '../records/types';
import {
  dateReadings,
  formatDate,
  formatNumber,
  formatTyped,
  fromUnit,
  numberReadings,
  splitAmount,
  typedUnit,
  type Unit,
} from '../units';

/** One meaning of an ambiguous entry, and the text that says only that. */
export interface Meaning {
  label: string;
  text: string;
}

export type Refusal = {ok: false; message: string; meanings?: Meaning[]};
export type Checked<Value> = {ok: true; value: Value} | Refusal;

/** How one form field is shown and read. */
export interface Input<Value> {
  /** What the field starts with, and saves if its text is left alone. */
  stored: Value | null;
  unit?: Unit;
  show(value: Value): string;
  read(text: string): Checked<Value>;
}

interface TextRule {
  minLength: number;
  maxLength: number;
}

interface NumberRule {
  min: number;
  max: number;
  nullable?: boolean;
}

type NumberOf<Rule> = 'nullable' extends keyof Rule ? number | null : number;

export const accept = <Value>(value: Value): Checked<Value> => ({
  ok: true,
  value,
});

export const refuse = (message: string, meanings?: Meaning[]): Refusal => ({
  ok: false,
  message,
  meanings,
});

export function textInput(
  rule: TextRule,
  stored: string | null = null,
): Input<string> {
  return {
    stored,
    show: value => value,
    read: text => {
      // A pasted NUL is invisible, and no database stores it.
      const value = text.split('\0').join('').trim();
      if (value.length < rule.minLength) {
        return refuse('Fill this in.');
      }
      return value.length > rule.maxLength
        ? refuse(`Use at most ${formatNumber(rule.maxLength)} characters.`)
        : accept(value);
    },
  };
}

/** One of a few words, numbers or ids, which is picked and so cannot be wrong. */
export const choiceInput = <Value>(stored: Value): Input<Value> => ({
  stored,
  show: value => JSON.stringify(value),
  read: text => accept(text ? JSON.parse(text) : stored),
});

/** Digits that read one way only: "1250", and "1.1250" for 1.125. */
function plainDigits(amount: number): string {
  const digits = String(amount);
  return numberReadings(digits).length > 1 ? `${digits}0` : digits;
}

function readNumber(
  text: string,
  rule: NumberRule,
  unit: Unit,
): Checked<number | null> {
  if (text.trim() === '') {
    return rule.nullable ? accept(null) : refuse('Enter a number.');
  }
  const {digits, suffix} = splitAmount(text);
  const amounts = numberReadings(digits);
  if (amounts.length === 0) {
    return refuse('Enter a number, such as 1250 or 12.5.');
  }
  const typed = typedUnit(suffix, unit);
  if (!typed) {
    return refuse(`Enter this in ${unit.symbol}, not "${suffix}".`);
  }
  // Seeds come in thousands, so "34,000" can mean only one thing.
  if (amounts.length > 1 && unit.measures !== 'seeds') {
    return refuse(
      `${digits} can be read two ways. Which do you mean?`,
      amounts.map(amount => ({
        label: `${amount} ${typed.symbol}`,
        text: `${plainDigits(amount)} ${suffix}`.trim(),
      })),
    );
  }
  const value = fromUnit(amounts[0], typed);
  if (value < rule.min) {
    return value <= 0 && rule.min > 0
      ? refuse('Enter more than 0.')
      : refuse(`Enter at least ${formatTyped(rule.min, unit).text}.`);
  }
  return value > rule.max
    ? refuse(`Enter at most ${formatTyped(rule.max, unit).text}.`)
    : accept(value);
}

/** Typed in `unit`; the rule, the stored value and the result are in base units. */
export function numberInput<Rule extends NumberRule>(
  rule: Rule,
  unit: Unit,
  stored: number | null = null,
): Input<NumberOf<Rule>> {
  return {
    stored,
    unit,
    show: value =>
      value === null ? '' : formatTyped(value, unit).number.replace(/,/g, ''),
    read: text => readNumber(text, rule, unit) as Checked<NumberOf<Rule>>,
  };
}

export function dateInput(
  now: EpochMs,
  stored: EpochMs | null = null,
): Input<EpochMs> {
  return {
    stored,
    show: formatDate,
    read: text => {
      const days = dateReadings(text, now);
      if (days.length === 0) {
        return refuse(`Enter a date, such as ${formatDate(now)}.`);
      }
      return days.length === 1
        ? accept(days[0])
        : refuse(
            'That date can be read two ways. Which do you mean?',
            days.map(formatDate).map(day => ({label: day, text: day})),
          );
    },
  };
}

/** Adds a check of the form's own. `objection` gives its message, or null when the value will do. */
export function withCheck<Value>(
  input: Input<Value>,
  objection: (value: Value) => string | null,
): Input<Value> {
  return {
    ...input,
    read: text => {
      const checked = input.read(text);
      const message = checked.ok && objection(checked.value);
      return message ? refuse(message) : checked;
    },
  };
}
