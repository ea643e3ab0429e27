/* eslint-disable no-bitwise, no-control-regex -- a wire format */
import type {Format} from './formats';

/** Enough bytes to tell text from noise. */
export const SAMPLE_BYTES = 160;

const TEXT = /[\w .,:;+=/?>$#*()\r\n\x02\x03-]/g;
const LEAST_TEXT_SHARE = 0.92;
const QUOTED = {characters: 40, bytes: 8};

/** What was heard of a stream that gave no weight, and the likely cause. `format` is null if none fitted. */
export function diagnose(sample: number[], format: Format | null): string {
  if (sample.every(byte => /[\r\n]/.test(String.fromCharCode(byte & 127)))) {
    return 'Nothing was heard. Check that the indicator is on and set to send continuously, and try a null-modem cable.';
  }
  const text = String.fromCharCode(...sample.map(byte => byte & 127));
  const textShare = (text.match(TEXT)?.length ?? 0) / text.length;
  if (!format && (textShare < LEAST_TEXT_SHARE || !/[\d ]/.test(text))) {
    const hex = sample
      .slice(0, QUOTED.bytes)
      .map(byte => byte.toString(16).padStart(2, '0'));
    return `Only noise was heard (${hex.join(' ')}). The adapter and the indicator are probably set to different baud rates.`;
  }
  const quote = text
    .replace(/[^!-~]+/g, ' ')
    .slice(-QUOTED.characters)
    .trim();
  return format
    ? `Heard “${quote}”, which is ${format.name} with no weight in it. The indicator is in a menu, or shows an error or an overload.`
    : `Heard “${quote}”, which is no format that the app knows. Set the indicator to another continuous output mode.`;
}
