import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import type {Weight} from './changes';
import type {LogMs, SaidOf, Span} from './entries';
import {
  give,
  isRise,
  MIN_FILL_KG,
  overlaps,
  take,
  type Explained,
  type Label,
  type Load,
} from './labels';
import type {Taps} from './Taps';
import {looksLikePerson, VISIT_MS} from './visitors';

/** One tank's changes, and the words that may be about them. */
export interface Hearing {
  tank: number;
  changes: Explained[];
  weights: Weight[];
  taps: Taps;
}

/** A ticket and the scale differ by up to this much over one fill. */
export const sameFillKg = (kg: number): number =>
  Math.max(MIN_FILL_KG, 0.1 * Math.abs(kg));

const leftOf = (changes: Explained[]): number =>
  sumOf(changes, change => change.leftKg);

/** The first of these taps after a moment. */
const nextTap = (taps: Taps, after: LogMs, ...kinds: string[]): LogMs =>
  taps.said.find(({kind, at}) => at > after && kinds.includes(kind))?.at ??
  Infinity;

export function loadsOf({tank, taps}: Hearing): Load[] {
  const takenBack = taps.all('takeBack').map(entry => entry.loadId);
  return taps.all('load').flatMap(said => {
    const parts = said.parts.filter(part => !takenBack.includes(part.id));
    const saidKg = sumOf(parts, part => part.addedKg);
    const unsettled = {seenKg: 0, pendingKg: 0, unheard: false};
    return said.tank === tank && parts.length
      ? {said, parts, at: said.at, saidKg, ...unsettled}
      : [];
  });
}

/** An unload explains what has fallen since applying ended. Any more came out earlier, or is yet to. */
export function attachUnload(
  {changes, weights, taps}: Hearing,
  load: Load,
  delivery: boolean,
): void {
  const {at, alreadyOut} = load.said;
  const falls = (fromAt: LogMs, toAt: LogMs): Explained[] =>
    changes.filter(
      change =>
        change.toAt > fromAt &&
        change.toAt <= toAt &&
        change.leftKg < -change.doubtKg &&
        change.place !== 'tare' &&
        (!looksLikePerson(change) ||
          Math.abs(change.leftKg - load.saidKg) < MIN_FILL_KG / 2),
    );
  const draw = (from: Explained[]): void => {
    load.seenKg += take(from, 'unload', load.saidKg - load.seenKg, load);
  };
  const pausedAt =
    lastOf(taps.spells.filter(spell => spell.fromAt <= at))?.toAt ?? -Infinity;
  // What a tender has put out so far was delivered.
  if (!delivery || alreadyOut !== false) {
    draw(falls(pausedAt, at).reverse());
  }
  const restKg = load.seenKg - load.saidKg;
  const heldKg =
    lastOf(
      weights.filter((_, index) => !index || changes[index - 1].toAt <= at),
    )?.netKg ?? 0;
  if (alreadyOut || restKg > heldKg + MIN_FILL_KG) {
    const earlier = falls(-Infinity, at).reverse();
    draw(earlier.filter(change => change.place !== 'way'));
    draw(earlier);
  } else if (restKg > MIN_FILL_KG / 4) {
    draw(
      falls(at, nextTap(taps, at, 'apply')).filter(
        change => change.place !== 'way',
      ),
    );
    load.pendingKg = load.saidKg - load.seenKg;
    // What is left over when the flow has stopped is the scale's difference from the ticket.
    if (load.seenKg < 0 && -load.pendingKg < MIN_FILL_KG) {
      load.pendingKg = 0;
    }
  }
}

function fillFrom(rises: Explained[], load: Load, mostKg: number): void {
  if (rises.length) {
    load.at = load.seenKg ? load.at : rises[0].toAt;
    load.unheard ||= rises.some(rise => rise.place === 'silence');
    const whole = leftOf(rises) <= mostKg + sameFillKg(load.saidKg);
    load.seenKg += take(rises, 'fill', whole ? leftOf(rises) : mostKg, load);
  }
}

