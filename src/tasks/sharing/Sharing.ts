import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {SharingReply} from '../../core/sync/live';
import {localStateStatement} from '../../database/statements';
import {saveSettings} from '../account/settings';
import {oneAtATime} from '../oneAtATime';
import type {Workspace} from '../Workspace';

interface SharingState {
  /** Null while sharing is off. */
  shareCode: string | null;
  /** Sharing was turned off here, and the server has yet to hear of it. */
  revoking: boolean;
  /** The code last turned off here, in case a restored server brings it back. */
  revokedCode: string | null;
}

const SAVED_STATE = 'sharing';
const RETRY_MS = 20_000;

/** The server decides what the code is. The settings record only tells other phones when to ask it. */
export class Sharing {
  readonly store = createStore<SharingState>(() => ({
    shareCode: null,
    revoking: false,
    revokedCode: null,
  }));
  private readonly talks = oneAtATime(() => this.agreeWithServer());
  private stops: Stop[] = [];
  private stopped = false;
  private online = true;
  private unanswered = false;

  constructor(private readonly workspace: Workspace) {}

  async start(): Promise<void> {
    const {database, devices} = this.workspace;
    const saved = await database.localState<SharingState>(SAVED_STATE);
    this.store.setState(saved ?? {});
    this.stops = [
      devices.network.watchOnline(online => {
        this.online = online;
        this.ask();
      }),
      devices.phone.watchForeground(front => front && this.ask()),
      database.subscribe(
        ({tables, origin}) =>
          origin === 'sync' && tables.includes('settings') && this.ask(),
      ),
      devices.clock.every(RETRY_MS, () => this.unanswered && this.ask()),
    ];
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.stops.forEach(stop => stop());
  }

  /** The code to publish under, if this is a time to. */
  get liveCode(): string | null {
    return this.online && !this.stopped
      ? this.store.getState().shareCode
      : null;
  }

  /** Needs the server, which makes the code. */
  async turnOn(): Promise<void> {
    if (this.store.getState().revoking) {
      await this.talks.request();
    }
    await this.workspace.server.call('PUT', '/sharing', {enabled: true});
    await this.talks.request();
  }

  /** Stops publishing at once. The code is revoked as soon as the server can be reached. */
  async turnOff(): Promise<void> {
    const state = this.store.getState();
    const revokedCode = state.shareCode ?? state.revokedCode;
    const kept = this.keep({shareCode: null, revoking: true, revokedCode});
    this.ask();
    await kept;
  }

  /** Asks the server what the code is, in the background. */
  ask(): void {
    if (this.online && !this.stopped) {
      this.unanswered = false;
      this.talks.request().catch(() => (this.unanswered = true));
    }
  }

  private async agreeWithServer(): Promise<void> {
    const {server} = this.workspace;
    const before = this.store.getState();
    if (before.revoking) {
      // Named, so that a newer code made on another phone meanwhile is left alone.
      const shareCode = before.revokedCode;
      await server.call('PUT', '/sharing', {enabled: false, shareCode});
      await this.keep({revoking: false});
    }
    const {shareCode} = await server.call<SharingReply>('GET', '/sharing');
    const now = this.store.getState();
    if (shareCode && shareCode === now.revokedCode) {
      await this.keep({shareCode: null, revoking: true});
      this.ask();
    } else if (!now.revoking && shareCode !== now.shareCode) {
      await this.keep({shareCode});
    }
  }

  private async keep(change: Partial<SharingState>): Promise<void> {
    if (!this.stopped) {
      this.store.setState(change);
      const state = this.store.getState();
      await saveSettings(
        this.workspace.database,
        {shareEnabled: state.shareCode !== null, shareCode: state.shareCode},
        [localStateStatement(SAVED_STATE, state)],
      );
    }
  }
}
