import type {Statement} from '../../core/ports/storage';
import {
  MAX_PAGE_RECORDS,
  toWire,
  type PullReply,
  type PushReply,
  type WireEntry,
} from '../../core/sync/wire';
import type {Commit} from '../../database/Database';
import {localStateStatement} from '../../database/statements';
import {nextPage} from '../../database/syncReads';
import {
  acknowledgeStatements,
  adoptStatements,
  markAllDirty,
  refuseStatements,
} from '../../database/syncWrites';
import {ServerError} from '../ServerClient';
import type {Workspace} from '../Workspace';

const CURSOR = 'backup.cursor';
const PAGE_TIMEOUT_MS = 20_000;
const MIN_PAGE_RECORDS = 10;
const SERVER_RESTORED = 409;
const TOO_LARGE = 413;

export interface Progress {
  onSamplesSent(count: number): void;
  onReceived(count: number, total: number): void;
}

/** Trades pages of records with the server. Each page and its cursor are saved in one short transaction. */
export class Exchange {
  private pageRecords = MAX_PAGE_RECORDS;
  private cursor = '';
  private abandoned = false;
  private dropCall: (() => void) | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly progress: Progress,
  ) {}

  /** Resolves when nothing is left to send or fetch. One run at a time. */
  async run(): Promise<void> {
    const {database} = this.workspace;
    this.abandoned = false;
    this.cursor = (await database.localState<string>(CURSOR)) ?? '';
    try {
      await this.trade();
    } catch (error) {
      if (!(error instanceof ServerError && error.status === SERVER_RESTORED)) {
        throw error;
      }
      // The old cursor is kept until the end, so that the server asks again if this is cut short.
      await markAllDirty(database);
      await this.save([], [], '');
      await this.trade();
    }
  }

  /** Fails the run without waiting for the server. Whatever was on its way is safe to send again. */
  abandon(): void {
    this.abandoned = true;
    this.dropCall?.();
  }

  /** Turn about, so that no backlog in one direction holds up a finished session in the other. */
  private async trade(): Promise<void> {
    let received = 0;
    let total: number | null = null;
    for (let more = true; more;) {
      const filled = await this.pushPage();
      const reply: PullReply = await this.pullPage(total === null);
      received += reply.records.length;
      total ??= received + (reply.remaining ?? 0);
      if (reply.more) {
        this.progress.onReceived(received, Math.max(total, received + 1));
      }
      more = filled || reply.more;
    }
  }

  /** Sends until a page of samples has gone or nothing waits. True if more may be waiting. */
  private async pushPage(): Promise<boolean> {
    const limit = this.pageRecords;
    const page = await nextPage(this.workspace.database, limit);
    if (!page.length) {
      return false;
    }
    const {cursor, refused, winners} = await this.call<PushReply>(
      'POST',
      '/sync/push',
      {
        cursor: this.cursor,
        records: page.map(entry => ({
          ...entry,
          record: toWire(entry.table, entry.record),
        })),
      },
    );
    const refusedAt = new Set(refused.map(({index}) => index));
    const accepted = page.filter((_, index) => !refusedAt.has(index));
    const samples = page[0].table === 'samples';
    await this.save(
      [
        ...acknowledgeStatements(accepted, this.now()),
        ...refused.flatMap(({index, message}) =>
          refuseStatements(page[index], message),
        ),
      ],
      winners,
      cursor,
      // No screen needs reading again for each page of a season's samples.
      samples && !refused.length ? [] : ['syncMeta'],
    );
    if (!samples) {
      return this.pushPage();
    }
    this.progress.onSamplesSent(accepted.length);
    return page.length === limit;
  }

  private async pullPage(count: boolean): Promise<PullReply> {
    const reply = await this.call<PullReply>(
      'GET',
      `/sync/pull?since=${this.cursor}&limit=${this.pageRecords}&count=${count}`,
    );
    if (reply.cursor !== this.cursor) {
      await this.save([], reply.records, reply.cursor);
    }
    return reply;
  }

  private async save(
    marks: Statement[],
    adopted: WireEntry[],
    cursor: string,
    marked: Commit['tables'] = [],
  ): Promise<void> {
    await this.workspace.database.commit(
      [
        ...marks,
        ...adoptStatements(adopted, this.now()),
        localStateStatement(CURSOR, cursor),
      ],
      {
        tables: [...new Set(adopted.map(entry => entry.table)), ...marked],
        origin: 'sync',
      },
    );
    this.cursor = cursor;
  }

  /** Pages shrink until they get through a weak signal, and grow back while they go quickly. */
  private async call<Reply>(
    method: 'GET' | 'POST',
    path: string,
    body?: object,
  ): Promise<Reply> {
    const {server, devices} = this.workspace;
    const sentAtMs = devices.clock.monotonicMs();
    try {
      const reply = await new Promise<Reply>((resolve, reject) => {
        this.dropCall = () => reject(new Error('The backup was interrupted.'));
        if (this.abandoned) {
          this.dropCall();
        } else {
          server
            .call<Reply>(method, path, body, PAGE_TIMEOUT_MS)
            .then(resolve, reject);
        }
      });
      if (devices.clock.monotonicMs() - sentAtMs < PAGE_TIMEOUT_MS / 4) {
        this.resize(1.25);
      }
      return reply;
    } catch (error) {
      if (
        error instanceof ServerError &&
        (error.status === null || error.status === TOO_LARGE)
      ) {
        this.resize(0.25);
      }
      throw error;
    }
  }

  private resize(factor: number): void {
    this.pageRecords = Math.min(
      MAX_PAGE_RECORDS,
      Math.max(MIN_PAGE_RECORDS, Math.round(this.pageRecords * factor)),
    );
  }

  private now(): number {
    return Math.round(this.workspace.devices.clock.wallMs());
  }
}
