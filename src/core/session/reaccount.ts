import {lastOf} from '../log/arithmetic';
import {followers} from './boundaries';
import {AS_PART, firstSaved} from './correction';
import {flaggedRevised, type SessionRecords} from './records';
import {recordsOf} from './recordsOf';
import {areaPart, joined} from './split';
import {appliedKgOf, heldKgOf, ownAreaHa, withAddedKg} from './totals';
import {Weigher, type Memory} from './Weigher';

/*
 * What another phone's news does to a saved session. `parts` is that session with its deleted loads, after any that
 * were split off it. The two exports return the parts anew, or null if they stand.
 */

/** Two readings of the same log differ by less. */
const SAME_KG = 1;

const figuresOf = (records: SessionRecords): number[] => [
  ...withAddedKg(records.tanks, records.loads).map(tank => tank.addedKg),
  ...appliedKgOf(records),
];

/** What was corrected by hand stands, but a fill added by hand gives way to one that the log has brought since. */
function keepCorrections(
  saved: SessionRecords,
  anew: SessionRecords,
  loggedIds: string[],
): SessionRecords {
  const {measured} = saved.session;
  if (!measured) {
    return anew;
  }
  const tanks = anew.tanks.map((tank, index) => {
    const [now, was] = [saved.tanks[index], measured.tanks[index]];
    return {
      ...tank,
      lotId: now.lotId,
      startKg: now.startKg === was.startKg ? tank.startKg : now.startKg,
      endKg: now.endKg === was.endKg ? tank.endKg : now.endKg,
    };
  });
  const logged = anew.loads.map(
    load => saved.loads.find(({id}) => id === load.id) ?? load,
  );
  const byHand = saved.loads.filter(
    load => !loggedIds.includes(load.id) && !logged.includes(load),
  );
  const displaced = tanks.flatMap(({tankIndex}) => {
    const isFill = (load: {tankIndex: number; addedKg: number}): boolean =>
      load.tankIndex === tankIndex && load.addedKg > 0;
    const late =
      logged.filter(isFill).length - measured.loads.filter(isFill).length;
    return byHand.filter(isFill).slice(0, Math.max(0, late));
  });
  const kept = byHand.filter(load => !displaced.includes(load));
  return {...anew, tanks, loads: [...logged, ...kept]};
}

/** The session as every phone's log has it, or as it was saved if the log does not hold it. */
function readAnew(saved: SessionRecords, memory: Memory): SessionRecords {
  const {id, partOf, startedAt} = saved.session;
  const weigher = Weigher.of(saved, memory);
  const {taps} = weigher.standing;
  const course = taps.courseOf(id);
  // Once a split made in the cab is undone, the log's cuts are no longer the session's.
  const recut =
    course &&
    partOf &&
    Math.abs(weigher.log.dateOf(course.startAt) - startedAt) > 1;
  if (!course || course.closeAt === Infinity || recut) {
    return saved;
  }
  const books = weigher.reckon(course);
  // Nobody was asked about a fall that only now looks like a moved zero, so it stays product, as it was saved.
  for (const tank of books.tanks) {
    tank.offers = tank.offers.filter(
      ({likely, kg}) => likely !== 'zeroMoved' || kg > 0,
    );
  }
  const loggedIds = taps
    .all('load')
    .flatMap(load => load.parts.map(part => part.id));
  const read = recordsOf(saved, weigher, books, 'finished');
  const {session, tanks, loads} = keepCorrections(saved, read, loggedIds);
  const {measuredAreaHa, finishedAt, flags} = session;
  return {
    session: {...saved.session, measuredAreaHa, finishedAt, flags},
    tanks,
    loads: loads.map(load => ({deleted: false, ...load})),
  };
}

