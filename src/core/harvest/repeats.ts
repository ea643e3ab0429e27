import {groupBy, remembering} from '../collections';
import type {SavedLoad} from './savedLoads';

type KeyOf = (load: SavedLoad) => string;
/** From an earlier load to its twin. */
type Pairs = Map<SavedLoad, SavedLoad>;

/** A cart counts in steps of up to 50 lb or 20 kg, and rounds a load to those of the unit that it shows. */
const OTHER_UNIT_KG = 22;
/** Of the tolerance, so that the nearest weights are paired first. */
const SHARES = [0.001, 0.1, 0.25, 0.5, 1];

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
      if (loads.length === 0 || earlier.length === 0) {
        return pairs;
      }
      const queues = groupBy([...earlier].reverse(), keyOf);
      const nearKg = share * widestKg;
      loads = loads.filter(load => {
        const queue = queues.get(keyOf(load)) ?? [];
        while (queue[queue.length - 1]?.weightKg < load.weightKg - nearKg) {
          queue.pop();
        }
        const near =
          queue[queue.length - 1]?.weightKg <= load.weightKg + nearKg;
        return !(near && pairs.set(queue.pop()!, load));
      });
      earlier = earlier.filter(load => !pairs.has(load));
    }
  }
  return pairs;
}

/** What two lists of loads both give, and so can be compared by. */
function comparing(
  loads: SavedLoad[],
  earlier: SavedLoad[],
): {
  earlier: SavedLoad[];
  dayOf: KeyOf;
  marks: KeyOf[];
  widestKg: number;
  strictness: number;
} {
  const bothHave = (part: keyof SavedLoad): boolean =>
    [loads, earlier].every(each => each.some(load => load[part]));
  const dated = bothHave('day');
  const dayOf: KeyOf = load => (dated ? load.day : '');
  const marks = (['minute', 'ticket'] as const).filter(bothHave).map(
    (mark): KeyOf =>
      load =>
        dayOf(load) + load[mark],
  );
  const widestKg = roundingKg(loads, earlier);
  const strictness = 2 * marks.length + Number(dated) + 1 / (1 + widestKg);
  return {earlier, dayOf, marks, widestKg, strictness};
}

export interface Tally {
  /** Each load once, by its key, on the field that its latest import chose. */
  loads: Map<string, SavedLoad>;
  /** The key of the load that each repeat repeats. */
  repeats: Map<string, string>;
  /** Loads that match earlier ones with no time or ticket to confirm it. */
  byWeight: Set<string>;
  /** Files whose loads may be earlier ones with other weights, as they are of the same days. */
  beside: Set<string | undefined>;
}

/** Takes out of the tally those of one import's loads on a field that earlier imports hold. */
function dropRepeats(
  own: SavedLoad[],
  rivals: SavedLoad[][],
  {loads, repeats, byWeight, beside}: Tally,
): void {
  const firstOf: KeyOf = ({key}) => repeats.get(key) ?? key;
  const found = new Set<string>();
  let [fresh, unmatched] = [own, 0];
  // The strictest goes first, so that a rough match takes no load from an exact one.
  for (const {earlier, dayOf, marks, widestKg} of rivals
    .map(rival => comparing(own, rival))
    .sort((a, b) => b.strictness - a.strictness)) {
    const days = groupBy(earlier, dayOf);
    const sameDays = own.filter(load => days.get(dayOf(load))?.pop()).length;
    const sure = marks.length > 0;
    const open = earlier.filter(load => !found.has(firstOf(load)));
    const pairs = pairUp(
      sameDays ? fresh : [],
      open,
      sure ? marks : [dayOf],
      widestKg,
    );
    const matched = pairs.size + earlier.length - open.length;
    // A second export matches nearly throughout. A second cart matches here and there, by chance.
    if (!sure && matched <= sameDays / 2) {
      pairs.clear();
    }
    unmatched += Math.max(0, sameDays - matched);
    pairs.forEach(({key, fieldId, updatedAt, otherCart}, twin) => {
      const first = loads.get(firstOf(twin))!;
      if (!sure) {
        byWeight.add(key);
      }
      if (sure || !otherCart) {
        found.add(first.key);
        repeats.set(key, first.key);
        loads.delete(key);
        if (updatedAt > first.updatedAt) {
          loads.set(first.key, {...first, fieldId, updatedAt});
        }
      }
    });
    fresh = fresh.filter(load => loads.has(load.key));
  }
  if (unmatched > 0 && fresh.length > 0) {
    beside.add(fresh[0].file);
  }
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
  const released = saved.filter(load => !load.file);
  for (const load of released.concat(saved.filter(({file}) => file))) {
    // A file that is imported again keeps its turn, and takes the newer answers.
    const first = loads.get(load.key);
    loads.set(load.key, first ? {...load, importId: first.importId} : load);
  }

  const batchesAt = remembering((): SavedLoad[][] => []);
  for (const own of groupBy(
    loads.values(),
    load => load.importId + load.fieldId + load.season,
  ).values()) {
    const [{file, fieldId, season}] = own;
    const places = new Set([fieldId, ...own.map(load => load.name ?? fieldId)]);
    const lists = [...places].map(place => batchesAt(place + season));
    const rivals = [...new Set(lists.flat())].filter(
      ([load]) => file && load.file !== file,
    );
    if (rivals.length > 0) {
      [own, ...rivals].forEach(list =>
        list.sort((a, b) => a.weightKg - b.weightKg),
      );
      dropRepeats(own, rivals, result);
    }
    lists.forEach(list => list.push(own));
  }
  return result;
}
