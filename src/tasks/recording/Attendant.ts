import type {Stop} from '../../core/ports/common';
import type {Session} from '../../core/records/types';
import {followCorrection} from '../../core/session/entries';
import {LiveSession} from '../../core/session/LiveSession';
import type {SessionRecords} from '../../core/session/records';
import {anchorOf, Weigher, type Memory} from '../../core/session/Weigher';
import {lastArrival, lastPageSeq, readPages} from '../../database/log';
import {readPlan} from '../../database/plans';
import {
  lastSessionOf,
  readPrevious,
  readSession,
} from '../../database/sessions';
import {CLOCK_AHEAD} from '../backup/Backup';
import {oneAtATime} from '../oneAtATime';
import type {ScaleFeed} from '../scale/ScaleFeed';
import {openSessions} from '../scale/selection';
import type {Workspace} from '../Workspace';
import {carryIntoLog} from './legacy';
import {Recording, type Shown} from './Recording';

const SESSION_TABLES = ['sessions', 'tankAssignments', 'loadEvents'];
const FOLLOWED = [...SESSION_TABLES, 'equipment', 'fields', 'products', 'lots'];

type Open = SessionRecords['session'];
type Stored = Memory & {arrival: number};

/** While this stays the same, so would the log, and reading a day of it anew is slow. */
const bearingOf = (
  {arrival, equipment, previous}: Stored,
  {log}: Weigher,
): string =>
  JSON.stringify([
    arrival,
    equipment.widthM,
    log.anchored ? anchorOf(previous) : previous?.session.id,
  ]);

