import {useState} from 'react';
import {entryOf, type Entry, type Input, type Typed} from '../core/forms';
import type {FieldProps} from './TextField';

type Inputs<Values> = {[Name in keyof Values]: Input<Values[Name]>};

export interface Form<Values> {
  /** Spread into a TextField or NumberField. */
  field(
    name: keyof Values,
  ): Pick<FieldProps, 'value' | 'onChangeText' | 'unit' | 'error' | 'meanings'>;
  /** The fields that read properly as they stand. */
  values: Partial<Values>;
  dirty: boolean;
  /** Every value, or null after putting an error beside each bad field. */
  check(): Values | null;
  /** An action that saves if every field is good, and otherwise resolves to false. */
  submit(save: (values: Values) => unknown): () => Promise<boolean>;
  /** Forgets what was typed, so that the fields show their stored values. */
  reset(): void;
}

/**
 * Holds what is typed into a form. Build the inputs afresh at each render:
 * `useForm({areaHa: numberInput(TABLES.fields.areaHa, areaUnitOf(settings), field?.areaHa)})`.
 */
export function useForm<Values extends object>(
  inputs: Inputs<Values>,
): Form<Values> {
  type Name = keyof Values;
  const [typed, setTyped] = useState<
    Partial<Record<Name, Typed<Values[Name]>>>
  >({});
  const [checking, setChecking] = useState(false);

  const names = Object.keys(inputs) as Name[];
  const entry = (name: Name): Entry<Values[Name]> =>
    entryOf(inputs[name], typed[name]);
  const values: Partial<Values> = {};
  for (const name of names) {
    const {checked} = entry(name);
    if (checked.ok) {
      values[name] = checked.value;
    }
  }

  const check = (): Values | null => {
    const complete = names.every(name => name in values);
    setChecking(!complete);
    return complete ? (values as Values) : null;
  };

  return {
    values,
    check,
    dirty: names.some(name => entry(name).changed),
    field: name => {
      const {text, checked} = entry(name);
      // Half-typed text is not scolded, but a question about its meaning is asked at once.
      const refusal =
        !checked.ok && (checking || checked.meanings) ? checked : null;
      return {
        value: text,
        unit: inputs[name].unit?.symbol,
        error: refusal?.message,
        meanings: refusal?.meanings,
        onChangeText: next =>
          setTyped(all => ({
            ...all,
            [name]: {text: next, input: inputs[name]},
          })),
      };
    },
    submit: save => async () => {
      const complete = check();
      return complete !== null && (await save(complete)) !== false;
    },
    reset: () => {
      setTyped({});
      setChecking(false);
    },
  };
}
