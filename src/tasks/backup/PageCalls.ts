import {MAX_PAGE_RECORDS} from '../../core/sync/wire';
import {hasStatus, isUnanswered} from '../ServerClient';
import type {Workspace} from '../Workspace';

const TIMEOUT_MS = 20_000;
const MIN_PAGE_RECORDS = 10;
const TOO_LARGE = 413;

/** The calls that carry pages. Pages shrink until they get through a weak signal, and grow while they go quickly. */
export class PageCalls {
  pageRecords = MAX_PAGE_RECORDS;
  private abandoned = false;
  private dropCall: (() => void) | null = null;

  constructor(private readonly workspace: Workspace) {}

  /** Fails the call that is on its way, and each one until `resume`. */
  abandon(): void {
    this.abandoned = true;
    this.dropCall?.();
  }

  resume(): void {
    this.abandoned = false;
  }

  async call<Reply>(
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
            .call<Reply>(method, path, body, {timeoutMs: TIMEOUT_MS})
            .then(resolve, reject);
        }
      });
      if (devices.clock.monotonicMs() - sentAtMs < TIMEOUT_MS / 4) {
        this.resize(1.25);
      }
      return reply;
    } catch (error) {
      if (isUnanswered(error) || hasStatus(error, TOO_LARGE)) {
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
}
