import type {Draft, LogPage} from '../records/types';
import {lastOf} from './arithmetic';
import type {Entry, LogMs, Span} from './entries';
import {
  isWeighed,
  lastMsOf,
  mergePages,
  placed,
  recordOf,
  shiftsOf,
  STEERING,
  type Moment,
  type Page,
  type Shifts,
} from './pages';
import {Timeline} from './Timeline';

/** Five minutes under way. The open page is written again whenever it grows. */
const PAGE_ENTRIES = 60;
const SILENCE_MS = 6000;

/** Whose log it is, and which session it has come past. */
export interface Owner {
  equipmentId: string;
  deviceId: string;
  newId(): string;
}

/** The machine's last saved session, for when the log does not hold its end. */
export interface Anchor {
  sessionId: string;
  at: LogMs;
  endsKg: (number | null)[];
}

type Extent = Pick<Page, 'id' | 'deviceId' | 'fromAt' | 'toAt'> & {
  weighed: boolean;
};

const extentOf = ({id, deviceId, fromAt, toAt}: Page): Extent => ({
  id,
  deviceId,
  fromAt,
  toAt,
  weighed: false,
});

/** The part of a machine's log that is in use: every phone's pages since shortly before the last cut. */
export class MachineLog {
  timeline = new Timeline(null);
  /** Whether the anchor had to stand in for the end of the last session. */
  anchored = false;
  /** How far this phone's clock is ahead of the server's, if that is known. */
  clockAheadMs?: number;
  /** Other phones' pages have been read since the open one began. */
  private informed = false;
  /** Their entries are in the timeline, and are not kept twice. */
  private pages: Extent[] = [];
  private latest: Page[] = [];
  private shifts: Shifts = new Map();
  private open: Page | null = null;
  private heardAt: LogMs = -Infinity;
  private scale: Entry<Moment> | null = null;
  private boot: Page['boot'];
  private anchor: Anchor | null = null;
  private readonly unwritten = new Set<Page>();

  /** `seq` is the highest that this phone has given a page of this machine. */
  constructor(
    private readonly owner: Owner,
    private seq: number,
  ) {}

  /** When this phone last wrote, on its own clock. */
  get ownLastAt(): LogMs | undefined {
    return this.ownLast?.toAt;
  }

  get hasNews(): boolean {
    return this.unwritten.size > 0;
  }

  /** Reads these pages anew, with this phone's latest, which may not be stored yet. */
  read(stored: Page[], anchor: Anchor | null, widthM: number | null): void {
    const kept = [...new Set([...this.unwritten, ...this.latest])];
    const pages = [
      ...stored.filter(page => !kept.some(({id}) => id === page.id)),
      ...kept,
    ];
    const closes = (entry: Entry<Moment>): boolean =>
      (entry.kind === 'close' && entry.sessionId === anchor?.sessionId) ||
      (entry.kind === 'start' && entry.splits === anchor?.sessionId);
    this.anchor = anchor;
    this.anchored = !!anchor && !pages.some(page => page.entries.some(closes));
    const used = pages
      .filter(
        page =>
          !this.anchored ||
          kept.includes(page) ||
          page.afterSessionId === anchor!.sessionId ||
          page.fromAt >= anchor!.at,
      )
      .sort((a, b) => a.seq - b.seq);
    this.informed = used.some(page => page.deviceId !== this.owner.deviceId);
    this.shifts = shiftsOf(used);
    const entries = mergePages(used, this.shifts);
    this.pages = used.map(page => ({
      ...extentOf(page),
      weighed: page.entries.some(isWeighed),
    }));
    this.timeline = new Timeline(widthM);
    if (this.anchored) {
      const {sessionId, endsKg} = anchor!;
      const at = Math.min(anchor!.at, (entries[0]?.at ?? Infinity) - 1);
      endsKg.forEach((netKg, tank) => {
        if (netKg !== null) {
          this.timeline.add({kind: 'weight', at, tank, netKg, typed: false});
        }
      });
      this.timeline.add({kind: 'close', at, sessionId});
    }
    entries.forEach(entry => this.timeline.add(entry));
  }

  /** This phone has saved a session, whose end is in the log as it stands. */
  pass(anchor: Anchor): void {
    [this.anchor, this.anchored] = [anchor, false];
  }

