import {sumOf} from '../collections';
import type {LoadPart, SaidOf, Verdict} from '../log/entries';
import type {Offer} from '../log/offers';
import {followers} from './boundaries';
import type {LiveSession} from './LiveSession';
import type {SessionRecords} from './records';
import {bagId} from './recordsOf';
import type {Weigher} from './Weigher';

export type {LoadPart, Verdict};

/** Well past any tank, and short of a slip of several digits. */
const MAX_TANK_KG = 100_000;
export const TYPED_WEIGHT = {min: 0, max: MAX_TANK_KG};
export const TYPED_LOAD = {min: 0.01, max: MAX_TANK_KG};

/** With no `offerId`, the amount was typed. */
export type LoadEntry = {tankIndex: number; offerId: number | null} & Pick<
  SaidOf<'load'>,
  'parts' | 'inStartWeight' | 'alreadyOut'
>;

/** As the screen has it. */
const findOffer = (
  weigher: Weigher,
  tankIndex: number,
  id: number,
): Offer | undefined =>
  weigher.books().tanks[tankIndex].offers.find(offer => offer.id === id);

/** An amount this close to the offer was confirmed from a screen that was a moment behind, and not typed. */
const AS_OFFERED = 0.002;

export function recordLoad(
  {weigher, standing}: LiveSession,
  {tankIndex: tank, offerId, parts, inStartWeight, alreadyOut}: LoadEntry,
): void {
  const offer = offerId === null ? null : findOffer(weigher, tank, offerId);
  const recorded = standing.taps
    .all('load')
    .some(load => load.parts[0].id === parts[0].id);
  if (offer === undefined || recorded) {
    return;
  }
  const kg = sumOf(parts, part => part.addedKg);
  const answers = offer && {
    span: offer.span,
    weighedKg: Math.abs(kg / offer.kg - 1) < AS_OFFERED ? kg : offer.kg,
  };
  const load = {tank, parts, inStartWeight, alreadyOut};
  weigher.say({kind: 'load', ...load, ...answers});
}

/** Returns the offer that it settled, if it was still waiting. */
export function declineOffer(
  weigher: Weigher,
  tank: number,
  offerId: number,
  verdict: Verdict,
): Offer | undefined {
  const offer = findOffer(weigher, tank, offerId);
  if (offer) {
    weigher.say({kind: 'verdict', tank, span: offer.span, verdict});
  }
  return offer;
}

/** Takes back a fill or an unload that was recorded by mistake, or a small rise that the summary took for a fill. */
export function removeLoad(
  {weigher, books, base}: LiveSession,
  loadId: string,
): void {
  for (const {tankIndex: tank, span} of books.tanks.flatMap(({bags}) => bags)) {
    if (bagId(base.session.id, tank, weigher.log.dateOf(span[1])) === loadId) {
      return weigher.say({kind: 'verdict', tank, span, verdict: 'notAFill'});
    }
  }
  weigher.say({kind: 'takeBack', loadId});
}

/** A typed weight is the start weight until there is one, the end weight in the summary, else the present one. */
export function typeWeight(
  {weigher, standing}: LiveSession,
  tank: number,
  netKg: number,
): void {
  const {scaleLive} = weigher;
  if (!scaleLive || !standing.finishing) {
    weigher.say({kind: 'weight', tank, netKg, typed: true});
  }
  if (standing.finishing) {
    const overScale = scaleLive && {netKg};
    weigher.say({kind: 'end', tank, source: 'typed', ...overScale});
  }
}

export function typeStartWeight(
  live: LiveSession,
  tank: number,
  netKg: number,
): void {
  if (live.books.tanks[tank].startKg === null) {
    typeWeight(live, tank, netKg);
  } else {
    live.weigher.say({kind: 'startWeight', tank, netKg});
  }
}

/** The end of the field before was corrected, on any phone. Before work has begun, the scale still shows the difference, and it is offered. */
export function followCorrection(
  live: LiveSession,
  was: SessionRecords,
  now: SessionRecords,
): void {
  if (!now.session.measured || live.standing.state === 'loading') {
    return;
  }
  const {records} = live;
  const [moved] = followers(was, now, [records], 'after');
  moved?.tanks.forEach((tank, index) => {
    if (tank !== records.tanks[index]) {
      typeStartWeight(live, index, tank.startKg!);
    }
  });
}

export function acceptEstimate(
  {weigher, books, standing}: LiveSession,
  tank: number,
): void {
  const {finishing, course} = standing;
  if (finishing && !course.ends[tank] && books.tanks[tank].ending) {
    weigher.say({kind: 'end', tank, source: 'accepted'});
  }
}
