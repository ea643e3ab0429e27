import type {Statement} from '../../core/ports/storage';
import {
  MAX_PAGE_RECORDS,
  type PullReply,
  type PushReply,
  type WireEntry,
} from '../../core/sync/wire';
import type {Commit} from '../../database/Database';
import {adoptStatements} from '../../database/incoming';
import {
  answerStatements,
  markAllDirty,
  nextOf,
  nextRecords,
  type Page,
} from '../../database/outgoing';
import {localStateStatement} from '../../database/statements';
import {hasStatus, isUnanswered} from '../ServerClient';
import type {Workspace} from '../Workspace';

const CURSOR = 'backup.cursor';
export const RESTORING = 'backup.restoring';
const TIMEOUT_MS = 20_000;
const MIN_PAGE_RECORDS = 10;
const SERVER_RESTORED = 409;
const TOO_LARGE = 413;

export type Restoring = {received: number; total: number} | null;

/** Unlike `Promise.all` it fails only once both have ended, so that neither runs on into the next backup. */
async function bothEnded<Result>(
  first: Promise<void>,
  second: Promise<Result>,
): Promise<Result> {
  await Promise.allSettled([first, second]);
  await first;
  return second;
}

/**
 * Trades pages of records with the server. Each reply is saved with its cursor in one short transaction,
 * while the server works on the next call. A reply that is never saved is only asked for again.
 */
export class Exchange {
  /** How far this phone's clock was ahead of the server's at the last reply. */
  clockAheadMs: number | null = null;
  /** Pages shrink until they get through a weak signal, and grow while they go quickly. */
  private pageRecords: number;
  private cursor = '';
  /** The server may have records that this phone has not. */
  private behind = true;
  private restoring: Restoring = null;
  private saveReply: (() => Promise<void>) | null = null;
  private abandoning = new AbortController();

  constructor(
    private readonly workspace: Workspace,
    private readonly onReceived = (_restoring: Restoring): void => {},
    private readonly mostRecords = MAX_PAGE_RECORDS,
  ) {
    this.pageRecords = mostRecords;
  }

  /** Resolves when nothing is left to send or fetch. One run at a time. */
  async run(): Promise<void> {
    const {database} = this.workspace;
    this.abandoning = new AbortController();
    try {
      await this.trade((await database.localState<string>(CURSOR)) ?? '');
    } catch (error) {
      if (!hasStatus(error, SERVER_RESTORED)) {
        throw error;
      }
      // The old cursor is kept until the end, so that the server asks again if this is cut short.
      await markAllDirty(database);
      await this.save([], [], '');
      await this.trade('');
    }
  }

  /** Fails the run without waiting for the server. Whatever was on its way is safe to send again. */
  abandon(): void {
    this.abandoning.abort();
  }

  /** Turn about, so that no backlog in one direction holds up a finished session in the other. */
  private async trade(cursor: string): Promise<void> {
    const {database} = this.workspace;
    this.cursor = cursor;
    this.behind = true;
    this.saveReply = null;
    this.restoring = await database.localState(RESTORING);
    let pulls = 0;
    let samples = await nextOf(database, 'samples', this.pageRecords);
    while (samples.entries.length || this.behind) {
      await this.pushRecords();
      if (samples.entries.length) {
        samples = await bothEnded(this.push(samples), this.readAfter(samples));
      }
      if (this.behind) {
        await this.pull(pulls++ === 0);
      }
    }
    await this.saveLastReply();
  }

  /** Sends all that waits but samples. What is saved during the last page waits for the next turn or run. */
  private async pushRecords(): Promise<void> {
    const page = await nextRecords(this.workspace.database, this.pageRecords);
    if (page.entries.length) {
      await this.push(page);
      await this.saveLastReply();
    }
    return page.full ? this.pushRecords() : undefined;
  }

  private async readAfter({entries, full}: Page): Promise<Page> {
    const {id} = entries[entries.length - 1].record;
    return full
      ? nextOf(this.workspace.database, 'samples', this.pageRecords, id)
      : {entries: [], full};
  }

  private async push({entries}: Page): Promise<void> {
    const {cursor, refused, winners} = await this.call<PushReply>(
      '/sync/push?all=true',
      {cursor: this.cursor, records: entries},
    );
    // No screen needs reading again for each page of a season's samples.
    const quiet = entries[0].table === 'samples' && !refused.length;
    this.saveReply = () => {
      const marks = answerStatements(entries, refused, this.now());
      return this.save(marks, winners, cursor, quiet ? [] : ['syncMeta']);
    };
  }

  private async pull(count: boolean): Promise<void> {
    const since = this.cursor;
    const {records, cursor, more, remaining} = await this.call<PullReply>(
      `/sync/pull?all=true&since=${since}&limit=${this.pageRecords}&count=${count}`,
    );
    const received = (this.restoring?.received ?? 0) + records.length;
    const total = remaining
      ? received + remaining
      : Math.max(this.restoring?.total ?? 0, received + 1);
    this.restoring = more ? {received, total} : null;
    this.onReceived(this.restoring);
    if (cursor !== since) {
      const progress = localStateStatement(RESTORING, this.restoring);
      this.saveReply = () => this.save([progress], records, cursor);
    }
  }

  private async call<Reply extends PushReply | PullReply>(
    path: string,
    body?: object,
  ): Promise<Reply> {
    const {server, devices} = this.workspace;
    const slowAtMs = devices.clock.monotonicMs() + TIMEOUT_MS / 4;
    const answer = server.call<Reply>(body ? 'POST' : 'GET', path, body, {
      timeoutMs: TIMEOUT_MS,
      signal: this.abandoning.signal,
    });
    try {
      const reply = await bothEnded(this.saveLastReply(), answer);
      this.resizePages(devices.clock.monotonicMs() < slowAtMs ? 1.25 : 1);
      this.cursor = reply.cursor;
      this.behind = reply.more;
      this.clockAheadMs = reply.now ? this.now() - Date.parse(reply.now) : null;
      return reply;
    } catch (error) {
      if (isUnanswered(error) || hasStatus(error, TOO_LARGE)) {
        this.resizePages(0.25);
      }
      throw error;
    }
  }

  private resizePages(factor: number): void {
    const records = Math.max(MIN_PAGE_RECORDS, this.pageRecords * factor);
    this.pageRecords = Math.min(this.mostRecords, Math.round(records));
  }

  private async saveLastReply(): Promise<void> {
    const {saveReply} = this;
    this.saveReply = null;
    await saveReply?.();
  }

  private save(
    marks: Statement[],
    adopted: WireEntry[],
    cursor: string,
    marked: Commit['tables'] = [],
  ): Promise<void> {
    const statements = adoptStatements(adopted, this.now());
    const tables = [...new Set(adopted.map(entry => entry.table)), ...marked];
    return this.workspace.database.commit(
      [...marks, ...statements, localStateStatement(CURSOR, cursor)],
      {tables, origin: 'sync'},
    );
  }

  private now(): number {
    return Math.round(this.workspace.devices.clock.wallMs());
  }
}
