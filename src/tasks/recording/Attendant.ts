import type {Stop} from '../../core/ports/common';
import {followCorrection} from '../../core/session/entries';
import type {Session} from '../../core/records/types';
import type {LiveSession} from '../../core/session/LiveSession';
import {resumeSession} from '../../core/session/opening';
import type {SessionRecords} from '../../core/session/records';
import type {Commit} from '../../database/Database';
import {lastArrival, readPages} from '../../database/log';
import {readSession} from '../../database/sessions';
import {CLOCK_AHEAD} from '../backup/Backup';
import {oneAtATime} from '../oneAtATime';
import type {ScaleFeed} from '../scale/ScaleFeed';
import {openSessions} from '../scale/selection';
import {readLegacy} from './legacy';
import {readPrevious, readWeigher} from './readMemory';
import {PLAN_TABLES, readPlan} from './readPlan';
import {Recording, type Cab, type Shown} from './Recording';

const SESSION_TABLES = ['sessions', 'tankAssignments', 'loadEvents'];

/** Keeps a recording of whichever machine this phone is on, and keeps it abreast of the database. */
export class Attendant {
  recording: Recording | null = null;
  private readonly rounds = oneAtATime(() => this.attend());
  private stops: Stop[] = [];
  private arrival = '';
  private overtakenId = '';
  private changed = new Set<string>();

  constructor(
    private readonly workspace: Cab,
    private readonly scale: ScaleFeed,
    private readonly onShow: (shown: Shown | null) => void,
  ) {}

  async start(): Promise<void> {
    // What fails here is tried again at the next change.
    const catchUp = (): Promise<void> => this.catchUp().catch(() => {});
    this.stops = [
      this.scale.store.subscribe(
        (state, before) => state.equipment !== before.equipment && catchUp(),
      ),
      this.workspace.database.subscribe(({origin, tables}: Commit) => {
        const news = tables.filter(
          table =>
            [...SESSION_TABLES, ...PLAN_TABLES].includes(table) ||
            (table === 'logPages' && origin === 'sync'),
        );
        news.forEach(table => this.changed.add(table));
        if (news.length) {
          void catchUp();
        } else if (origin === 'sync' && !tables.length) {
          this.noteClock().catch(() => {});
        }
      }),
    ];
    await this.catchUp();
  }

  async stop(): Promise<void> {
    this.stops.forEach(stop => stop());
    this.stops = [];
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
    this.tellIfOvertaken(recording);
  }

  async resume(
    recording: Recording,
    stored: SessionRecords,
    cause: 'appClosed' | 'takenOver',
  ): Promise<void> {
    const {database, deviceId} = this.workspace;
    const {weigher} = recording;
    await this.recall(recording, stored.session, cause === 'takenOver');
    const logged = weigher.books().taps.courseOf(stored.session.id);
    const {records, legacy} = logged
      ? {records: stored, legacy: null}
      : await readLegacy(database, stored);
    const takeOvers =
      (records.session.takeOvers ?? 0) + Number(cause === 'takenOver');
    const session = {...records.session, deviceId, takeOvers};
    await this.take(
      recording,
      resumeSession(weigher, {...records, session}, cause, legacy),
    );
  }

  private async leave(): Promise<void> {
    const {recording} = this;
    this.recording = null;
    this.onShow(null);
    await recording?.stop();
  }

  private async attend(): Promise<void> {
    const {workspace, scale, changed} = this;
    const {database, deviceId} = workspace;
    const {equipment} = scale.store.getState();
    this.changed = new Set();
    if (
      this.recording?.live ||
      (this.recording && this.recording.equipmentId === equipment?.id)
    ) {
      return this.follow(this.recording, changed);
    }
    await this.leave();
    if (equipment && this.stops.length) {
      const open = (await openSessions(database)).find(
        session =>
          session.equipmentId === equipment.id && session.deviceId === deviceId,
      );
      const weigher = await readWeigher(workspace, equipment, open);
      const recording = new Recording(
        workspace,
        scale,
        equipment.id,
        weigher,
        this.onShow,
      );
      recording.start();
      this.recording = recording;
      await this.noteClock();
      if (open) {
        await this.resume(
          recording,
          await readSession(database, open.id),
          'appClosed',
        );
      }
    }
  }

  private async follow(
    recording: Recording,
    changed: Set<string>,
  ): Promise<void> {
    const {database, deviceId} = this.workspace;
    const stored =
      recording.live &&
      (await database.get('sessions', recording.live.base.session.id));
    if (stored && stored.deviceId !== deviceId) {
      await this.letGo(recording, stored);
    }
    await this.recall(
      recording,
      recording.live?.base.session,
      changed.has('logPages') && (await this.hasNewPages(recording)),
    );
    const {live} = recording;
    if (live && PLAN_TABLES.some(table => changed.has(table))) {
      live.replan(await readPlan(database, live.records));
    }
    await recording.act(() => {});
    this.tellIfOvertaken(recording);
  }

  /** Each backup measures the phone's date against the server's. The log keeps the date that it began with. */
  private async noteClock(): Promise<void> {
    const {
      database,
      devices: {clock},
    } = this.workspace;
    const aheadMs = await database.localState<number>(CLOCK_AHEAD);
    const weigher = this.recording?.weigher;
    if (weigher && aheadMs !== null) {
      weigher.log.clockAheadMs =
        aheadMs +
        weigher.dateAt(clock.monotonicMs()) -
        Math.round(clock.wallMs());
    }
  }

  /** Most of what arrives is of other machines, and reading a day's log anew is slow. */
  private async hasNewPages({equipmentId}: Recording): Promise<boolean> {
    const {database, deviceId} = this.workspace;
    const before = this.arrival;
    const row = await lastArrival(database, equipmentId, deviceId);
    this.arrival = `${equipmentId} ${row}`;
    return this.arrival !== before;
  }

  private tellIfOvertaken({live, weigher}: Recording): void {
    const id = live?.base.session.id;
    if (id && weigher.tapped.course.overtaken && id !== this.overtakenId) {
      this.overtakenId = id;
      this.workspace.notifier.notify(
        'Save this field',
        'Another phone has since started a field on this machine, so this one ended there.',
      );
    }
  }

  /** The session is another phone's now. What this one logged of it still counts. */
  private async letGo(recording: Recording, stored: Session): Promise<void> {
    const {weigher, journal} = recording;
    const closed = stored.finishedAt !== null;
    if (closed && !weigher.tapped.course.overtaken) {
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

  private async recall(
    recording: Recording,
    open: SessionRecords['session'] | undefined,
    newPages: boolean,
  ): Promise<void> {
    const {database} = this.workspace;
    const {weigher, equipmentId, journal} = recording;
    const known = weigher.previous;
    await journal.write();
    const previous = await readPrevious(database, equipmentId, open);
    const equipment = (await database.get('equipment', equipmentId))!;
    const anew = newPages || weigher.needsPages({equipment, previous});
    const pages = anew
      ? await readPages(database, equipmentId, previous?.session ?? null)
      : undefined;
    // A Save or a revision meanwhile knows better, and brings another round.
    if (weigher.previous !== known) {
      this.arrival = '';
      this.changed.add('logPages');
    } else {
      if (
        recording.live &&
        known &&
        previous?.session.id === known.session.id
      ) {
        followCorrection(recording.live, known, previous);
      }
      weigher.recall({equipment, previous, pages});
    }
  }
}
