import {isVoid, endsWith, lastFieldSpans, type Ending} from '../log/ending';
import {rounded} from '../log/arithmetic';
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

const causeOf = ({visitorKg}: Ending): string =>
  visitorKg > MATTERS.kg ? 'visitor' : 'later';

/**
 * The last saved session with what the log has shown since: somebody stepping off, or the level ground after a
 * Finish under way. Null if that changes nothing worth having.
 */
function revised(
  saved: SessionRecords,
  books: Books,
  widthM: number | null,
): Revision | null {
  const {previous, previousEndings, pasts} = books;
  const totals = withAddedKg(saved.tanks, saved.loads).map(
    tank => tankTotal(tank).appliedKg,
  );
  const [worked] = previous ? lastFieldSpans(books.taps, previous.course) : [];
  const grew =
    !!worked &&
    !saved.tanks.some(tank =>
      tank.notes?.some(note => note.cause === 'afterFinish'),
    );
  let {loads} = saved;
  let [changed, matters] = [false, false];
  const tanks = saved.tanks.map((tank, index) => {
    const ending = previousEndings[index];
    if (!previous || !ending || tank.endKg === null) {
      return tank;
    }
    const movedKg = ending.kg - tank.endKg;
    if (!beyond(movedKg, totals[index], WORTH)) {
      return tank;
    }
    // A fill that was weighed with them on the frame gives up their weight too.
    let filledKg = 0;
    for (const load of pasts[index].loads) {
      const {said, saidKg, seenKg, parts} = load;
      const weighed = Math.abs(saidKg - (said.weighedKg ?? Infinity)) < 0.5;
      const recent =
        (said.span?.[0] ?? 0) > ending.at - VISIT_MS &&
        endsWith(load, previous.course, index);
      for (const part of weighed && recent && saidKg - seenKg > MATTERS.kg
        ? parts
        : []) {
        loads = loads.map(old => {
          const addedKg = isVoid(load)
            ? 0
            : rounded((part.addedKg * seenKg) / saidKg, 1);
          if (old.id !== part.id) {
            return old;
          }
          filledKg += addedKg - old.addedKg;
          return addedKg ? {...old, addedKg} : {...old, deleted: true};
        });
      }
    }
    changed = true;
    matters ||=
      beyond(movedKg, totals[index], MATTERS) ||
      beyond(filledKg, totals[index], MATTERS);
    const notes = tank.notes ?? [];
    const earlierKg = notes
      .filter(note => note.on === 'end')
      .reduce((kg, note) => kg + note.kg, 0);
    const note = {
      on: 'end',
      cause: worked ? ('afterFinish' as const) : causeOf(ending),
      kg: rounded(earlierKg + movedKg, 1),
    };
    return {
      ...tank,
      endKg: ending.kg,
      notes: [note, ...notes.filter(({on}) => on !== 'end')].slice(
        0,
        MAX_NOTES,
      ),
    };
  });
  const {session} = saved;
  const flags = matters
    ? [...new Set([...session.flags, 'revised' as const])]
    : session.flags;
  const measuredAreaHa =
    session.measuredAreaHa &&
    session.measuredAreaHa +
      (grew ? hectares(books.ground.workedM(...worked), widthM) : 0);
  return changed
    ? {
        records: {session: {...session, flags, measuredAreaHa}, tanks, loads},
        matters,
      }
    : null;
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
      weigher.previous = revision.records;
      weigher.recall({});
    }
    return revision;
  }
}