/** Shares out a session that has been worked out `anew`. A weighed boundary stays, and one by area keeps its share. */
function sharedOut(
  parts: SessionRecords[],
  whole: SessionRecords,
  anew: SessionRecords,
): SessionRecords[] {
  const [wasHa, nowHa] = [whole, anew].map(each => each.session.measuredAreaHa);
  const homeOf = ({id, at}: SessionRecords['loads'][number]): SessionRecords =>
    parts.slice(0, -1).find(part => part.loads.some(load => load.id === id)) ??
    parts.find(part => at <= part.session.finishedAt!) ??
    lastOf(parts)!;
  let movedKg = anew.tanks.map(
    (tank, index) => tank.startKg! - whole.tanks[index].startKg!,
  );
  return parts.map(part => {
    const {id, measuredAreaHa} = part.session;
    const ending = part === lastOf(parts) ? anew : part;
    const loads = anew.loads
      .filter(load => homeOf(load) === part)
      .map(load => ({...load, sessionId: id}));
    const heldKg = heldKgOf(part.tanks, loads);
    const share = ownAreaHa(part.session)! / ownAreaHa(whole.session)!;
    const tanks = part.tanks.map((tank, index) => ({
      ...tank,
      startKg: tank.startKg! + movedKg[index],
      endKg: tank.notes?.some(
        ({on, cause}) => on === 'end' && cause === 'byArea',
      )
        ? heldKg[index] + movedKg[index] - share * appliedKgOf(anew)[index]
        : ending.tanks[index].endKg,
    }));
    movedKg = tanks.map(({endKg}, index) => endKg! - part.tanks[index].endKg!);
    const session = {
      ...flaggedRevised(part.session),
      measuredAreaHa: areaPart(
        measuredAreaHa,
        wasHa && nowHa ? nowHa / wasHa : 1,
      ),
      finishedAt: ending.session.finishedAt,
    };
    return {session, tanks, loads};
  });
}

/** Once a log has arrived late. */
export function reaccounted(
  parts: SessionRecords[],
  memory: Memory,
): SessionRecords[] | null {
  const whole = parts.reduce((first, second) =>
    joined([first, second], first.session.fieldId),
  );
  const anew = readAnew(whole, memory);
  const [was, now] = [whole, anew].map(figuresOf);
  const same = now.every((kg, index) => Math.abs(kg - was[index]) < SAME_KG);
  if (parts.length === 1) {
    return same ? null : [{...anew, session: flaggedRevised(anew.session)}];
  }
  // A phone that did not know of the split may have recorded a fill under the whole's id.
  const {session, loads} = lastOf(parts)!;
  const strayed = loads.some(
    load => !load.deleted && load.at <= session.startedAt,
  );
  return same && !strayed ? null : sharedOut(parts, whole, same ? whole : anew);
}

const startsOf = ({tanks}: {tanks: {startKg: number | null}[]}): string =>
  tanks.map(tank => tank.startKg).join();

/**
 * Once a phone that did not know of a split has corrected the start weight. That lands on the last part, which kept
 * the id, and is moved to the part that it was meant for. `previous` is the session before them all.
 */
export function withLateStart(
  parts: SessionRecords[],
  previous: SessionRecords | null,
): SessionRecords[] | null {
  const [last, before] = [...parts].reverse();
  const {measured} = last.session;
  const meant = parts.find(
    part => measured && startsOf(firstSaved(part)) === startsOf(measured),
  );
  const notes = parts.flatMap(({tanks}) =>
    tanks.flatMap(tank => tank.notes ?? []),
  );
  if (!meant || meant === last || notes.some(({cause}) => cause === AS_PART)) {
    return null;
  }
  // Where the split came later, it has overwritten the correction. The end of the session before still has that.
  const lost = previous && meant === parts[0] && !meant.session.measured;
  const [followed = meant] = lost
    ? followers(firstSaved(previous), previous, [meant], 'after')
    : [];
  const cutTanks = last.tanks.map((tank, index) => ({
    ...tank,
    startKg: before.tanks[index].endKg,
  }));
  const tanks = followed.tanks.map((tank, index) => {
    const {startKg} = last.tanks[index];
    return startKg === cutTanks[index].startKg ? tank : {...tank, startKg};
  });
  const mended = {...meant, session: {...meant.session, measured}, tanks};
  const earlier = parts
    .slice(0, -1)
    .map(part => (part === meant ? mended : part));
  return startsOf(mended) === startsOf(meant)
    ? null
    : [...earlier, {...last, tanks: cutTanks}];
}
