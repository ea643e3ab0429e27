import {accept, type Checked, type Input} from './inputs';

/** What the user typed, with the input as it was then. */
export interface Typed<Value> {
  text: string;
  input: Input<Value>;
}

export interface Entry<Value> {
  text: string;
  checked: Checked<Value>;
  changed: boolean;
}

/** A field's present text and value. */
export function entryOf<Value>(
  input: Input<Value>,
  typed: Typed<Value> | undefined,
): Entry<Value> {
  const storedText = input.stored === null ? '' : input.show(input.stored);
  if (typed && typed.input.unit?.symbol !== input.unit?.symbol) {
    // The unit changed under typed digits. The amount is kept, not the digits.
    const before = typed.input.read(typed.text);
    if (before.ok) {
      return {text: input.show(before.value), checked: before, changed: true};
    }
  }
  const text = typed?.text ?? storedText;
  if (text === storedText && input.stored !== null) {
    // The text is rounded, so reading it back would move the stored value.
    return {text, checked: accept(input.stored), changed: false};
  }
  return {text, checked: input.read(text), changed: text !== storedText};
}
