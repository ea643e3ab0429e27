import {sumOf} from '../collections';
import {lastOf} from '../log/arithmetic';
import type {EndSource, PauseCause} from '../log/entries';
import {MIN_FILL_KG} from '../log/labels';
import type {Offer} from '../log/offers';
import {sameGround} from '../log/places';
import type {Books} from '../log/reckon';
import type {EpochMs, OpenState} from '../records/types';
import type {ProductAdvice} from './advice';
import type {LiveSession} from './LiveSession';
import type {MoveView} from './MoveWatcher';
import type {SessionRecords} from './records';
import {hectares} from './recordsOf';
import {withAddedKg} from './totals';
import type {Weigher} from './Weigher';

/** A rise that has not grown for this long has ended, whether or not the weight is still. */
const ENDED_MS = 6000;

export interface OfferView extends Offer {
  /** When the weight began to change. */
  at: EpochMs;
  /** False while the weight is still going up. */
  settled: boolean;
}

export interface TankView {
  assignment: SessionRecords['tanks'][number];
  /** Set while the tank's weight comes from the operator rather than the scale. */
  typedKg: number | null;
  addedKg: number;
  /** Typed fills that a working scale has not seen go in. */
  unseenKg: number;
  /** Gone since applying last ended; in the summary, since the end weight was taken. */
  fallenKg: number;
  /** Recorded unloads that the scale has yet to see. The end weight allows for them. */
  toUnloadKg: number;
  previousProductId: string | null;
  end: {kg: number; source: EndSource | 'estimate'; ageS: number} | null;
}

interface Advice {
  products: ProductAdvice[];
  /** Earlier sessions of the same job included. `doneHa` is null where no area is measured. */
  field: {doneHa: number | null; areaHa: number};
}

export type SaveBlock = 'offer' | 'endWeight' | 'move';

/** All that the screens show of an open session. */
export interface SessionView extends Advice {
  session: SessionRecords['session'] & {state: OpenState};
  widthM: number | null;
  /** Finish field has been tapped, and the summary is open. */
  finishing: boolean;
  pausedBy: PauseCause | null;
  applyingS: number;
  scaleLive: boolean;
  tanks: TankView[];
  /** Empty while applying, when a rise is remembered but not shown. */
  offers: OfferView[];
  loads: SessionRecords['loads'];
  move: MoveView | null;
  /** The field of the machine's last session, if that was saved. */
  lastFieldId: string | null;
  saveBlock: SaveBlock | null;
}

/** What the screens show of a machine with no field open. */
export interface IdleView {
  /** Gone from each tank since the last field, while the phone was listening. */
  fallenKg: number[];
  /** Zeros that seem to have moved. */
  offers: OfferView[];
}

/** Where product that left between two fields most likely went. */
function likelyFate(
  {span, unseen, tankIndex}: Offer,
  books: Books,
  {previous}: Weigher,
): Offer['likely'] {
  const {ground, pasts} = books;
  if (ground.workedM(...span) > 0 && !unseen) {
    return books.previous && sameGround(ground, [-Infinity, span[0]], span)
      ? 'lastField'
      : 'applied';
  }
  if (unseen && previous?.session.flags.includes('estimatedEnd')) {
    return 'lastField';
  }
  const emptied = pasts[tankIndex].weights.some(
    ({at, netKg}) => at >= span[1] && netKg < MIN_FILL_KG,
  );
  return emptied || (!unseen && !ground.legsIn(...span).length)
    ? 'unload'
    : 'applied';
}

export function offersOf(
  weigher: Weigher,
  books = weigher.books(),
): OfferView[] {
  const {reading, standing} = weigher.segment;
  const flowing = ({tankIndex, span}: Offer): boolean =>
    weigher.scaleLive &&
    standing &&
    !reading?.tanks[tankIndex]?.level &&
    weigher.now - span[1] <= ENDED_MS;
  return books.tanks
    .flatMap(tank => tank.offers)
    .map(offer => ({
      ...offer,
      ...(offer.kind === 'fall' && {likely: likelyFate(offer, books, weigher)}),
      at: weigher.log.dateOf(offer.span[0]),
      settled: !flowing(offer),
    }));
}

export function idleView(weigher: Weigher): IdleView {
  const offers = offersOf(weigher);
  const falls = offers.filter(
    ({kind, likely, unseen}) =>
      kind === 'fall' && !unseen && likely !== 'unload',
  );
  return {
    fallenKg: weigher
      .books()
      .tanks.map((_, tank) =>
        Math.round(-(falls.find(fall => fall.tankIndex === tank)?.kg ?? 0)),
      ),
    offers: offers.filter(
      ({kind, likely}) => kind === 'jump' && likely === 'zeroMoved',
    ),
  };
}

