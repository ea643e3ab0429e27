import type {Note} from '../records/types';

/** `amount` is the note's own, and `read` the figure without it. */
const NOTE_WORDS: Record<string, (amount: string, read: string) => string> = {
  visitor: (_, read) => `read ${read} with somebody on the frame`,
  slope: (_, read) => `read ${read} on a slope`,
  later: (_, read) =>
    `saved as ${read}, before the ground that followed was weighed`,
  reweighed: (_, read) => `confirmed as ${read}, and weighed better since`,
  drift: amount => `allows for ${amount} of drift while parked`,
  zero: amount => `allows for a zero or a calibration that moved ${amount}`,
  declined: amount => `allows for ${amount} that was no product`,
  typedFill: amount => `less ${amount} that was typed as a fill`,
  afterFinish: (_, read) =>
    `saved as ${read}, before the work that followed Finish`,
  silence: amount =>
    `includes ${amount} that went out while the scale was silent`,
  byArea: () => 'worked out from the area, not weighed',
  bag: () => 'a small rise that stayed',
  assumed: () => 'weighed, but never confirmed',
  early: amount => `${amount} of this went out before the field was opened`,
  notApplying: amount => `${amount} of this went out while not applying`,
  gone: amount => `a fill of ${amount} came off again, and is not counted`,
  unseen: amount =>
    `a typed fill of ${amount} is not counted, as the scale saw no more go in`,
};

/** What hindsight did to one figure, in a few plain words. Undefined if it did nothing. */
export function noteWords(
  notes: Note[] | null | undefined,
  on: string,
  figureKg: number,
  show: (kg: number) => string,
): string | undefined {
  const words = (notes ?? [])
    .filter(note => note.on === on && note.cause in NOTE_WORDS)
    .map(({cause, kg}) =>
      NOTE_WORDS[cause](show(Math.abs(kg)), show(figureKg - kg)),
    )
    .join('; ');
  return words ? words[0].toUpperCase() + words.slice(1) : undefined;
}
