import {sumOf} from '../collections';
import {rounded} from '../log/arithmetic';
import {endsWith, isVoid, lastFieldSpans} from '../log/ending';
import {followsScale, reweighed} from '../log/fills';
import type {Books} from '../log/reckon';
import {VISIT_MS} from '../log/visitors';
import {MAX_NOTES} from '../records/tables';
import {flaggedRevised, type SessionRecords} from './records';
import {hectares} from './recordsOf';
import {appliedKgOf} from './totals';
import type {Weigher} from './Weigher';

/** A saved end weight is left alone for less than this. */
const WORTH = {kg: 1, share: 0.002};
/** From here on the session is flagged, and the operator is told. */
const MATTERS = {kg: 3, share: 0.01};
/** At once for a step at the tank, and now and then for the slow evidence of the road. */
const LOOK_EVERY_MS = {standing: 3000, driving: 30_000};

export interface Revision {
  records: SessionRecords;
  matters: boolean;
}

/** A fill that was confirmed with somebody on the frame gives up their weight once they step off. */
function lightened(
  saved: SessionRecords['loads'],
  {pasts, previous, previousEndings}: Books,
  tank: number,
): SessionRecords['loads'] {
  const lighter = pasts[tank].loads.filter(
    load =>
      followsScale(load) &&
      load.saidKg - load.seenKg > MATTERS.kg &&
      load.said.span![0] > previousEndings[tank]!.at - VISIT_MS &&
      endsWith(load, previous!.course, tank),
  );
  const gone = lighter.filter(isVoid).flatMap(load => load.parts);
  const parts = lighter.flatMap(reweighed);
  return saved
    .filter(old => !gone.some(part => part.id === old.id))
    .map(old => ({...old, ...parts.find(part => part.id === old.id)}));
}

/**
 * The last saved session with what the log has shown since: somebody stepping off, the level ground after a
 * Finish under way, or work that went on after it. Null if that changes nothing worth having.
 */
function revised(
  {previous: saved, equipment, log}: Weigher,
  books: Books,
): Revision | null {
  const {previous, previousEndings, taps, ground} = books;
  if (!previous || saved?.session.state !== 'finished') {
    return null;
  }
  const [worked] = lastFieldSpans(taps, previous.course);
  const totalsKg = appliedKgOf(saved);
  const movesKg = saved.tanks.map(
    ({endKg}, tank) => (previousEndings[tank]?.kg ?? NaN) - (endKg ?? NaN),
  );
  const [worth, matters] = [WORTH, MATTERS].map(({kg, share}) =>
    movesKg.map(
      (by, tank) => Math.abs(by) > Math.max(kg, share * totalsKg[tank]),
    ),
  );
  // Only the operator's word moves an end that was corrected, or that the log does not hold.
  const fixed = !worked && (saved.session.measured || log.anchored);
  if (fixed || !worth.includes(true)) {
    return null;
  }
  let {loads, session} = saved;
  const tanks = saved.tanks.map((tank, index) => {
    if (!worth[index]) {
      return tank;
    }
    const {kg: endKg, visitorKg} = previousEndings[index]!;
    const notes = tank.notes ?? [];
    const seen = visitorKg > MATTERS.kg ? 'visitor' : 'later';
    const notedKg = sumOf(notes, note => (note.on === 'end' ? note.kg : 0));
    const kg = rounded(movesKg[index] + notedKg, 1);
    const note = {on: 'end', cause: worked ? 'afterFinish' : seen, kg};
    const others = notes.filter(({on}) => on !== 'end');
    loads = lightened(loads, books, index);
    return {...tank, endKg, notes: [note, ...others].slice(0, MAX_NOTES)};
  });
  const grown = saved.tanks.some(({notes}) =>
    notes?.some(note => note.cause === 'afterFinish'),
  );
  if (worked && !grown && session.measuredAreaHa) {
    const moreHa = hectares(ground.workedM(...worked), equipment.widthM);
    session = {...session, measuredAreaHa: session.measuredAreaHa + moreHa};
  }
  const told = matters.includes(true);
  session = told ? flaggedRevised(session) : session;
  return {records: {session, tanks, loads}, matters: told};
}

/** Keeps a machine's last saved session true to the log, for as long as the log can still bear on it. */
export class Reviser {
  private lookedAt = -Infinity;
  private endsKg = '';

  isDue({now, log, previous, segment, scaleLive}: Weigher): boolean {
    const savedMs = now - log.timeOf(previous?.session.finishedAt ?? 0);
    const everyMs = LOOK_EVERY_MS[segment.standing ? 'standing' : 'driving'];
    const recent = !!previous && savedMs < VISIT_MS + LOOK_EVERY_MS.driving;
    return recent && scaleLive && now - this.lookedAt >= everyMs;
  }

  /** The weigher takes up what is returned, which is then to be stored. */
  revise(weigher: Weigher): Revision | null {
    const books = weigher.books();
    // Only new evidence counts, or two phones that know different things would undo each other.
    const endsKg = books.previousEndings.map(end => end?.kg.toFixed(0)).join();
    const revision = endsKg === this.endsKg ? null : revised(weigher, books);
    [this.lookedAt, this.endsKg] = [weigher.now, endsKg];
    weigher.previous = revision?.records ?? weigher.previous;
    return revision;
  }
}
