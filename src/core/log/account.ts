import type {Note} from '../records/types';
import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {timeOf} from './changes';
import {earlyFall, MIN_FALL_KG} from './earlyFall';
import {endingOf, type Ending} from './ending';
import type {LogMs} from './entries';
import {fillsOf, type Fills} from './fills';
import type {Ground} from './Ground';
import {MIN_FILL_KG, type Explained} from './labels';
import {Notes} from './Notes';
import {offersIn, type Offer} from './offers';
import {clearFallKg, productOf, type Parts} from './parts';
import {startKgOf} from './starting';

export interface TankAccount extends Omit<Fills, 'inStartKg'> {
  /** Null until the tank has been weighed or its weight typed. */
  startKg: number | null;
  ending: Ending | null;
  offers: Offer[];
  /** Rises too small for a prompt, which the summary lists as fills. */
  bags: Offer[];
  /** What has gone out, were every offer given its likeliest answer. */
  usedKg: number;
  /** Of that, what went on ground that was not measured. */
  unmeteredKg: number;
  /** Gone since applying last ended, or since the end weight was taken. */
  fallenKg: number;
  /** Where this session's ground begins: before its start, if work did. */
  workFromAt: LogMs;
  notes: Note[];
}

const isSmall = ({kg, kind}: Offer): boolean =>
  kg > 0 && kg <= MIN_FILL_KG && kind !== 'jump';

/** The product in a change for which no ground was measured. */
function blindKg(change: Explained, ground: Ground): number {
  const {place, fromAt, toAt, kg, doubtKg, grainKg} = change;
  if (place !== 'way') {
    return ground.workedM(fromAt, toAt) || -kg <= doubtKg + grainKg + 1
      ? 0
      : productOf([change]);
  }
  return productOf([change]) * ground.blindShare(fromAt, toAt);
}

/** Adds up one tank's labels between a session's cuts. */
export function accountOf(parts: Parts): TankAccount {
  const {
    past,
    tank,
    course,
    previous,
    taps,
    ground,
    early,
    inField,
    late,
    endAt,
  } = parts;
  const {start, startAt, closeAt} = course;
  const notes = new Notes();
  const fall = earlyFall(parts);
  const rises = offersIn(
    [...early, ...inField, ...late.filter(change => change.toAt <= closeAt)],
    tank,
    startAt,
  );
  const smallEarly = rises.filter(
    offer => isSmall(offer) && offer.kind === 'yard',
  );
  const waiting = rises.filter(
    offer => offer.span[1] <= endAt && !smallEarly.includes(offer),
  );

  // Leftovers that the last session recorded are still to come out, until this one applies.
  const before = previous && endingOf(past, previous.course, tank, taps);
  const owedKg =
    before && !taps.between([start.at, endAt], 'apply') ? before.toUnloadKg : 0;
  const borneKg = before ? before.declinedKg + before.toUnloadKg - owedKg : 0;
  const held = endingOf(past, course, tank, taps);
  const ending = held && {
    ...held,
    kg: held.kg - owedKg,
    toUnloadKg: held.toUnloadKg + owedKg,
  };
  const weighedKg = startKgOf(
    parts,
    ending,
    borneKg + fall.strayKg + sumOf(smallEarly, offer => offer.kg),
    notes,
  );
  const {loads, inStartKg, unseenKg} = fillsOf(parts, weighedKg ?? 0, notes);
  const startKg = weighedKg === null ? null : weighedKg - inStartKg;

  if (ending && course.ends[tank]?.netKg === undefined) {
    notes.add('end', 'visitor', -ending.visitorKg - ending.declinedKg);
    notes.add('end', 'slope', ending.weight.sagKg);
  }
  const idle = inField.filter(
    change =>
      change.place !== 'silence' &&
      !taps.applyingIn([timeOf(change), timeOf(change)]),
  );
  notes.add('applied', 'early', fall.kg);
  notes.add('applied', 'notApplying', clearFallKg(idle, MIN_FALL_KG.inField));

  const pausedAt = lastOf(taps.spells)?.toAt ?? -Infinity;
  const falling =
    endAt < Infinity
      ? late
      : inField.filter(change => timeOf(change) > pausedAt);
  // Until the next stop, a drive that has shown no work has used nothing.
  const coasting = (endAt < Infinity ? [] : falling.slice(-1)).filter(
    change => change.place === 'way' && !clearFallKg([change], 0),
  );
  const carried =
    start.carried?.loads.filter(load => load.tankIndex === tank) ?? [];
  const addedKg =
    sumOf([...carried, ...loads], load => load.addedKg) +
    sumOf(waiting, offer => offer.kg);
  const worked = fall.kg ? [...early, ...inField] : inField;
  return {
    startKg,
    ending: startKg === null ? null : ending,
    loads,
    unseenKg,
    offers: [...fall.offers, ...rises.filter(offer => !isSmall(offer))],
    bags: waiting.filter(offer => isSmall(offer) && offer.kind === 'rise'),
    usedKg:
      startKg === null || !ending
        ? 0
        : Math.max(0, startKg + addedKg - ending.kg - productOf(coasting)),
    unmeteredKg:
      (start.carried?.unmeteredKg[tank] ?? 0) +
      Math.max(
        0,
        sumOf(worked, change => blindKg(change, ground)),
      ),
    fallenKg: Math.round(clearFallKg(falling, MIN_FALL_KG.inField)),
    workFromAt: fall.kg
      ? Math.max(parts.fromAt, ...parts.givenBack.map(([, toAt]) => toAt))
      : startAt,
    notes: notes.all,
  };
}