/** Keeps a recording of whichever machine this phone is on, and keeps it abreast of the database. */
export class Attendant {
  recording: Recording | null = null;
  private readonly rounds = oneAtATime(() => this.attend());
  private stops: Stop[] = [];
  private readFor = '';
  private overtaken: LiveSession | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
    private readonly onShow: (shown: Shown) => void,
  ) {}

  start(): Promise<void> {
    // What fails here is tried again at the next change.
    const catchUp = (): Promise<void> => this.catchUp().catch(() => {});
    this.stops = [
      this.scale.store.subscribe(
        (state, before) => state.equipment !== before.equipment && catchUp(),
      ),
      this.workspace.database.subscribe(({origin, tables}) => {
        const pulled = origin === 'sync' && tables.includes('logPages');
        if (pulled || tables.some(table => FOLLOWED.includes(table))) {
          void catchUp();
        } else if (origin === 'sync' && !tables.length) {
          this.noteClock().catch(() => {});
        }
      }),
    ];
    return this.catchUp();
  }

  async stop(): Promise<void> {
    this.stops.splice(0).forEach(stop => stop());
    await this.rounds.idle();
    await this.leave();
  }

  /** Resolves once the recording is of the selected machine, as the database has it now. */
  catchUp(): Promise<void> {
    return this.rounds.request();
  }

  /** Makes this the open session. */
  async take(recording: Recording, live: LiveSession): Promise<void> {
    live.replan(await readPlan(this.workspace.database, live.records));
    await recording.act(() => (recording.journal.live = live));
  }

  async resume(
    recording: Recording,
    id: string,
    cause: 'appClosed' | 'takenOver',
  ): Promise<void> {
    const {database, deviceId} = this.workspace;
    const {weigher} = recording;
    const stored = await readSession(database, id);
    await this.recall(recording, stored.session);
    const records = weigher.standing.taps.courseOf(id)
      ? stored
      : await carryIntoLog(database, weigher, stored);
    const takeOvers =
      (records.session.takeOvers ?? 0) + Number(cause === 'takenOver');
    const live = LiveSession.resume(weigher, records, cause);
    live.edit({deviceId, takeOvers});
    await this.take(recording, live);
    this.tellIfOvertaken(recording);
  }

  private async attend(): Promise<void> {
    const {recording} = this;
    const {equipment} = this.scale.store.getState();
    if (
      recording &&
      (recording.live || recording.equipmentId === equipment?.id)
    ) {
      return this.follow(recording);
    }
    await this.leave();
    if (equipment && this.stops.length) {
      await this.arrive(equipment.id);
    }
  }

  private async arrive(equipmentId: string): Promise<void> {
    const {workspace, scale, onShow} = this;
    const {database, devices, deviceId} = workspace;
    const open = (await openSessions(database)).find(
      each => each.equipmentId === equipmentId && each.deviceId === deviceId,
    );
    const memory = await this.readMemory(equipmentId, open);
    const pages = await readPages(
      database,
      equipmentId,
      memory.previous?.session,
    );
    const lastSeq = await lastPageSeq(database, equipmentId, deviceId);
    const weigher = new Weigher(
      {equipmentId, deviceId, newId: () => devices.newId()},
      {...memory, pages, lastSeq, openSince: open?.startedAt},
      {
        wallMs: Math.round(devices.clock.wallMs()),
        monotonicMs: devices.clock.monotonicMs(),
      },
    );
    this.readFor = bearingOf(memory, weigher);
    this.recording = new Recording(
      workspace,
      scale,
      equipmentId,
      weigher,
      onShow,
    );
    await this.noteClock();
    if (open) {
      await this.resume(this.recording, open.id, 'appClosed');
    }
  }

  private async leave(): Promise<void> {
    const {recording} = this;
    this.recording = null;
    this.onShow({status: null, idle: null});
    await recording?.stop();
  }

  private async follow(recording: Recording): Promise<void> {
    const {database, deviceId} = this.workspace;
    const id = recording.live?.base.session.id;
    const stored = id && (await database.get('sessions', id));
    if (stored && stored.deviceId !== deviceId) {
      await this.letGo(recording, stored);
    }
    await this.recall(recording, recording.live?.base.session);
    const {live} = recording;
    live?.replan(await readPlan(database, live.records));
    await recording.act(() => {});
    this.tellIfOvertaken(recording);
  }

  /** The session is another phone's now. What this one logged of it still counts. */
  private async letGo(recording: Recording, stored: Session): Promise<void> {
    const {weigher, journal} = recording;
    const closed = stored.finishedAt !== null;
    if (closed && !weigher.standing.course.overtaken) {
      weigher.say({kind: 'pause'});
      weigher.say({kind: 'close', sessionId: stored.id});
    }
    journal.live = weigher.open = null;
    this.workspace.notifier.notify(
      'Field taken over',
      closed
        ? 'Another phone has finished this field. What this one weighed is added to it.'
        : 'Another phone is now recording this field.',
    );
    if (!closed) {
      // A scale talks to one phone at a time.
      await this.scale.select(null);
    }
  }

  private async readMemory(equipmentId: string, open?: Open): Promise<Stored> {
    const {database, deviceId} = this.workspace;
    return {
      equipment: (await database.get('equipment', equipmentId))!,
      previous: await (open
        ? readPrevious(database, open)
        : lastSessionOf(database, equipmentId)),
      arrival: await lastArrival(database, equipmentId, deviceId),
    };
  }

  private async recall(recording: Recording, open?: Open): Promise<void> {
    const {weigher, equipmentId, journal} = recording;
    const known = weigher.previous;
    await journal.write();
    const memory = await this.readMemory(equipmentId, open);
    const {previous} = memory;
    if (bearingOf(memory, weigher) !== this.readFor) {
      const {database} = this.workspace;
      memory.pages = await readPages(database, equipmentId, previous?.session);
    }
    // A Save or a revision meanwhile knows better, and brings another round.
    if (weigher.previous !== known) {
      return;
    }
    if (recording.live && known && previous?.session.id === known.session.id) {
      followCorrection(recording.live, known, previous);
    }
    weigher.recall(memory);
    this.readFor = bearingOf(memory, weigher);
  }

  /** Each backup measures the phone's date against the server's. The log keeps the date that it began with. */
  private async noteClock(): Promise<void> {
    const {database, devices} = this.workspace;
    const aheadMs = await database.localState<number>(CLOCK_AHEAD);
    const weigher = this.recording?.weigher;
    if (weigher && aheadMs !== null) {
      const logMs = weigher.dateAt(devices.clock.monotonicMs());
      weigher.log.clockAheadMs =
        aheadMs + logMs - Math.round(devices.clock.wallMs());
    }
  }

  private tellIfOvertaken({live}: Recording): void {
    if (live?.standing.course.overtaken && live !== this.overtaken) {
      this.overtaken = live;
      this.workspace.notifier.notify(
        'Save this field',
        'Another phone has since started a field on this machine, so this one ended there.',
      );
    }
  }
}
