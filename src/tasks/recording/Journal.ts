import type {Change} from '../../core/records/types';
import type {LiveSession} from '../../core/session/LiveSession';
import {changesOf, type SessionRecords} from '../../core/session/records';
import type {Weigher} from '../../core/session/Weigher';
import {same} from '../../core/sync/parts';
import type {Database} from '../../database/Database';
import {oneAtATime} from '../oneAtATime';

/** Twelve hours of two tanks, should the phone's storage stay full. Amounts do not depend on samples. */
const MAX_SAMPLES = 17_280;
/** The area grows all the time. The records, which are backed up at each change, follow it this often. */
const ROUTINE_MS = 60_000;
/** With nothing new in it but more of the same, the log is written this often. */
const LOG_MS = {busy: 15_000, parked: 600_000};

/** What must be written at once if it changes. Weights sharpen by grams for minutes. */
const essenceOf = (
  {session, tanks, loads}: SessionRecords,
  nowMs: number,
): string =>
  JSON.stringify([
    {...session, measuredAreaHa: null},
    session.state === 'applying' && Math.floor(nowMs / ROUTINE_MS),
    tanks.map(({lotId, startKg}) => [lotId, startKg && Math.round(startKg)]),
    loads.map(({id, addedKg}) => [id, Math.round(addedKg)]),
  ]);

/**
 * Writes a machine's log with its open session's records and samples, in one transaction. Each write holds
 * whatever differs from the last that succeeded, so the next one makes good a failure.
 */
export class Journal {
  private readonly writes = oneAtATime(() => this.commit());
  private waiting: Change[] = [];
  private logged = {revision: 0, atMs: -Infinity};
  /** The open session, with what was last written of it. */
  private open: {
    live: LiveSession;
    essence?: string;
    loads: SessionRecords['loads'];
    closed?: SessionRecords;
  } | null = null;

  constructor(
    private readonly database: Database,
    private readonly weigher: Weigher,
  ) {}

  get live(): LiveSession | null {
    return this.open?.live ?? null;
  }

  set live(live: LiveSession | null) {
    this.open = live && {live, loads: live.base.loads};
  }

  get behind(): boolean {
    const {open, logged} = this;
    const {log, nowMs, segment} = this.weigher;
    const waitMs = segment.standing && !open ? LOG_MS.parked : LOG_MS.busy;
    const logDue =
      log.timeline.revision !== logged.revision ||
      nowMs - logged.atMs >= waitMs;
    return (
      this.waiting.length > 0 ||
      (log.hasNews && logDue) ||
      (!!open && open.essence !== essenceOf(open.live.records, nowMs))
    );
  }

  /** They join the next write. */
  add(changes: Change[]): void {
    const full = this.waiting.length > MAX_SAMPLES;
    this.waiting.push(
      ...changes.filter(({table}) => !full || table !== 'samples'),
    );
  }

  write(): Promise<void> {
    return this.writes.request();
  }

  /** Writes these in place of the open session's records. If that fails, the session is still open. */
  async close(records: SessionRecords): Promise<void> {
    const open = this.open!;
    open.closed = records;
    try {
      await this.write();
      this.open = null;
    } finally {
      open.closed = undefined;
    }
  }

  private async commit(): Promise<void> {
    const {open} = this;
    const {log, nowMs} = this.weigher;
    const {revision} = log.timeline;
    const pages = log.toWrite();
    const taken = this.waiting.length;
    const changes = [
      ...this.waiting,
      ...pages.records.map((record): Change => ({table: 'logPages', record})),
    ];
    const records = open && (open.closed ?? open.live.records);
    const essence = records && essenceOf(records, nowMs);
    const changed = records && essence !== open.essence;
    if (changed) {
      // Any fill that is written has the stock checked again.
      const loads = records.loads.filter(
        load => !open.loads.some(old => same(old, load)),
      );
      changes.push(...changesOf({...records, loads}));
      // A load that hindsight has taken away. One that stays with the first part of a split is among the changes.
      const kept = [...records.loads, ...changes.map(({record}) => record)];
      for (const load of open.loads) {
        if (!kept.some(({id}) => id === load.id)) {
          changes.push({table: 'loadEvents', record: {...load, deleted: true}});
        }
      }
    }
    if (changes.length) {
      await this.database.save(changes);
      this.waiting.splice(0, taken);
      pages.done();
      this.logged = {revision, atMs: nowMs};
    }
    if (changed) {
      Object.assign(open, {essence, loads: records.loads});
    }
  }
}
