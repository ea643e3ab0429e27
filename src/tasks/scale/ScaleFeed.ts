import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import {same} from '../../core/sync/parts';
import type {Reading} from '../../core/weighing/readings';
import {localStateStatement} from '../../database/statements';
import {oneAtATime} from '../oneAtATime';
import type {Workspace} from '../Workspace';
import {liveState, type LiveState} from './liveState';
import {ScaleLink} from './ScaleLink';
import {
  loadSelection,
  refuseIfRecordingOther,
  SELECTED_EQUIPMENT,
  type Selection,
} from './selection';

const FOLLOWED_TABLES = ['equipment', 'scales', 'sessions'];
/** Frames that come later than this are a backlog, and reach the store no more often than this. */
const BACKLOG_MS = 100;
const LAST_SEEN_EVERY_MS = 60_000;
const REREAD_EVERY_MS = 1000;
const NOTHING: Selection = {equipment: null, scale: null, claim: null};

export type Site = Workspace & {scale: ScaleFeed};

/** Links this phone to the scale of the equipment that it is on, while it has a field open or the app is in front. */
export class ScaleFeed {
  readonly store = createStore<LiveState>(() => liveState(NOTHING, null));
  private readonly listeners = new Set<(reading: Reading) => void>();
  private readonly byteListeners = new Set<(bytes: Uint8Array) => void>();
  private readonly reading = oneAtATime(() =>
    this.read().catch(error => {
      this.readFailed = true;
      throw error;
    }),
  );
  private claim = NOTHING.claim;
  private link: ScaleLink | null = null;
  private stops: Stop[] = [];
  private foreground = true;
  private readFailed = false;
  private editedHere = false;
  private publishedAtMs = -Infinity;
  private seenAtMs = -Infinity;

  constructor(private readonly workspace: Workspace) {}

  async start(): Promise<void> {
    const {database, devices} = this.workspace;
    this.stops = [
      database.subscribe(({tables, origin}) => {
        if (tables.some(table => FOLLOWED_TABLES.includes(table))) {
          this.editedHere ||= origin === 'edit' && tables.includes('scales');
          void this.refresh();
        }
      }),
      devices.clock.every(
        REREAD_EVERY_MS,
        () => this.readFailed && this.refresh(),
      ),
      devices.phone.watchForeground(foreground => {
        this.foreground = foreground;
        this.follow({...this.store.getState(), claim: this.claim});
      }),
    ];
    await this.refresh();
  }

  async stop(): Promise<void> {
    this.stops.forEach(stop => stop());
    this.link?.hold(false);
    await this.reading.idle();
    this.follow(NOTHING);
  }

  /**
   * Links to this equipment's scale. Resolves once the store holds the equipment and its scale.
   * Refused while this phone has an open session on other equipment.
   */
  async select(equipmentId: string | null): Promise<void> {
    await refuseIfRecordingOther(this.workspace, equipmentId);
    await this.workspace.database.save(
      [],
      [localStateStatement(SELECTED_EQUIPMENT, equipmentId)],
    );
    await this.refresh();
  }

  /** Resolves once the store holds what the database holds now. */
  refresh(): Promise<void> {
    return this.reading.request();
  }

  /** Every reading of the selected equipment's scale, in order, those of a burst included. */
  onReading(listener: (reading: Reading) => void): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** All that the scale sends, before it is read. */
  onBytes(listener: (bytes: Uint8Array) => void): Stop {
    this.byteListeners.add(listener);
    return () => this.byteListeners.delete(listener);
  }

  /** The tank's gross weight if it is live and still enough to tare or calibrate on. */
  referenceGrossKg(tankIndex: number): number | null {
    const {link} = this;
    return link?.state === 'connected'
      ? (link.steady.tanks[tankIndex]?.referenceKg ?? null)
      : null;
  }

  /** What has gone into the tank since the last field, while this phone has been on the machine. */
  risenKg(tankIndex: number): number {
    const {link} = this;
    const nowKg = link?.steady.tanks[tankIndex]?.grossKg ?? -Infinity;
    return Math.max(0, nowKg - (link?.lowsKg[tankIndex] ?? Infinity));
  }

  /** A failure leaves the link as it is until the clock has this run again. */
  private async read(): Promise<void> {
    const {editedHere, workspace} = this;
    const {equipment, scale: former} = this.store.getState();
    [this.readFailed, this.editedHere] = [false, false];
    this.follow(await loadSelection(workspace, equipment));
    const {scale} = this.store.getState();
    const source = this.link?.indicator;
    if (scale && source) {
      // A tare means something only under the keys that it was made with, so the two are backed up together.
      const tared = !same(scale.tareOffsetsKg, former?.tareOffsetsKg);
      if (editedHere && tared && scale.id === former?.id) {
        source.note();
      }
      if (source.setup.notedAt > scale.indicator!.notedAt) {
        const record = {...scale, indicator: source.setup};
        await workspace.database.put('scales', record, scale);
      }
    }
  }

  private follow({equipment, scale, claim}: Selection): void {
    if (this.link && this.claim === 'recording') {
      this.link.lowsKg = [];
    }
    this.claim = claim;
    if (scale && claim && this.link?.isFor(scale)) {
      this.link.follow(scale);
    } else {
      this.link?.hold(false);
      this.link =
        scale &&
        claim &&
        new ScaleLink(scale, this.workspace.devices, {
          onBytes: bytes => this.byteListeners.forEach(tell => tell(bytes)),
          onReading: reading => this.receive(reading),
          onChange: () => this.publish(),
          onKey: () => this.refresh(),
        });
      this.seenAtMs = -Infinity;
    }
    this.publish({equipment, scale});
    this.link?.hold(claim === 'recording' || this.foreground);
    this.publish();
  }

  private receive(reading: Reading): void {
    const {database, devices} = this.workspace;
    const nowMs = devices.clock.monotonicMs();
    const backlog = nowMs - reading.atMs > BACKLOG_MS;
    if (!backlog || nowMs - this.publishedAtMs >= BACKLOG_MS) {
      this.publishedAtMs = nowMs;
      this.publish();
    }
    this.listeners.forEach(listener => listener(reading));
    if (nowMs - this.seenAtMs >= LAST_SEEN_EVERY_MS) {
      this.seenAtMs = nowMs;
      const {id} = this.store.getState().scale!;
      const params = [Math.round(devices.clock.wallMs()), id];
      // Not marked for backup, or the record would be sent every minute. No amount depends on it.
      database
        .save([], [['UPDATE scales SET lastSeenAt = ? WHERE id = ?', params]])
        .catch(() => {});
    }
  }

  /** A part that is equal stays the same object, so that nothing renders for it. */
  private publish(shown?: Omit<Selection, 'claim'>): void {
    const old = this.store.getState();
    const next = liveState(shown ?? old, this.link);
    const names = Object.keys(next) as (keyof LiveState)[];
    const changed = names.filter(name => !same(next[name], old[name]));
    if (changed.length) {
      this.store.setState(
        Object.fromEntries(changed.map(name => [name, next[name]])),
      );
    }
  }
}