  /** Its `at` is on this phone's clock, and its span on the machine's. */
  append(entry: Entry): void {
    const span = 'span' in entry && entry.span?.map(at => this.momentOf(at));
    const stored = (
      span ? {...entry, span: span as Span<Moment>} : entry
    ) as Entry<Moment>;
    const last = lastOf(this.open?.entries ?? []);
    const grows =
      entry.kind === 'rest' && last?.kind === 'rest' && last.at === entry.at;
    if (entry.kind === 'heard' && entry.bootId !== undefined) {
      this.boot = {id: entry.bootId, at: entry.upSince!};
    }
    const page = grows ? this.open! : this.pageFor(stored);
    page.entries[page.entries.length - (grows ? 1 : 0)] = stored;
    page.toAt = Math.max(page.toAt, Math.round(lastMsOf(stored)));
    const extent = this.ownLast!;
    extent.toAt = page.toAt;
    extent.weighed ||= isWeighed(stored);
    this.heardAt = isWeighed(stored) ? page.toAt : this.heardAt;
    this.scale = entry.kind === 'scale' ? stored : this.scale;
    this.unwritten.add(page);
    this.timeline.add(placed(stored, this.shifts.get(page.id)!, this.shifts));
  }

  /** What follows goes on a new page, by another clock. */
  turnPage(): void {
    this.boot = this.clockAheadMs = undefined;
    this.open = null;
  }

  /** This phone's time on the machine's clock. */
  timeOf(ownAt: LogMs): LogMs {
    return ownAt + this.shiftFor(ownAt);
  }

  /** The date of a moment on the machine's clock, by the phone that logged it. */
  dateOf(at: LogMs): LogMs {
    return Math.round(this.momentOf(at).at);
  }

  /** The pages that have changed. Call `done` once they are stored. */
  toWrite(): {records: Draft<LogPage>[]; done(): void} {
    const sizes = [...this.unwritten].map(page => ({
      page,
      last: lastOf(page.entries),
    }));
    return {
      records: sizes.map(({page}) => recordOf(page)),
      done: () =>
        sizes.forEach(
          ({page, last}) =>
            last === lastOf(page.entries) && this.unwritten.delete(page),
        ),
    };
  }

  private get ownLast(): Extent | undefined {
    for (let index = this.pages.length - 1; index >= 0; index--) {
      if (this.pages[index].deviceId === this.owner.deviceId) {
        return this.pages[index];
      }
    }
  }

  /** A new page never begins before what is already known. */
  private shiftFor(ownAt: LogMs): number {
    if (this.open) {
      return this.shifts.get(this.open.id)!;
    }
    const last = this.ownLast;
    const shiftMs = last ? this.shifts.get(last.id)! : 0;
    const latestAt = Math.max(
      this.anchored ? (this.timeline.said[0]?.at ?? -Infinity) : -Infinity,
      ...this.pages.map(
        page =>
          page.toAt + this.shifts.get(page.id)! - (page === last ? 60_000 : -1),
      ),
    );
    return Math.max(shiftMs, latestAt - ownAt);
  }

  private pageFor(entry: Entry<Moment>): Page {
    const {open, owner, pages, shifts} = this;
    const hearing = !!open?.entries.some(isWeighed);
    const silent =
      !isWeighed(entry) &&
      (entry.kind === 'leg' || entry.at - this.heardAt > SILENCE_MS);
    if (
      open &&
      open.entries.length < PAGE_ENTRIES &&
      entry.kind !== 'heard' &&
      !(hearing && silent) &&
      !(this.informed && STEERING.includes(entry.kind))
    ) {
      return open;
    }
    this.open = null;
    this.informed = false;
    const at = Math.round(entry.at);
    const shiftMs = this.shiftFor(at);
    const [other] = pages
      .filter(page => page.deviceId !== owner.deviceId)
      .sort((a, b) => b.toAt + shifts.get(b.id)! - a.toAt - shifts.get(a.id)!);
    const page: Page = {
      id: owner.newId(),
      equipmentId: owner.equipmentId,
      deviceId: owner.deviceId,
      seq: ++this.seq,
      afterSessionId: this.anchor?.sessionId ?? null,
      fromAt: at,
      toAt: at,
      follows: other ? {page: other.id, at: other.toAt} : null,
      boot: this.boot,
      clockAheadMs: this.clockAheadMs,
      // Each page can be read without those before it.
      entries:
        this.scale && entry.kind !== 'scale' ? [{...this.scale, at}] : [],
    };
    pages.push(extentOf(page));
    this.latest = [...this.latest.slice(-1), page];
    shifts.set(page.id, shiftMs);
    return (this.open = page);
  }

  private momentOf(at: LogMs): Moment {
    let best = {page: '', at, fromAt: -Infinity};
    for (const {id, fromAt, toAt, weighed} of this.pages) {
      const shiftMs = this.shifts.get(id)!;
      const holds = at <= toAt + shiftMs && weighed;
      if (fromAt + shiftMs <= at && (holds || fromAt + shiftMs > best.fromAt)) {
        best = {
          page: id,
          at: at - shiftMs,
          fromAt: holds ? Infinity : fromAt + shiftMs,
        };
      }
    }
    return {page: best.page, at: best.at};
  }
}
