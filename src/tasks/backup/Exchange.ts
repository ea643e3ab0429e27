import type {Statement} from '../../core/ports/storage';
import type {PullReply, PushReply, WireEntry} from '../../core/sync/wire';
import type {Commit} from '../../database/Database';
import {localStateStatement} from '../../database/statements';
import {
  nextRecords,
  nextSamples,
  type Outgoing,
  type Page,
} from '../../database/syncReads';
import {
  acknowledgeStatements,
  adoptStatements,
  markAllDirty,
  refuseStatements,
} from '../../database/syncWrites';
import {hasStatus} from '../ServerClient';
import type {Workspace} from '../Workspace';
import {PageCalls} from './PageCalls';

const CURSOR = 'backup.cursor';
export const RESTORING = 'backup.restoring';
const SERVER_RESTORED = 409;

export interface Restoring {
  received: number;
  total: number;
}

interface Progress {
  onSamplesSent(count: number): void;
  onReceived(restoring: Restoring | null): void;
}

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
  private readonly calls: PageCalls;
  private cursor = '';
  /** The server may have records that this phone has not. */
  private behind = true;
  private restoring: Restoring | null = null;
  private saveReply: (() => Promise<void>) | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly progress: Progress,
  ) {
    this.calls = new PageCalls(workspace);
  }

  /** Resolves when nothing is left to send or fetch. One run at a time. */
  async run(): Promise<void> {
    const {database} = this.workspace;
    this.calls.resume();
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
    this.calls.abandon();
  }

  /** Turn about, so that no backlog in one direction holds up a finished session in the other. */
  private async trade(cursor: string): Promise<void> {
    this.cursor = cursor;
    this.behind = true;
    this.saveReply = null;
    this.restoring = await this.workspace.database.localState(RESTORING);
    let counted = false;
    let samples = await this.readSamples('');
    while (samples.records.length || this.behind) {
      await this.pushRecords();
      if (samples.records.length) {
        samples = await this.pushSamples(samples);
      }
      if (this.behind) {
        await this.pull(!counted);
        counted = true;
      }
    }
    await this.saveLastReply();
  }

  /** Sends all that waits but samples. What is saved during the last page waits for the next turn or run. */
  private async pushRecords(): Promise<void> {
    const {database} = this.workspace;
    const {records, full} = await nextRecords(database, this.calls.pageRecords);
    if (records.length) {
      await this.push(records);
      await this.saveLastReply();
    }
    return full ? this.pushRecords() : undefined;
  }

  private readSamples(afterId: string): Promise<Page> {
    return nextSamples(
      this.workspace.database,
      this.calls.pageRecords,
      afterId,
    );
  }

  /** Gives the page after this one. */
  private pushSamples({records, full}: Page): Promise<Page> {
    return bothEnded(
      this.push(records),
      full
        ? this.readSamples(records[records.length - 1].id)
        : Promise.resolve({records: [], full}),
    );
  }

  private async push(page: Outgoing[]): Promise<void> {
    const {cursor, refused, winners} = await this.call<PushReply>(
      'POST',
      '/sync/push?all=true',
      {cursor: this.cursor, records: page.map(({entry}) => entry)},
    );
    const refusedAt = new Set(refused.map(({index}) => index));
    const accepted = page.filter((_, index) => !refusedAt.has(index));
    // No screen needs reading again for each page of a season's samples.
    const quiet = page[0].table === 'samples' && !refused.length;
    this.saveReply = async () => {
      const marks = [
        ...acknowledgeStatements(accepted, this.now()),
        ...refused.flatMap(({index, message}) =>
          refuseStatements(page[index], message),
        ),
      ];
      await this.save(marks, winners, cursor, quiet ? [] : ['syncMeta']);
      if (quiet) {
        this.progress.onSamplesSent(page.length);
      }
    };
  }

  private async pull(count: boolean): Promise<void> {
    const since = this.cursor;
    const {records, cursor, more, remaining} = await this.call<PullReply>(
      'GET',
      `/sync/pull?all=true&since=${since}&limit=${this.calls.pageRecords}&count=${count}`,
    );
    const received = (this.restoring?.received ?? 0) + records.length;
    const total = remaining
      ? received + remaining
      : Math.max(this.restoring?.total ?? 0, received + 1);
    const restoring = more ? {received, total} : null;
    this.restoring = restoring;
    this.progress.onReceived(restoring);
    if (cursor !== since) {
      const progress = localStateStatement(RESTORING, restoring);
      this.saveReply = () => this.save([progress], records, cursor);
    }
  }

  private async call<Reply extends PushReply | PullReply>(
    ...request: Parameters<PageCalls['call']>
  ): Promise<Reply> {
    const answer = this.calls.call<Reply>(...request);
    const reply = await bothEnded(this.saveLastReply(), answer);
    this.cursor = reply.cursor;
    this.behind = reply.more;
    this.clockAheadMs = reply.now ? this.now() - Date.parse(reply.now) : null;
    return reply;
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
    return this.workspace.database.commit(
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
  }

  private now(): number {
    return Math.round(this.workspace.devices.clock.wallMs());
  }
}
