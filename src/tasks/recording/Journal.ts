import type {Change} from '../../core/records/types';
import type {LiveSession} from '../../core/session/LiveSession';
import {changesOf, type SessionRecords} from '../../core/session/records';
import type {Weigher} from '../../core/session/Weigher';
import type {Database} from '../../database/Database';
import {localStateStatement} from '../../database/statements';
import {oneAtATime} from '../oneAtATime';
import {CHECKPOINT} from './legacy';

/** Twelve hours of two tanks, should the phone's storage stay full. Amounts do not depend on samples. */
const MAX_SAMPLES = 17_280;
/** The area grows all the time. The records, which are backed up at each change, follow it this often. */
const ROUTINE_MS = 60_000;
/** With nothing new in it but more of the same, the log is written this often. */
const LOG_MS = {busy: 15_000, parked: 600_000};

/** What must be written at once if it changes. Weights sharpen by grams for minutes. */
function essenceOf({table, record}: Change): string {
  if (table === 'tankAssignments') {
    return JSON.stringify([
      record.lotId,
      record.startKg && Math.round(record.startKg),
    ]);
  }
  return JSON.stringify(
    table === 'loadEvents'
      ? [record.sessionId, record.deleted, Math.round(record.addedKg)]
      : {...record, measuredAreaHa: null},
  );
}

const keyOf = ({table, record}: Change): string => `${table} ${record.id}`;

/**
 * Writes a machine's log with its open session's records and samples, in one transaction. Each write holds
 * whatever differs from the last that succeeded, so the next one makes good a failure.
 */
export class Journal {
  live: LiveSession | null = null;
  private readonly writes = oneAtATime(() => this.commit());
  private readonly written = new Map<string, string>();
  private waiting: Change[] = [];
  private samples: Change[] = [];
  private compared: SessionRecords | undefined;
  private closing: SessionRecords | null = null;
  private last = {revision: 0, atMs: -Infinity, routineAtMs: -Infinity};

  constructor(
    private readonly database: Database,
    private readonly weigher: Weigher,
  ) {}

  get behind(): boolean {
    const {log, nowMs, segment} = this.weigher;
    const waitMs = segment.standing && !this.live ? LOG_MS.parked : LOG_MS.busy;
    return (
      this.waiting.length > 0 ||
      !!this.live?.sampler.count ||
      (log.hasNews &&
        (log.timeline.revision !== this.last.revision ||
          nowMs - this.last.atMs >= waitMs)) ||
      this.hasChanged()
    );
  }

  /** They join the next write. */
  add(...changes: Change[]): void {
    this.waiting.push(...changes);
  }

  write(): Promise<void> {
    return this.writes.request();
  }

  /** Writes these in place of the open session's records. If that fails, the session is still open. */
  async close(records: SessionRecords): Promise<void> {
    this.closing = records;
    try {
      await this.write();
      this.live = null;
      this.written.clear();
    } finally {
      this.closing = null;
    }
  }

  private async commit(): Promise<void> {
    const {live, weigher, waiting, closing} = this;
    const {log, nowMs} = weigher;
    const routine =
      !!live?.applying && nowMs - this.last.routineAtMs >= ROUTINE_MS;
    const changed = closing ? changesOf(closing) : this.unwritten(routine);
    const taken = (live?.sampler.take() ?? []).map((record): Change => ({
      table: 'samples',
      record,
    }));
    const samples = [...this.samples, ...taken].slice(-MAX_SAMPLES);
    const pages = log.toWrite();
    const changes = [
      ...waiting,
      ...changed,
      ...pages.records.map((record): Change => ({table: 'logPages', record})),
      ...samples,
    ];
    const {revision} = log.timeline;
    [this.waiting, this.samples] = [[], []];
    if (!changes.length) {
      return;
    }
    try {
      const first = live && !this.written.size;
      await this.database.save(
        changes,
        first ? [localStateStatement(CHECKPOINT, null)] : [],
      );
    } catch (error) {
      [this.waiting, this.samples] = [[...waiting, ...this.waiting], samples];
      throw error;
    }
    pages.done();
    changed.forEach(change =>
      this.written.set(keyOf(change), essenceOf(change)),
    );
    this.last = {
      revision,
      atMs: nowMs,
      routineAtMs: routine ? nowMs : this.last.routineAtMs,
    };
  }

  private hasChanged(): boolean {
    const records = this.live?.records;
    const changed =
      records !== this.compared && this.unwritten(false).length > 0;
    this.compared = changed ? undefined : records;
    return changed;
  }

  private unwritten(routine: boolean): Change[] {
    const records = this.live?.records;
    const tanks = records?.tanks.map(tank => ({...tank, endKg: null})) ?? [];
    return (records ? changesOf({...records, tanks}) : []).filter(
      change =>
        (routine && change.table !== 'loadEvents') ||
        this.written.get(keyOf(change)) !== essenceOf(change),
    );
  }
}
