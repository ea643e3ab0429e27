import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {trailingKg, visitorKgAt, weightAt, type Ending} from './ending';
import type {SaidOf} from './entries';
import type {Label} from './labels';
import {NOTED_KG, type Notes} from './Notes';
import {kgOf} from './offers';
import type {Parts} from './parts';

const HEARD_MS = 6000;
/** A mended tare comes back from the scale's record within this long of Save. */
const MENDED_MS = 2000;

export const typedStartOf = ({
  taps,
  tank,
  course,
}: Parts): SaidOf<'startWeight'> | undefined =>
  lastOf(
    taps
      .all('startWeight')
      .filter(
        said =>
          said.tank === tank &&
          said.at >= course.start.at &&
          said.at <= course.closeAt,
      ),
  );

/** The last session's end weight, with what has changed since that is on neither field. */
function weighedStartKg(
  parts: Parts,
  strayKg: number,
  notes: Notes,
): number | null {
  const {past, tank, course, previous, forgotten, givenBack} = parts;
  const {start, startAt} = course;
  const heard = (lastOf(past.weights)?.at ?? -Infinity) >= startAt - HEARD_MS;
  const firstKg =
    heard || start.carryOver
      ? (previous?.endsKg[tank] ?? past.weights[0]?.netKg)
      : null;
  const baseKg = start.carried?.startKg[tank] ?? firstKg ?? null;
  if (baseKg === null) {
    return null;
  }
  const kg =
    baseKg +
    strayKg +
    sumOf(
      forgotten,
      change =>
        change.kg -
        (previous ? trailingKg(change, previous.course, tank, givenBack) : 0),
    );
  const [weight, visitorKg] = [
    weightAt(past, startAt),
    visitorKgAt(past, startAt),
  ];
  if (weight && Math.abs(weight.netKg - visitorKg - kg) < NOTED_KG) {
    notes.add('start', 'visitor', -visitorKg);
    notes.add('start', 'slope', weight.sagKg);
  }
  return kg;
}

/**
 * What was neither product nor a load is made good in the start weight, so that the end weight is what the
 * tank holds. `strayKg` is what changed between the fields by too little to ask about.
 */
export function startKgOf(
  parts: Parts,
  ending: Ending | null,
  strayKg: number,
  notes: Notes,
): number | null {
  const {early, inField, late, course} = parts;
  const typed = typedStartOf(parts);
  const kg = typed?.netKg ?? weighedStartKg(parts, strayKg, notes);
  const since = [...early, ...inField].filter(
    change => change.toAt > (typed?.at ?? -Infinity),
  );
  const labelledKg = (label: Label): number =>
    sumOf(since, change => kgOf(change, label));
  const mendedKg = sumOf(late, change =>
    change.toAt <= course.closeAt + MENDED_MS ? kgOf(change, 'zero') : 0,
  );
  return kg === null
    ? null
    : kg +
        notes.add('start', 'drift', labelledKg('drift')) +
        notes.add('start', 'zero', labelledKg('zero') + mendedKg) +
        notes.add(
          'start',
          'declined',
          labelledKg('declined') - (ending?.declinedKg ?? 0),
        );
}
