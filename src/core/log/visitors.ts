import {sumOf} from '../collections';
import {
  give,
  isRise,
  MIN_BAG_KG,
  overlaps,
  take,
  type Explained,
} from './labels';
import type {Taps} from './Taps';

export const PERSON_KG = {min: 38, max: 148};
/** Heavier than any bag. */
const SURELY_PERSON_KG = 55;
/** Nobody rides on the frame, and nothing stays propped, for longer. */
export const VISIT_MS = 20 * 60_000;
/** No outlet or auger moves this much in two seconds. */
const SUDDEN_KG = 80;

const isSudden = ({place, kg, suddenKg}: Explained): boolean =>
  place === 'jump' ||
  (place === 'stop' && suddenKg >= Math.min(SUDDEN_KG, 0.55 * Math.abs(kg)));

/** A damped scale spreads a step over a few seconds. */
const isBrief = ({place, fromAt, toAt}: Explained): boolean =>
  place === 'stop' && toAt - fromAt < 6000;

const isPerson = (kg: number): boolean =>
  Math.abs(kg) >= PERSON_KG.min && Math.abs(kg) <= PERSON_KG.max;

/** One step, heavier than a bag and no heavier than a person. */
export const looksLikePerson = (change: Explained): boolean =>
  isPerson(change.leftKg) &&
  Math.abs(change.leftKg) >= SURELY_PERSON_KG &&
  (change.place === 'jump' || change.suddenKg >= 0.7 * Math.abs(change.leftKg));

/** What came within two seconds, over and above the auger's steady flow. */
function leapKg({kg, suddenKg, fromAt, toAt}: Explained): number {
  const seconds = (toAt - fromAt) / 1000;
  return suddenKg - (seconds > 6 ? (2 * kg) / seconds : 0);
}

const mirrors = (one: Explained, other: Explained): boolean =>
  Math.abs(one.leftKg + other.leftKg) <=
  Math.min(
    0.4 * Math.abs(one.leftKg),
    0.05 * Math.abs(one.leftKg) + 8 + one.grainKg + one.doubtKg + other.doubtKg,
  );

/** The two weigh the same, so the one that was weighed better speaks for both. */
function pair(first: Explained, second: Explained): void {
  const [rise, fall] = first.leftKg > 0 ? [first, second] : [second, first];
  const bagKg = rise.leftKg + fall.leftKg;
  const carriedBag =
    bagKg > MIN_BAG_KG + 2 * rise.grainKg + rise.doubtKg + fall.doubtKg;
  const kg =
    carriedBag || rise.doubtKg > fall.doubtKg ? -fall.leftKg : rise.leftKg;
  give(rise, 'visitor', kg);
  give(fall, 'visitor', -kg);
  if (!carriedBag) {
    give(rise, 'product');
  }
}

/** Pairs off what came and went: a person, a prop, or a fill that was taken out again before it was confirmed. */
export function labelVisitors(
  changes: Explained[],
  taps: Taps,
  delivery: boolean,
): void {
  const answers = taps.all('load');
  /** Nobody had called the rise a fill, or begun to apply it, by the time of the fall. */
  const inPlay = (rise: Explained, fall: Explained): boolean =>
    !delivery &&
    rise.stopAt === fall.stopAt &&
    !taps.between([rise.toAt, fall.fromAt], 'apply', 'close') &&
    (isSudden(fall) || !taps.applyingIn([fall.fromAt, fall.toAt]));
  const confirmed = (rise: Explained, fall: Explained): boolean =>
    answers.some(
      ({at, span, parts}) =>
        at < fall.toAt &&
        parts[0].addedKg > 0 &&
        (span ? overlaps(rise, span) : at >= rise.stopAt),
    );

  changes.forEach((change, index) => {
    const {leftKg, place, suspect} = change;
    if (
      !leftKg ||
      place === 'way' ||
      place === 'tare' ||
      suspect === 'zeroMoved'
    ) {
      return;
    }
    const earlier: Explained[] = [];
    for (let back = index - 1; back >= 0; back--) {
      const other = changes[back];
      if (
        change.fromAt - other.toAt > VISIT_MS &&
        other.stopAt !== change.stopAt
      ) {
        break;
      }
      if (
        other.leftKg * leftKg < 0 &&
        other.place !== 'way' &&
        !other.suspect
      ) {
        earlier.push(other);
      }
    }
    if (leftKg > 0) {
      const prop = earlier.find(
        fall =>
          isSudden(fall) &&
          isSudden(change) &&
          -fall.leftKg > Math.max(2 * change.grainKg, 2 * MIN_BAG_KG) &&
          mirrors(fall, change) &&
          !taps.between([fall.toAt, change.fromAt], 'close'),
      );
      if (prop) {
        pair(prop, change);
      }
      return;
    }

    const steppedOff =
      isPerson(leftKg) && (isSudden(change) || place === 'silence');
    // They may have got on while the auger ran, or while nobody was listening.
    const hiding = earlier.filter(
      rise =>
        isRise(rise) &&
        (rise.place !== 'stop' ||
          leapKg(rise) >= -0.45 * leftKg ||
          (!delivery && steppedOff && rise.stopAt === change.stopAt)),
    );
    const nearer = hiding.find(rise => rise.leftKg >= -leftKg);
    const mirrored = earlier.filter(
      rise =>
        (isSudden(rise) || isBrief(rise) || rise.place === 'silence') &&
        mirrors(rise, change) &&
        (rise.toAt >= (nearer?.toAt ?? 0) ||
          Math.abs(rise.leftKg + leftKg) < MIN_BAG_KG + rise.grainKg) &&
        (steppedOff ||
          (isPerson(leftKg) && isBrief(rise) && isBrief(change)) ||
          (isSudden(change) &&
            (inPlay(rise, change) ||
              (rise.place === 'jump' && place === 'jump')))),
    );
    const unlikeKg = (rise: Explained): number =>
      Math.abs(rise.leftKg + leftKg) + (isSudden(rise) ? 0 : MIN_BAG_KG);
    const [steppedOn] = mirrored.sort((a, b) => unlikeKg(a) - unlikeKg(b));
    if (steppedOn) {
      pair(steppedOn, change);
      return;
    }
    const hosts =
      steppedOff &&
      place !== 'silence' &&
      -leftKg > change.doubtKg &&
      hiding.length
        ? earlier.filter(
            rise => isRise(rise) && rise.stopAt === hiding[0].stopAt,
          )
        : earlier.filter(
            rise =>
              place === 'stop' &&
              inPlay(rise, change) &&
              (-leftKg < MIN_BAG_KG + 2 * change.grainKg ||
                !confirmed(rise, change)),
          );
    const hostKg = Math.min(
      -leftKg,
      sumOf(hosts, rise => rise.leftKg),
    );
    give(change, 'visitor', -take(hosts, 'visitor', hostKg));
  });

  // Somebody may have been on the frame before the scale was first heard.
  const first = changes.find(change => Math.abs(change.kg) > PERSON_KG.min);
  if (
    first &&
    !delivery &&
    first.leftKg < 0 &&
    looksLikePerson(first) &&
    -first.leftKg > first.doubtKg &&
    first.stopAt === changes[0].stopAt
  ) {
    first.suspect = 'notAFill';
  }
}
