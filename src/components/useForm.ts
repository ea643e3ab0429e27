import {useState} from 'react';
import {entryOf, type Entry, type Input, type Typed} from '../core/forms';
import type {FieldProps} from './TextField';

/** An input may depend on the values of those before it. One that is false is left out of the form. */
type Given<Value, Values> =
  Input<Value> | ((earlier: Partial<Values>) => Input<Value> | false);

export interface Form<Values> {
  /** Spread into a TextField. */
  field(
    name: keyof Values,
  ): Pick<FieldProps, 'value' | 'onChangeText' | 'unit' | 'error' | 'meanings'>;
  /** Spread into a Choice. */
  choice<Name extends keyof Values>(
    name: Name,
  ): {value: Values[Name] | undefined; onChange(value: Values[Name]): void};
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
 * Holds what is typed or chosen in a form. Build the inputs afresh at each render:
 * `useForm({areaHa: numberInput(TABLES.fields.areaHa, areaUnitOf(settings), field?.areaHa)})`.
 */
export function useForm<Values extends object>(inputs: {
  [Key in keyof Values]: Given<Values[Key], NoInfer<Values>>;
}): Form<Values> {
  type Name = keyof Values;
  type Value = Values[Name];
  const [typed, setTyped] = useState<{[Key in Name]?: Typed<Value>}>({});
  const [checking, setChecking] = useState(false);

  const entries = {} as Record<Name, Entry<Value> & {input: Input<Value>}>;
  const values: Partial<Values> = {};
  let [complete, dirty] = [true, false];
  for (const name of Object.keys(inputs) as Name[]) {
    const given: Given<Value, Values> = inputs[name];
    const input = typeof given === 'function' ? given(values) : given;
    if (input) {
      const entry = entryOf(input, typed[name]);
      entries[name] = {...entry, input};
      dirty ||= entry.changed;
      complete &&= entry.checked.ok;
      if (entry.checked.ok) {
        values[name] = entry.checked.value;
      }
    }
  }
  const type = (name: Name, text: string): void =>
    setTyped(all => ({...all, [name]: {text, input: entries[name].input}}));
  const check = (): Values | null => {
    setChecking(!complete);
    return complete ? (values as Values) : null;
  };

  return {
    values,
    dirty,
    check,
    field: name => {
      const {text, checked, input} = entries[name];
      // Half-typed text is not scolded, but a question about its meaning is asked at once.
      const refusal =
        !checked.ok && (checking || checked.meanings) ? checked : null;
      return {
        value: text,
        unit: input.unit?.symbol,
        error: refusal?.message,
        meanings: refusal?.meanings,
        onChangeText: next => type(name, next),
      };
    },
    choice: name => ({
      value: values[name],
      onChange: value => type(name, entries[name].input.show(value)),
    }),
    submit: save => async () =>
      check() !== null && (await save(values as Values)) !== false,
    reset: () => {
      setTyped({});
      setChecking(false);
    },
  };
}