export function adviceOf(live: LiveSession): Advice {
  const {books, records, meters, weigher, applying, plan} = live;
  const {flags, measuredAreaHa, delivery} = records.session;
  const {ground, pasts} = books;
  // The books are made up only now and then. Work since then has gone at the rate of the work before it.
  const {workedM} = weigher.log.timeline.work;
  const laterM = workedM.slice(ground.workedBeforeM.length - 1);
  const aheadM = applying ? sumOf(laterM, metres => metres) : 0;
  const tanks = books.tanks.map(({ending, usedKg}, tank) => {
    const last = lastOf(pasts[tank].changes);
    const lastM =
      last?.place === 'way' ? ground.workedM(last.fromAt, last.toAt) : 0;
    const aheadKg =
      lastM > aheadM ? Math.max(0, (-last!.kg * aheadM) / lastM) : 0;
    const heldKg = ending && ending.kg + ending.toUnloadKg - aheadKg;
    return {heldKg, usedKg: usedKg + aheadKg};
  });
  const measuredHa = flags.includes('partialArea') ? null : measuredAreaHa;
  const coveredHa = measuredHa && measuredHa + hectares(aheadM, plan.widthM);
  const earlierHa = plan.fieldHa - plan.tanks[0].toCoverHa;
  return {
    products: meters.map(each =>
      each.advise(plan, {tanks, coveredHa, delivery}),
    ),
    field: {doneHa: coveredHa && earlierHa + coveredHa, areaHa: plan.fieldHa},
  };
}

function tankView(
  {books, records, standing, weigher}: LiveSession,
  index: number,
): TankView {
  const {ending, unseenKg, fallenKg} = books.tanks[index];
  const {finishing, course} = standing;
  const {scaleLive, now, previous} = weigher;
  const source =
    course.ends[index]?.source ?? (course.overtaken ? 'settled' : 'estimate');
  const aged = ending && source === 'estimate' && !scaleLive;
  const ageS = aged ? Math.max(0, now - ending.weight.at) / 1000 : 0;
  const toUnloadKg = Math.round(ending?.toUnloadKg ?? 0);
  return {
    assignment: records.tanks[index],
    typedKg: ending?.weight.given && !scaleLive ? ending.kg + toUnloadKg : null,
    addedKg: withAddedKg(records.tanks, records.loads)[index].addedKg,
    unseenKg: unseenKg > MIN_FILL_KG ? unseenKg : 0,
    fallenKg: finishing && source === 'estimate' ? 0 : fallenKg,
    toUnloadKg: toUnloadKg > MIN_FILL_KG ? toUnloadKg : 0,
    previousProductId: previous?.tanks[index]?.productId ?? null,
    end:
      finishing && ending
        ? {kg: ending.kg, source, ageS: Math.floor(ageS)}
        : null,
  };
}

/** Why the session cannot be saved yet, if it cannot. */
export function saveBlock(live: LiveSession): SaveBlock | null {
  const {tanks, course} = live.books;
  if (tanks.some(tank => tank.offers.length)) {
    return 'offer';
  }
  const ended = tanks.every(
    ({ending}, tank) => ending && (course.ends[tank] || course.overtaken),
  );
  return ended ? live.moves.find(live) && 'move' : 'endWeight';
}

export function sessionView(live: LiveSession): SessionView {
  const {weigher, records, standing} = live;
  const {state, finishing, pausedBy, spells} = standing;
  const {startAt, start} = standing.course;
  const {now, log, previous, scaleLive} = weigher;
  const applyingMs = sumOf(
    spells,
    spell => Math.min(now, spell.toAt) - Math.max(startAt, spell.fromAt),
  );
  const move = live.moves.find(live);
  return {
    session: {...records.session, state},
    widthM: live.plan.widthM,
    finishing,
    pausedBy,
    applyingS: Math.floor((start.carried?.applyingS ?? 0) + applyingMs / 1000),
    scaleLive,
    tanks: records.tanks.map((_, index) => tankView(live, index)),
    ...adviceOf(live),
    offers: state === 'applying' ? [] : offersOf(weigher),
    loads: records.loads,
    move: move && {...move, at: log.dateOf(move.at)},
    lastFieldId:
      previous?.session.state === 'finished' ? previous.session.fieldId : null,
    saveBlock: saveBlock(live),
  };
}
