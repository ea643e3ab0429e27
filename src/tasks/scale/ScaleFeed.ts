import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {Equipment, Scale} from '../../core/records/types';
import type {Reading} from '../../core/weighing/readings';
import {localStateStatement} from '../../database/statements';
import type {Workspace} from '../Workspace';
import {liveState, reuseUnchanged, type LiveState} from './liveState';
import {ScaleLink} from './ScaleLink';
import {
  loadSelection,
  refuseFor,
  whyNotSelectable,
  SELECTED_EQUIPMENT,
} from './selection';

const FOLLOWED_TABLES = ['equipment', 'scales', 'sessions'];
/** Frames that come later than this are a backlog, and reach the store no more often than this. */
const BACKLOG_MS = 100;
const LAST_SEEN_EVERY_MS = 60_000;
const REREAD_EVERY_MS = 1000;

const keepIfSame = <Value>(old: Value, next: Value): Value =>
  JSON.stringify(old) === JSON.stringify(next) ? old : next;

/** Keeps this phone linked to the scale of the equipment that it is on. */
export class ScaleFeed {
  readonly store = createStore<LiveState>(() => liveState(null, null, null));
  private readonly listeners = new Set<(reading: Reading) => void>();
  private equipment: Equipment | null = null;
  private scale: Scale | null = null;
  private link: ScaleLink | null = null;
  private stops: Stop[] = [];
  private readFailed = false;
  private loading: Promise<void> = Promise.resolve();
  private publishedAtMs = -Infinity;
  private seenAtMs = -Infinity;

  constructor(private readonly workspace: Workspace) {}

  async start(): Promise<void> {
    const {database, devices} = this.workspace;
    this.stops = [
      database.subscribe(({tables}) => {
        if (tables.some(table => FOLLOWED_TABLES.includes(table))) {
          void this.refresh();
        }
      }),
      devices.clock.every(REREAD_EVERY_MS, () => {
        if (this.readFailed) {
          void this.refresh();
        }
      }),
    ];
    await this.refresh();
  }

  async stop(): Promise<void> {
    this.stops.forEach(stop => stop());
    await this.loading;
    this.follow(null, null);
  }

  /**
   * Links to this equipment's scale. Resolves once the store holds the equipment and its scale.
   * Refused while this phone has an open session on other equipment.
   */
  async select(equipmentId: string | null): Promise<void> {
    refuseFor(await whyNotSelectable(this.workspace, equipmentId));
    await this.workspace.database.save(
      [],
      [localStateStatement(SELECTED_EQUIPMENT, equipmentId)],
    );
    await this.refresh();
  }

  /** Resolves once the store holds what the database holds now. Reads run in turn, so the newest lands last. */
  refresh(): Promise<void> {
    const loaded = this.loading.then(async () => {
      this.readFailed = false;
      const {equipment, scale} = await loadSelection(this.workspace);
      this.follow(equipment, scale);
    });
    // A failed read leaves the link as it is until the clock has it read again.
    this.loading = loaded.catch(() => {
      this.readFailed = true;
    });
    return loaded;
  }

  /** Every reading of the selected equipment's scale, in order, those of a burst included. */
  onReading(listener: (reading: Reading) => void): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The tank's gross weight if it is live and still enough to tare or calibrate on. */
  referenceGrossKg(tankIndex: number): number | null {
    const {link} = this;
    return link?.state === 'connected'
      ? (link.steady.tanks[tankIndex]?.referenceKg ?? null)
      : null;
  }

  private follow(equipment: Equipment | null, scale: Scale | null): void {
    this.equipment = keepIfSame(this.equipment, equipment);
    this.scale = keepIfSame(this.scale, scale);
    if (scale && scale.id === this.link?.serial) {
      this.link.setFactors(scale.calibrationFactors);
    } else {
      const former = this.link;
      this.link =
        scale &&
        new ScaleLink(
          scale.id,
          scale.calibrationFactors,
          this.workspace.devices,
          {
            onReading: reading => this.receive(reading),
            onChange: () => this.publish(),
          },
        );
      this.seenAtMs = -Infinity;
      former?.stop();
      this.link?.start();
    }
    this.publish();
  }

  private receive(reading: Reading): void {
    const nowMs = this.workspace.devices.clock.monotonicMs();
    const backlog = nowMs - reading.atMs > BACKLOG_MS;
    if (!backlog || nowMs - this.publishedAtMs >= BACKLOG_MS) {
      this.publishedAtMs = nowMs;
      this.publish();
    }
    this.listeners.forEach(listener => listener(reading));
    if (nowMs - this.seenAtMs >= LAST_SEEN_EVERY_MS) {
      this.seenAtMs = nowMs;
      this.noteLastSeen();
    }
  }

  private publish(): void {
    const next = liveState(this.equipment, this.scale, this.link);
    this.store.setState(old => reuseUnchanged(old, next), true);
  }

  /**
   * Not stamped and not marked for backup: the later stamp wins for the whole record, so a stamp
   * here would carry this phone's old tare over a newer one made elsewhere.
   */
  private noteLastSeen(): void {
    const {database, devices} = this.workspace;
    const params = [Math.round(devices.clock.wallMs()), this.scale?.id ?? null];
    database
      .save([], [['UPDATE scales SET lastSeenAt = ? WHERE id = ?', params]])
      // No amount depends on it, and it is written again in a minute.
      .catch(() => {});
  }
}
