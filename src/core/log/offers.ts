import {sumOf} from '../collections';
import type {LogMs, Span, Verdict} from './entries';
import {MIN_BAG_KG, type Explained} from './labels';
import {looksLikePerson} from './visitors';

/** A change of weight that waits for the operator's word. */
export interface Offer {
  /** It stays the same while the offer grows. */
  id: number;
  tankIndex: number;
  span: Span;
  kg: number;
  /**
   * 'yard' is a rise, and 'fall' a fall, since the machine's last field. 'jump' came with a restart of the
   * scale. 'step' is somebody getting off who was on the frame before the scale was heard.
   */
  kind: 'rise' | 'yard' | 'fall' | 'jump' | 'step';
  likely: 'fill' | 'unload' | Verdict;
  /** The scale was out of touch meanwhile, so the amount wants checking and its zero may have moved. */
  unseen: boolean;
}

export const kgOf = (change: Explained, label: string): number =>
  sumOf(change.shares, share => (share.label === label ? share.kg : 0));

export const spanOf = (changes: Explained[]): Span => [
  changes[0].fromAt,
  changes[changes.length - 1].toAt,
];

/** What is unknown among these changes: each suspect by itself, and each stop's rises as one. */
export function offersIn(
  changes: Explained[],
  tankIndex: number,
  startAt: LogMs,
): Offer[] {
  const groups = new Map<number, Explained[]>();
  for (const change of changes) {
    if (kgOf(change, 'unknown')) {
      const key = change.suspect ? -change.toAt : change.stopAt;
      groups.set(key, [...(groups.get(key) ?? []), change]);
    }
  }
  return [...groups.values()].flatMap((group): Offer[] => {
    const [first] = group;
    const {suspect, fromAt, grainKg} = first;
    const kg = sumOf(group, change => kgOf(change, 'unknown'));
    const unseen = group.some(change => change.place === 'silence');
    const offer = {id: fromAt, tankIndex, span: spanOf(group), kg, unseen};
    if (suspect) {
      return [
        {
          ...offer,
          kind: suspect === 'notAFill' ? 'step' : 'jump',
          likely: suspect,
        },
      ];
    }
    const steps = group.filter(
      change => kgOf(change, 'unknown') > MIN_BAG_KG + grainKg,
    );
    const person =
      steps.length === 1 && looksLikePerson({...steps[0], leftKg: kg});
    const yard = group.every(change => change.fromAt < startAt);
    return kg > MIN_BAG_KG + 1.2 * grainKg
      ? [
          {
            ...offer,
            kind: yard ? 'yard' : 'rise',
            likely: person ? 'notAFill' : 'fill',
          },
        ]
      : [];
  });
}
