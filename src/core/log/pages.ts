import type {Draft, LogPage} from '../records/types';
import {lastOf} from './arithmetic';
import {endOf, type Entry, type LogMs, type Span} from './entries';

export const LOG_FORMAT = 1;

/** A time on the clock of the phone that wrote that page. It keeps its place however the pages are ordered. */
export interface Moment {
  page: string;
  at: LogMs;
}

/** A few minutes of one phone's log. A page that has weights has no silence in it. */
export interface Page extends Omit<Draft<LogPage>, 'text' | 'format'> {
  /** The latest that this phone knew of the other phones' logs. */
  follows: Moment | null;
  /** When the scale last heard was switched on, by this phone's clock. */
  boot?: {id: number; at: LogMs};
  /** How far that clock is ahead of the server's. */
  clockAheadMs?: number;
  entries: Entry<Moment>[];
}

export const recordOf = ({
  follows,
  boot,
  clockAheadMs,
  entries,
  ...page
}: Page): Draft<LogPage> => ({
  ...page,
  format: LOG_FORMAT,
  text: JSON.stringify({follows, boot, clockAheadMs, entries}),
});

/** A page in a later format is passed over, and so reads as a silence. */
export const pagesOf = (records: Draft<LogPage>[]): Page[] =>
  records.flatMap(({format, text, ...page}) =>
    format === LOG_FORMAT ? {...page, ...JSON.parse(text)} : [],
  );

export const isWeighed = (entry: Entry<Moment>): boolean =>
  entry.kind === 'heard' ||
  entry.kind === 'rest' ||
  (entry.kind === 'leg' && entry.kg !== null);

export const lastMsOf = (entry: Entry<unknown>): LogMs =>
  entry.kind === 'rest' || entry.kind === 'leg' ? endOf(entry) : entry.at;

/** What to add to each page's times to put it on the machine's one clock. */
export type Shifts = Map<string, number>;

interface Chain {
  /** Latest first. */
  pages: {page: Page; backMs: number}[];
  aheadMs: number;
  /** When each run of the scale began, by the phone's latest clock. */
  runs: Map<number, LogMs>;
}

/** A stop is dated back by some seconds, which is no change of clock. */
const CLOCK_CHANGE_MS = 60_000;
/** The scale's and the phone's clocks drift apart by less. */
const RUN_SLACK_MS = 5000;

/** One phone's pages. Where its clock was later changed, the pages before go with it. */
function chainOf(pages: Page[]): Chain {
  const runs = new Map<number, LogMs>();
  let [nextAt, backMs] = [Infinity, 0];
  const latestFirst = [...pages].sort((a, b) => b.seq - a.seq);
  const latestAheadMs = latestFirst.find(
    page => page.clockAheadMs !== undefined,
  )?.clockAheadMs;
  return {
    aheadMs: 0,
    runs,
    pages: latestFirst.map(page => {
      const {boot, fromAt, toAt} = page;
      // The server's word serves only to move pages earlier, which cannot upset their order.
      const setBackMs = (latestAheadMs ?? NaN) - (page.clockAheadMs ?? NaN);
      const knownMs =
        boot && runs.has(boot.id)
          ? runs.get(boot.id)! - boot.at
          : setBackMs < backMs
            ? setBackMs
            : backMs;
      backMs = Math.abs(knownMs - backMs) > RUN_SLACK_MS ? knownMs : backMs;
      backMs =
        toAt + backMs - nextAt > CLOCK_CHANGE_MS ? nextAt - toAt : backMs;
      nextAt = fromAt + backMs;
      // A run heard only before the clock was last set says nothing of it now.
      const sameClock =
        latestAheadMs === undefined || Math.abs(setBackMs) < RUN_SLACK_MS;
      if (boot && sameClock) {
        runs.set(boot.id, boot.at + backMs);
      }
      return {page, backMs};
    }),
  };
}

/** The server's clock serves where the scale's cannot: it was restarted, or an indicator sends none. */
const SERVER_RUN = -1;

/** Two phones that heard one run of the scale know how far apart their clocks are. Each is set to the one ahead. */
function align(chains: Chain[]): void {
  for (const {pages, runs} of chains) {
    const timed = pages.find(({page}) => page.clockAheadMs !== undefined);
    if (timed) {
      runs.set(SERVER_RUN, timed.page.clockAheadMs! + timed.backMs);
    }
  }
  const left = new Set(chains);
  for (const first of left) {
    const group = [first];
    left.delete(first);
    for (const known of group) {
      for (const other of left) {
        const id = [...other.runs.keys()].find(run => known.runs.has(run));
        if (id !== undefined) {
          other.aheadMs =
            known.aheadMs + known.runs.get(id)! - other.runs.get(id)!;
          left.delete(other);
          group.push(other);
        }
      }
    }
    const leastMs = Math.min(...group.map(chain => chain.aheadMs));
    group.forEach(chain => (chain.aheadMs -= leastMs));
  }
}

/** Whether the phone's next weights carry on from its last, with no silence between. */
function carriesOn({pages}: Chain): boolean {
  for (let index = pages.length - 1; index >= 0; index--) {
    const first = pages[index].page.entries.find(isWeighed);
    if (first) {
      return first.kind !== 'heard';
    }
  }
  return false;
}

