import {sumOf} from '../collections';
import {rounded} from '../log/arithmetic';
import {endsWith, isVoid, lastFieldSpans} from '../log/ending';
import {followsScale, reweighed} from '../log/fills';
import type {Books} from '../log/reckon';
import {VISIT_MS} from '../log/visitors';
import {MAX_NOTES} from '../records/tables';
import type {SessionRecords} from './records';
import {hectares} from './recordsOf';
import {tankTotal, withAddedKg} from './totals';
import type {Weigher} from './Weigher';

/** A saved end weight is left alone for less than this. */
const WORTH = {kg: 1, share: 0.002};
/** From here on the session is flagged, and the operator is told. */
const MATTERS = {kg: 3, share: 0.01};

const LOOK_EVERY_MS = 30_000;

export interface Revision {
  records: SessionRecords;
  matters: boolean;
}

const beyond = (kg: number, appliedKg: number, limit: typeof WORTH): boolean =>
  Math.abs(kg) > Math.max(limit.kg, limit.share * appliedKg);

/** A fill that was confirmed with somebody on the frame gives up their weight once they step off. */
function lightened(
  saved: SessionRecords['loads'],
  {pasts, previous, previousEndings}: Books,
  tank: number,
): SessionRecords['loads'] {
  const parts = pasts[tank].loads
    .filter(
      load =>
        followsScale(load) &&
        load.saidKg - load.seenKg > MATTERS.kg &&
        load.said.span![0] > previousEndings[tank]!.at - VISIT_MS &&
        endsWith(load, previous!.course, tank),
    )
    .flatMap(load =>
      isVoid(load)
        ? load.parts.map(part => ({...part, deleted: true}))
        : reweighed(load),
    );
  return saved.map(old => ({
    ...old,
    ...parts.find(part => part.id === old.id),
  }));
}

/**
 * The last saved session with what the log has shown since: somebody stepping off, the level ground after a
 * Finish under way, or work that went on after it. Null if that changes nothing worth having.
 */
function revised(
  saved: SessionRecords,
  books: Books,
  widthM: number | null,
): Revision | null {
  const {previous, previousEndings, taps, ground} = books;
  const totalsKg = withAddedKg(saved.tanks, saved.loads).map(
    tank => tankTotal(tank).appliedKg,
  );
  const movesKg = saved.tanks.map(
    ({endKg}, tank) => (previousEndings[tank]?.kg ?? NaN) - (endKg ?? NaN),
  );
  const exceeds =
    (limit: typeof WORTH) =>
    (kg: number, tank: number): boolean =>
      beyond(kg, totalsKg[tank], limit);
  if (!previous || !movesKg.some(exceeds(WORTH))) {
    return null;
  }
  const [worked] = lastFieldSpans(taps, previous.course);
  let {loads} = saved;
  const tanks = saved.tanks.map((tank, index) => {
    if (!exceeds(WORTH)(movesKg[index], index)) {
      return tank;
    }
    const {kg: endKg, visitorKg} = previousEndings[index]!;
    const notes = tank.notes ?? [];
    const cause = worked
      ? 'afterFinish'
      : visitorKg > MATTERS.kg
        ? 'visitor'
        : 'later';
    const kg = rounded(
      movesKg[index] + sumOf(notes, note => (note.on === 'end' ? note.kg : 0)),
      1,
    );
    loads = lightened(loads, books, index);
    return {
      ...tank,
      endKg,
      notes: [
        {on: 'end', cause, kg},
        ...notes.filter(({on}) => on !== 'end'),
      ].slice(0, MAX_NOTES),
    };
  });
  const {flags, measuredAreaHa} = saved.session;
  const matters = movesKg.some(exceeds(MATTERS));
  const grows =
    worked &&
    !saved.tanks.some(tank =>
      tank.notes?.some(note => note.cause === 'afterFinish'),
    );
  const session = {
    ...saved.session,
    flags: matters ? [...new Set([...flags, 'revised' as const])] : flags,
    measuredAreaHa:
      measuredAreaHa &&
      measuredAreaHa +
        (grows ? hectares(ground.workedM(...worked), widthM) : 0),
  };
  return {records: {session, tanks, loads}, matters};
}

/** Keeps a machine's last saved session true to the log, for as long as the log can still bear on it. */
export class Reviser {
  private lookedAt = -Infinity;
  private endsKg = '';

  /** At once for a step at the tank, and now and then for the slow evidence of the road. */
  isDue(weigher: Weigher): boolean {
    const {now, previous, segment} = weigher;
    const recent =
      !!previous &&
      now - weigher.log.timeOf(previous.session.finishedAt ?? 0) <
        VISIT_MS + LOOK_EVERY_MS;
    return (
      recent &&
      weigher.scaleLive &&
      now - this.lookedAt >= (segment.standing ? 3000 : LOOK_EVERY_MS)
    );
  }

  /** The weigher takes up what is returned, which is then to be stored. */
  revise(weigher: Weigher): Revision | null {
    const {previous, equipment, log} = weigher;
    const books = weigher.books();
    const given =
      !!books.previous &&
      lastFieldSpans(books.taps, books.previous.course).length > 0;
    // Only new evidence counts, or two phones that know different things would undo each other.
    const endsKg = books.previousEndings
      .map(ending => ending?.kg.toFixed(0))
      .join();
    const news = endsKg !== this.endsKg;
    [this.lookedAt, this.endsKg] = [weigher.now, endsKg];
    const open =
      previous?.session.state === 'finished' &&
      (given || (!previous.session.measured && !log.anchored));
    const revision =
      news && open ? revised(previous, books, equipment.widthM) : null;
    if (revision) {
      weigher.recall({equipment, previous: revision.records});
    }
    return revision;
  }
}
