import {groupBy, remembering} from '../collections';
import {seasonOf} from '../reports/report';
import {isUndated} from './dates';
import type {SavedLoad} from './savedLoads';

type KeyOf = (load: SavedLoad) => string;
type Pairs = Map<SavedLoad, SavedLoad>;

/** A cart counts in steps of up to 50 lb or 20 kg, and rounds a load to those of the unit that it shows. */
const OTHER_UNIT_KG = 22;
/** Of the tolerance, so that the nearest weights are paired first. */
const SHARES = [0.001, 0.1, 0.25, 0.5, 1];

const calendarOf = remembering((at: number) => ({
  season: String(seasonOf(at)),
  day: isUndated(at) ? '' : new Date(at).toDateString(),
}));

/** How far apart two files can put the weight of one load. */
function roundingKg(...files: SavedLoad[][]): number {
  const [a, b] = files.map(loads => {
    const {weightKg, amount} = loads[loads.length - 1];
    const unitKg = weightKg / amount || 1;
    const digit = [1, 0.1, 0.01].find(size =>
      loads.every(load => (load.amount / size + 1e-6) % 1 < 2e-6),
    );
    return {unitKg, digitKg: unitKg * (digit ?? 0.001)};
  });
  return Math.abs(a.unitKg - b.unitKg) < 1e-6
    ? Math.max(a.digitKg, b.digitKg) * 0.501
    : a.digitKg + b.digitKg + OTHER_UNIT_KG;
}

/** Pairs loads with earlier ones that share a key and are near enough in weight. Both lists come lightest first. */
function pairUp(
  loads: SavedLoad[],
  earlier: SavedLoad[],
  keys: KeyOf[],
  widestKg: number,
): Pairs {
  const pairs: Pairs = new Map();
  for (const share of SHARES) {
    for (const keyOf of keys) {
      const [nearKg, taken] = [share * widestKg, new Set(pairs.values())];
      const queues = groupBy(
        earlier.filter(load => !taken.has(load)).reverse(),
        keyOf,
      );
      for (const load of loads.filter(
        each => queues.size && !pairs.has(each),
      )) {
        const queue = queues.get(keyOf(load)) ?? [];
        while (queue[queue.length - 1]?.weightKg < load.weightKg - nearKg) {
          queue.pop();
        }
        if (queue[queue.length - 1]?.weightKg <= load.weightKg + nearKg) {
          pairs.set(load, queue.pop()!);
        }
      }
    }
  }
  return pairs;
}

/** What one import put on one field in one season, less its repeats. */
interface Batch {
  /** Lightest first. */
  loads: SavedLoad[];
  /** Its field and its names in the file, and those of the imports that repeat it. */
  places: Set<string>;
}

/** What two batches both give, and so can be compared by. */
function comparing(
  loads: SavedLoad[],
  {loads: earlier}: Batch,
): {dayOf: KeyOf; marks: KeyOf[]; widestKg: number; strictness: number} {
  const bothHave = (keyOf: KeyOf): boolean =>
    loads.some(keyOf) && earlier.some(keyOf);
  const dated = bothHave(load => calendarOf(load.harvestedAt).day);
  const dayOf: KeyOf = load =>
    calendarOf(load.harvestedAt)[dated ? 'day' : 'season'];
  const marks = (['minute', 'ticket'] as const)
    .filter(mark => bothHave(load => load[mark]))
    .map(
      (mark): KeyOf =>
        load =>
          `${dayOf(load)} ${load[mark]}`,
    );
  const widestKg = roundingKg(loads, earlier);
  return {
    dayOf,
    marks,
    widestKg,
    strictness: 2 * marks.length + +dated + 1 / (1 + widestKg),
  };
}

/** The same for one line of one file, however often it is imported into a season. */
export const lineKey: KeyOf = ({id, file, line, harvestedAt}) =>
  file ? `${file} ${line} ${calendarOf(harvestedAt).season}` : id;

export interface Tally {
  /** Each load once, by its `lineKey`, on the field that its latest import chose. */
  loads: Map<string, SavedLoad>;
  /** The line that each repeated one repeats. */
  repeats: Map<string, string>;
  /** Lines that match earlier ones with no time or ticket to confirm it. */
  byWeight: Set<string>;
  /** Files whose loads may be earlier ones with other weights, as they are of the same days. */
  beside: Set<string | undefined>;
}

/**
 * Works out which loads count, from every import's loads in the order of saving. A repeat has the field or
 * name, the day and the weight of an earlier load, and its time or ticket, as far as both files give these.
 */
export function tally(saved: SavedLoad[]): Tally {
  const loads = new Map<string, SavedLoad>();
  const result: Tally = {
    loads,
    repeats: new Map(),
    byWeight: new Set(),
    beside: new Set(),
  };
  // A file that is imported again keeps its turn, and takes the newer answers.
  for (const load of [
    ...saved.filter(({file}) => !file),
    ...saved.filter(({file}) => file),
  ]) {
    const key = lineKey(load);
    loads.set(key, {...load, importId: (loads.get(key) ?? load).importId});
  }

  const batches: Batch[] = [];
  for (const own of groupBy(
    loads.values(),
    load => load.importId + load.fieldId + calendarOf(load.harvestedAt).season,
  ).values()) {
    const {file, fieldId, otherCart} = own.sort(
      (a, b) => a.weightKg - b.weightKg,
    )[0];
    const places = [fieldId, ...new Set(own.flatMap(({name}) => name ?? []))];
    // The strictest goes first, so that a rough match takes no load from an exact one.
    const rivals = (file ? batches : [])
      .filter(
        batch =>
          batch.loads[0].file !== file &&
          places.some(place => batch.places.has(place)),
      )
      .map(batch => ({batch, ...comparing(own, batch)}))
      .sort((a, b) => b.strictness - a.strictness);
    let [fresh, unmatched] = [own, 0];
    for (const {batch, dayOf, marks, widestKg} of rivals) {
      const sameDays = pairUp(own, batch.loads, [dayOf], Infinity).size;
      const pairs = pairUp(
        fresh,
        batch.loads,
        marks.length ? marks : [dayOf],
        widestKg,
      );
      // A second export matches nearly throughout. A second cart matches here and there, by chance.
      if (!marks.length && pairs.size <= sameDays / 2) {
        pairs.clear();
      }
      unmatched += sameDays - pairs.size;
      pairs.forEach((first, load) => {
        if (!marks.length) {
          result.byWeight.add(lineKey(load));
        }
        if (marks.length || !otherCart) {
          result.repeats.set(lineKey(load), lineKey(first));
          loads.delete(lineKey(load));
          if (load.updatedAt > first.updatedAt) {
            Object.assign(first, {fieldId, updatedAt: load.updatedAt});
          }
        }
      });
      fresh = fresh.filter(load => loads.has(lineKey(load)));
      if (pairs.size > 0) {
        places.forEach(place => batch.places.add(place));
      }
    }
    if (fresh.length > 0) {
      batches.push({loads: fresh, places: new Set(places)});
      if (unmatched > 0) {
        result.beside.add(file);
      }
    }
  }
  return result;
}
