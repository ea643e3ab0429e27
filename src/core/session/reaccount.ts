import {Edges} from '../log/Edges';
import {MachineLog} from '../log/MachineLog';
import {reckon} from '../log/reckon';
import {plainTankPlan} from './plan';
import type {SessionRecords} from './records';
import {recordsOf} from './recordsOf';
import {tankTotal, withAddedKg} from './totals';
import {anchorOf, type Memory} from './Weigher';

/** Two readings of the same log differ by less. */
const SAME_KG = 1;

const figuresOf = ({tanks, loads}: SessionRecords): number[] =>
  withAddedKg(
    tanks,
    loads.filter(load => !load.deleted),
  ).flatMap(tank => [tank.addedKg, tankTotal(tank).appliedKg]);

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
  const added = tanks.flatMap(({tankIndex}) => {
    const isFill = (load: {tankIndex: number; addedKg: number}): boolean =>
      load.tankIndex === tankIndex && load.addedKg > 0;
    let lateFills =
      logged.filter(isFill).length - measured.loads.filter(isFill).length;
    return saved.loads.filter(
      load =>
        load.tankIndex === tankIndex &&
        !loggedIds.includes(load.id) &&
        !logged.includes(load) &&
        (!isFill(load) || lateFills-- <= 0),
    );
  });
  return {...anew, tanks, loads: [...logged, ...added]};
}

/**
 * A saved session worked out again from every phone's log, once one of them has arrived late. `saved` includes
 * its deleted loads. Null if its figures stand.
 */
export function reaccounted(
  saved: SessionRecords,
  {equipment, pages, previous}: Memory,
): SessionRecords | null {
  const {session, tanks} = saved;
  const log = new MachineLog(
    {equipmentId: session.equipmentId, deviceId: '', newId: () => ''},
    0,
  );
  const anchor = anchorOf(previous);
  log.read(pages, anchor, equipment.widthM);
  const {timeline} = log;
  if (
    !timeline.said.some(
      said => said.kind === 'start' && said.sessionId === session.id,
    )
  ) {
    return null;
  }
  const books = reckon(timeline, new Edges(timeline), {
    courseIn: taps => taps.courseOf(session.id)!,
    tankCount: tanks.length,
    delivery: session.delivery,
    previous: anchor && {
      ...anchor,
      fixed: !log.anchored && previous!.session.measured !== null,
    },
  });
  // Once a split made in the cab is undone, the log's cuts are no longer the session's.
  const recut =
    !!session.partOf &&
    Math.abs(log.dateOf(books.course.startAt) - session.startedAt) > 1;
  if (books.course.closeAt === Infinity || recut) {
    return null;
  }
  // Nobody was asked about a fall that only now looks like a moved zero, so it stays product, as it was saved.
  for (const tank of books.tanks) {
    tank.offers = tank.offers.filter(
      ({likely, kg}) => likely !== 'zeroMoved' || kg > 0,
    );
  }
  const plan = {
    widthM: equipment.widthM,
    fieldHa: 0,
    tanks: tanks.map(tank => plainTankPlan(tank.productId, null)),
  };
  const read = recordsOf(
    saved,
    books,
    {plan, now: Infinity, dateOf: at => log.dateOf(at)},
    'finished',
  );
  const loggedIds = books.taps
    .all('load')
    .flatMap(load => load.parts.map(part => part.id));
  const anew = keepCorrections(saved, read, loggedIds);
  const before = figuresOf(saved);
  if (
    figuresOf(anew).every((kg, index) => Math.abs(kg - before[index]) < SAME_KG)
  ) {
    return null;
  }
  const {measuredAreaHa, finishedAt, flags} = anew.session;
  const gone = saved.loads.filter(
    ({id}) => !anew.loads.some(load => load.id === id),
  );
  return {
    session: {
      ...session,
      measuredAreaHa,
      finishedAt,
      flags: [...new Set([...flags, 'revised' as const])],
    },
    tanks: anew.tanks.map(
      ({startKg, endKg, unmeteredKg, lotId, notes}, index) => ({
        ...tanks[index],
        startKg,
        endKg,
        unmeteredKg,
        lotId,
        notes,
      }),
    ),
    loads: [
      ...anew.loads.map(load => ({deleted: false, ...load})),
      ...gone.map(load => ({...load, deleted: true})),
    ],
  };
}
