import {sumOf} from '../collections';
import {lastOf} from '../log/arithmetic';
import type {EndSource, PauseCause} from '../log/entries';
import {MIN_FILL_KG} from '../log/labels';
import type {Offer} from '../log/offers';
import {sameGround, type Move} from '../log/places';
import type {Books} from '../log/reckon';
import type {
  Draft,
  EpochMs,
  LoadEvent,
  OpenState,
  Session,
  TankAssignment,
} from '../records/types';
import type {Advice} from './advice';
import type {LiveSession} from './LiveSession';
import {areaHaOf, hectares} from './recordsOf';
import type {Weigher} from './Weigher';

/** A rise that has not grown for this long has ended, whether or not the weight is still. */
const ENDED_MS = 6000;

export interface OfferView extends Omit<Offer, 'span'> {
  /** When the weight began to change. */
  at: EpochMs;
  /** False while the weight is still going up. */
  settled: boolean;
}

export interface TankView {
  assignment: Draft<TankAssignment>;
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

/** Work that seems to have gone on in another field. */
export interface MoveView {
  at: EpochMs;
  cause: Move['cause'];
  /** On the summary: each tank's amount and the area, before that moment and after. */
  parts: {appliedKg: number[]; areaHa: number | null}[] | null;
}

export type SaveBlock = 'offer' | 'endWeight' | 'move';

/** All that the screens show of an open session. */
export interface SessionView extends Advice {
  session: Omit<Draft<Session>, 'state'> & {state: OpenState};
  widthM: number | null;
  /** Finish field has been tapped, and the summary is open. */
  finishing: boolean;
  pausedBy: PauseCause | null;
  applyingS: number;
  scaleLive: boolean;
  tanks: TankView[];
  /** Empty while applying, when a rise is remembered but not shown. */
  offers: OfferView[];
  loads: Draft<LoadEvent>[];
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
  return books.tanks.flatMap(tank =>
    tank.offers.map(offer => {
      const {span, kind, tankIndex, ...rest} = offer;
      return {
        ...rest,
        kind,
        tankIndex,
        likely:
          kind === 'fall' ? likelyFate(offer, books, weigher) : offer.likely,
        at: weigher.log.dateOf(span[0]),
        settled:
          !weigher.scaleLive ||
          !standing ||
          !!reading?.tanks[tankIndex]?.level ||
          weigher.now - span[1] > ENDED_MS,
      };
    }),
  );
}

export function idleView(weigher: Weigher): IdleView {
  const books = weigher.books();
  const offers = offersOf(weigher, books);
  const fall = (tank: number): OfferView | undefined =>
    offers.find(
      ({kind, tankIndex, likely, unseen}) =>
        kind === 'fall' && tankIndex === tank && !unseen && likely !== 'unload',
    );
  return {
    fallenKg: books.tanks.map((_, tank) => Math.round(-(fall(tank)?.kg ?? 0))),
    offers: offers.filter(
      ({kind, likely}) => kind === 'jump' && likely === 'zeroMoved',
    ),
  };
}

export function adviceOf({
  books,
  records,
  meters,
  weigher,
  applying,
  plan,
}: LiveSession): Advice {
  const {flags, measuredAreaHa, delivery} = records.session;
  const {ground, pasts} = books;
  // The books are made up only now and then. Work since then has gone at the rate of the work before it.
  const {workedM} = weigher.log.timeline.work;
  const aheadM = applying
    ? sumOf(workedM.slice(ground.workedBeforeM.length - 1), metres => metres)
    : 0;
  return meters.advise({
    tanks: books.tanks.map(({ending, usedKg}, tank) => {
      const last = lastOf(pasts[tank].changes);
      const lastM =
        last?.place === 'way' ? ground.workedM(last.fromAt, last.toAt) : 0;
      const aheadKg =
        lastM > aheadM ? Math.max(0, (-last!.kg * aheadM) / lastM) : 0;
      return {
        heldKg: ending && ending.kg + ending.toUnloadKg - aheadKg,
        usedKg: usedKg + aheadKg,
      };
    }),
    coveredHa:
      measuredAreaHa === null || flags.includes('partialArea')
        ? null
        : measuredAreaHa + hectares(aheadM, plan.widthM),
    delivery,
  });
}

export function moveOf(live: LiveSession): Move | null {
  const {books, standing, plan, weigher, base} = live;
  return base.session.delivery
    ? null
    : live.moves.moveIn(books, plan, weigher.now, standing.finishing);
}

const partsByBooks = new WeakMap<Books, MoveView['parts']>();

function moveView(live: LiveSession): MoveView | null {
  const {books, weigher, plan, standing} = live;
  const move = moveOf(live);
  if (move && standing.finishing && !partsByBooks.has(books)) {
    const first = weigher.booksUntil(move.at);
    const [firstHa, allHa] = [first, books].map(each =>
      areaHaOf(each, plan.widthM),
    );
    partsByBooks.set(books, [
      {appliedKg: first.tanks.map(tank => tank.usedKg), areaHa: firstHa},
      {
        appliedKg: books.tanks.map(
          ({usedKg}, tank) => usedKg - first.tanks[tank].usedKg,
        ),
        areaHa: allHa && allHa - (firstHa ?? 0),
      },
    ]);
  }
  return (
    move && {
      at: weigher.log.dateOf(move.at),
      cause: move.cause,
      parts: partsByBooks.get(books) ?? null,
    }
  );
}

function tankView(
  {books, records, standing, weigher}: LiveSession,
  index: number,
): TankView {
  const {ending, unseenKg, fallenKg} = books.tanks[index];
  const {ends, overtaken} = books.course;
  const assignment = records.tanks[index];
  const source = ends[index]?.source ?? (overtaken ? 'settled' : 'estimate');
  const ageS =
    source === 'estimate' && ending
      ? Math.max(0, Math.floor((weigher.now - ending.weight.at) / 1000))
      : 0;
  const toUnloadKg = Math.round(ending?.toUnloadKg ?? 0);
  return {
    assignment: {...assignment, endKg: null},
    typedKg:
      ending?.weight.given && !weigher.scaleLive
        ? ending.kg + toUnloadKg
        : null,
    addedKg: sumOf(records.loads, load =>
      load.tankIndex === index && !load.deleted ? load.addedKg : 0,
    ),
    unseenKg: unseenKg > MIN_FILL_KG ? unseenKg : 0,
    fallenKg: standing.finishing && source === 'estimate' ? 0 : fallenKg,
    toUnloadKg: toUnloadKg > MIN_FILL_KG ? toUnloadKg : 0,
    previousProductId: weigher.previous?.tanks[index]?.productId ?? null,
    end:
      standing.finishing && assignment.endKg !== null
        ? {kg: assignment.endKg, source, ageS: weigher.scaleLive ? 0 : ageS}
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
  return ended ? moveOf(live) && 'move' : 'endWeight';
}

export function sessionView(live: LiveSession): SessionView {
  const {weigher, records, books, standing} = live;
  const {state, finishing, pausedBy, spells} = standing;
  const {startAt, start} = books.course;
  const {now} = weigher;
  const applyingMs = sumOf(
    spells,
    spell => Math.min(now, spell.toAt) - Math.max(startAt, spell.fromAt),
  );
  return {
    session: {...records.session, state},
    widthM: live.plan.widthM,
    finishing,
    pausedBy,
    applyingS: Math.floor((start.carried?.applyingS ?? 0) + applyingMs / 1000),
    scaleLive: weigher.scaleLive,
    tanks: records.tanks.map((_, index) => tankView(live, index)),
    ...adviceOf(live),
    offers: state === 'applying' ? [] : offersOf(weigher, books),
    loads: records.loads.filter(load => !load.deleted),
    move: moveView(live),
    lastFieldId:
      weigher.previous?.session.state === 'finished'
        ? weigher.previous.session.fieldId
        : null,
    saveBlock: saveBlock(live),
  };
}