/** A typed amount belongs to the stop or the silence in which it was typed, or else to the nearest rise with no answer. */
function attachTyped({changes, weights, taps}: Hearing, load: Load): void {
  const {at} = load.said;
  const wantedKg = load.saidKg - load.seenKg;
  const rises = changes.filter(change => isRise(change) && !change.suspect);
  const latest = lastOf(weights);
  const silence = changes.find(
    ({place, fromAt, toAt}) =>
      place === 'silence' && fromAt <= at && at <= toAt,
  );
  const unheard =
    !!silence || !latest || !!latest.given || latest.at < at - 5000;
  const before = lastOf(changes.filter(change => change.toAt <= at));
  const after = changes.find(change => change.toAt > at);
  const stopAt =
    after && (after.place === 'stop' || after === silence)
      ? after.stopAt
      : before?.stopAt;
  const justWeighed =
    !!before &&
    unheard &&
    isRise(before) &&
    !taps.between([before.toAt, at], 'apply') &&
    Math.abs(before.leftKg - wantedKg) <= sameFillKg(wantedKg);

  if (justWeighed) {
    fillFrom([before], load, wantedKg);
  } else if (
    silence &&
    (silence.leftKg > wantedKg / 2 ||
      taps.applyingIn([silence.fromAt, silence.toAt]))
  ) {
    give(silence, 'fill', wantedKg, load);
    silence.suspect = undefined;
    Object.assign(load, {seenKg: load.saidKg, unheard: true});
  } else if (unheard && !silence) {
    Object.assign(load, {pendingKg: wantedKg, unheard: true});
  } else {
    const here = rises.filter(rise => rise.stopAt === stopAt);
    const sinceAt =
      lastOf(taps.all('close').filter(close => close.at < at))?.at ?? -Infinity;
    const others = rises.filter(
      rise => rise.toAt > sinceAt && rise.leftKg > MIN_FILL_KG,
    );
    const nearest =
      lastOf(others.filter(rise => rise.toAt <= at)) ??
      others.find(
        rise => rise.toAt < Math.min(at + VISIT_MS, nextTap(taps, at, 'close')),
      );
    const elsewhere = load.said.span
      ? []
      : rises.filter(rise => rise.stopAt === nearest?.stopAt);
    fillFrom(leftOf(here) > MIN_FILL_KG / 4 ? here : elsewhere, load, wantedKg);
    const moved = changes.some(
      change => change.place === 'way' && change.toAt > at,
    );
    const lackingKg = load.saidKg - load.seenKg;
    if (
      !moved &&
      nextTap(taps, at, 'apply', 'finish', 'close') === Infinity &&
      lackingKg > sameFillKg(load.saidKg)
    ) {
      load.pendingKg = lackingKg;
    }
  }
}

function attachVerdict(
  {changes}: Hearing,
  {span, verdict}: SaidOf<'verdict'>,
): void {
  for (const change of changes) {
    if (
      !overlaps(change, span) ||
      !(
        change.suspect ||
        (isRise(change) && verdict !== 'applied' && verdict !== 'lastField')
      )
    ) {
      continue;
    }
    change.suspect = undefined;
    if (verdict === 'notAFill' && change.leftKg > 0) {
      // If it is no fill, it may be a sudden fall that has come back.
      const dips = changes.filter(
        other =>
          other.toAt <= change.fromAt &&
          change.fromAt - other.toAt < VISIT_MS &&
          Math.abs(other.leftKg + change.leftKg) <
            sameFillKg(change.leftKg) / 2 &&
          other.place !== 'way',
      );
      give(change, 'visitor', -take(dips.reverse(), 'visitor', -change.leftKg));
    }
    const labels: Partial<Record<typeof verdict, Label>> = {
      notAFill: 'declined',
      zeroMoved: 'zero',
    };
    give(change, labels[verdict] ?? 'product');
  }
}

const lengthOf = ([fromAt, toAt]: Span): number => toAt - fromAt;

/**
 * Gives each answer what is left of the changes that it was about. One about a stop comes before one about
 * a silence around it, so when another phone's log fills that silence, no fill counts twice.
 */
export function attachFills(hearing: Hearing, loads: Load[]): void {
  const {changes, taps, tank} = hearing;
  const confirmed = loads
    .filter(load => load.said.span)
    .sort((a, b) => lengthOf(a.said.span!) - lengthOf(b.said.span!));
  for (const load of confirmed) {
    const own = changes.filter(
      change =>
        overlaps(change, load.said.span!) &&
        (isRise(change) ||
          (change.leftKg > MIN_FILL_KG && change.place !== 'way')),
    );
    own.forEach(change => (change.suspect = undefined));
    fillFrom(
      own,
      load,
      load.parts.length < load.said.parts.length ? load.saidKg : Infinity,
    );
  }
  for (const load of loads) {
    const {span, weighedKg = 0, inStartWeight} = load.said;
    // A ticket's amount may be confirmed while the auger still runs.
    const awaitsMore =
      !load.unheard &&
      load.seenKg > 0 &&
      load.saidKg - Math.max(weighedKg, load.seenKg) > sameFillKg(load.saidKg);
    if (span ? awaitsMore : !inStartWeight) {
      attachTyped(hearing, load);
    }
  }
  for (const verdict of taps.all('verdict')) {
    if (verdict.tank === tank) {
      attachVerdict(hearing, verdict);
    }
  }
}
