import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {SharingReply} from '../../core/sync/live';
import {localStateStatement} from '../../database/statements';
import {saveSettings} from '../account/settings';
import {oneAtATime} from '../oneAtATime';
import type {Recorder} from '../recording/Recorder';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';
import {publishWeights} from './publishWeights';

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
  private turningOn = false;
  private unanswered = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
    private readonly recorder: Recorder,
  ) {}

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
      publishWeights(
        this.workspace,
        this.scale,
        this.recorder,
        () => this.online && !this.stopped && !!this.store.getState().shareCode,
        code => code !== this.store.getState().shareCode && this.ask(),
      ),
    ];
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.stops.forEach(stop => stop());
  }

  /** Needs the server, which makes the code. */
  async turnOn(): Promise<void> {
    this.turningOn = true;
    try {
      await this.talks.request();
    } finally {
      this.turningOn = false;
    }
  }

  /** Stops publishing at once. The code is revoked as soon as the server can be reached. */
  async turnOff(): Promise<void> {
    const {shareCode, revokedCode} = this.store.getState();
    this.turningOn = false;
    const kept = this.keep({
      shareCode: null,
      revoking: true,
      revokedCode: shareCode ?? revokedCode,
    });
    this.ask();
    await kept;
  }

  private ask(): void {
    if (this.online) {
      this.unanswered = false;
      this.talks.request().catch(() => (this.unanswered = true));
    }
  }

  private async agreeWithServer(): Promise<void> {
    const {server} = this.workspace;
    if (this.stopped) {
      return;
    }
    const before = this.store.getState();
    if (before.revoking) {
      // Named, so that a newer code made on another phone meanwhile is left alone.
      const shareCode = before.revokedCode;
      await server.call('PUT', '/sharing', {enabled: false, shareCode});
      await this.keep({revoking: false});
    }
    const {turningOn} = this;
    const {shareCode} = await (turningOn
      ? server.call<SharingReply>('PUT', '/sharing', {enabled: true})
      : server.call<SharingReply>('GET', '/sharing'));
    const {revoking, revokedCode} = this.store.getState();
    if (shareCode && (shareCode === revokedCode || (turningOn && revoking))) {
      await this.keep({
        shareCode: null,
        revoking: true,
        revokedCode: shareCode,
      });
      return this.agreeWithServer();
    }
    if (!revoking && shareCode !== this.store.getState().shareCode) {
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