/**
 * Puts the phones' pages in one order. Their clocks decide only where nothing else does: each phone's own
 * order holds, a page comes after what its phone had already seen, and the scale hears one phone at a time.
 */
export function shiftsOf(pages: Page[]): Shifts {
  const shifts: Shifts = new Map();
  const known = new Set(pages.map(page => page.id));
  const chains = [...new Set(pages.map(page => page.deviceId))]
    .sort()
    .map(deviceId => chainOf(pages.filter(page => page.deviceId === deviceId)));
  align(chains);
  const startOf = ({pages: left, aheadMs}: Chain): number =>
    lastOf(left)!.page.fromAt + lastOf(left)!.backMs + aheadMs;
  const isFree = (chain: Chain): boolean => {
    const {follows} = lastOf(chain.pages)!.page;
    return !follows || !known.has(follows.page) || shifts.has(follows.page);
  };
  let hearing: {chain: Chain; toAt: LogMs} | null = null;
  while (shifts.size < pages.length) {
    const waiting = chains
      .filter(each => each.pages.length)
      .sort((a, b) => startOf(a) - startOf(b));
    const chain: Chain =
      hearing && carriesOn(hearing.chain)
        ? hearing.chain
        : (waiting.find(isFree) ?? waiting[0]);
    const startAt = startOf(chain);
    const {page, backMs} = chain.pages.pop()!;
    const {follows} = page;
    const weighed = page.entries.some(isWeighed);
    const floorAt = Math.max(
      follows && shifts.has(follows.page)
        ? follows.at + shifts.get(follows.page)!
        : -Infinity,
      weighed && hearing && hearing.chain !== chain ? hearing.toAt : -Infinity,
    );
    chain.aheadMs += Math.max(0, floorAt + 1 - startAt);
    shifts.set(page.id, backMs + chain.aheadMs);
    if (weighed) {
      hearing = {chain, toAt: page.toAt + backMs + chain.aheadMs};
    }
  }
  return shifts;
}

export function placed(
  entry: Entry<Moment>,
  shiftMs: number,
  shifts: Shifts,
): Entry {
  const at = entry.at + shiftMs;
  if ('span' in entry && entry.span) {
    const span = entry.span.map(
      moment => moment.at + (shifts.get(moment.page) ?? 0),
    );
    return {...entry, at, span: span as Span};
  }
  if (entry.kind === 'heard' && entry.upSince !== null) {
    return {...entry, at, upSince: entry.upSince + shiftMs};
  }
  return (shiftMs ? {...entry, at} : entry) as Entry;
}

export const STEERING = ['apply', 'finish', 'reopen', 'end', 'close'];

/**
 * Every phone's entries in one order. A phone that has been relieved still weighs and answers, but no longer
 * steers. It does again once the scale has heard it, since it is then back in the cab, or once it has read of its
 * relief, since it would have let go had the session not stayed its own.
 */
export function mergePages(pages: Page[], shifts: Shifts): Entry[] {
  const latest = new Map<string, LogMs>();
  const all = [...pages]
    .sort((a, b) => a.seq - b.seq)
    .flatMap(({id, deviceId, follows, entries}) =>
      entries.map(stored => {
        const entry = placed(stored, shifts.get(id)!, shifts);
        const rank = Math.max(entry.at, latest.get(deviceId) ?? -Infinity);
        latest.set(deviceId, rank);
        const knewAt = follows
          ? follows.at + (shifts.get(follows.page) ?? NaN)
          : NaN;
        return {entry, deviceId, rank, knewAt};
      }),
    );
  if (latest.size > 1) {
    all.sort((a, b) => a.rank - b.rank);
  }
  let holder: string | null = null;
  let heldAt = Infinity;
  const heardSince = new Set<string>();
  const scales = new Map<string, Entry>();
  let hearer: string | null = null;
  return all.flatMap(({entry, deviceId, knewAt}): Entry[] => {
    if (entry.kind === 'close' && entry.late) {
      return [];
    }
    if (isWeighed(entry as Entry<Moment>)) {
      heardSince.add(deviceId);
    }
    if (
      entry.kind === 'pause'
        ? entry.cause === 'takenOver'
        : entry.kind === 'start' ||
          (STEERING.includes(entry.kind) &&
            (heardSince.has(deviceId) || knewAt >= heldAt))
    ) {
      heldAt = holder === deviceId ? heldAt : entry.at;
      holder = deviceId;
      heardSince.clear();
    } else if (entry.kind === 'scale') {
      scales.set(deviceId, entry);
      return deviceId === (hearer ?? deviceId) ? [entry] : [];
    } else if (isWeighed(entry as Entry<Moment>) && hearer !== deviceId) {
      hearer = deviceId;
      return scales.has(deviceId) ? [scales.get(deviceId)!, entry] : [entry];
    }
    const steers =
      [...STEERING, 'pause'].includes(entry.kind) ||
      (entry.kind === 'leg' && !entry.kg);
    return steers && deviceId !== (holder ?? deviceId) ? [] : [entry];
  });
}
