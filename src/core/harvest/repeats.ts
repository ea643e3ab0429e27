import {groupBy, remembering} from '../collections';
import type {SavedLoad} from './savedLoads';

type KeyOf = (load: SavedLoad) => string;
/** From an earlier load to its twin. */
type Pairs = Map<SavedLoad, SavedLoad>;

/** A cart counts in steps of up to 50 lb or 20 kg, and rounds a load to those of the unit that it shows. */
const OTHER_UNIT_KG = 22;
/** Drying takes up to this share of a load. */
const MAX_SHRINK = 0.3;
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
function comparing(own: SavedLoad[], earlier: SavedLoad[]) {
  const bothHave = (part: keyof SavedLoad): boolean =>
    [own, earlier].every(loads => loads.some(load => load[part]));
  const dated = bothHave('day');
  const dayOf: KeyOf = load => (dated ? load.day : '');
  const marks = (['minute', 'ticket'] as const)
    .filter(bothHave)
    .map(mark => (load: SavedLoad) => dayOf(load) + load[mark]);
  // Some files give every load the same hour.
  const timed =
    dated &&
    bothHave('minute') &&
    earlier.some(load => load.minute !== earlier[0].minute);
  const widestKg = roundingKg(own, earlier);
  const strictness = 2 * marks.length + Number(dated) + 1 / (1 + widestKg);
  return {earlier, dayOf, marks, timed, widestKg, strictness};
}

/** Joins one file's loads on a field to those of earlier files that they repeat. */
function joinRepeats(own: SavedLoad[], rivals: SavedLoad[][]): void {
  const isOwn = ({file}: SavedLoad): boolean => file === own[0].file;
  let [fresh, beside] = [own, false];
  // The strictest goes first, so that a rough match takes no load from an exact one.
  for (const {earlier, dayOf, marks, timed, widestKg} of rivals
    .map(rival => comparing(own, rival))
    .sort((a, b) => b.strictness - a.strictness)) {
    const days = groupBy(earlier, dayOf);
    const sameDays = own.filter(load => days.get(dayOf(load))?.pop()).length;
    const open = earlier.filter(load => !load.copies.some(isOwn));
    const unmatched = ({size}: Pairs): number =>
      sameDays - size - (earlier.length - open.length);
    // A second export matches nearly throughout. A second cart matches here and there, by chance.
    const mostly = (some: Pairs): Pairs =>
      unmatched(some) < sameDays / 2 ? some : new Map();
    const sure = marks.length > 0;
    let pairs = sure
      ? pairUp(fresh, open, marks, widestKg)
      : mostly(pairUp(fresh, open, [dayOf], widestKg));
    if (timed && unmatched(pairs) > 0) {
      const shrinkKg = MAX_SHRINK * earlier[earlier.length - 1].weightKg;
      const dried = mostly(pairUp(fresh, open, [marks[0]], shrinkKg));
      pairs = dried.size > pairs.size ? dried : pairs;
    }
    beside ||= unmatched(pairs) > 0;
    pairs.forEach((load, {copies, weightKg}) => {
      load.doubt ??= sure ? null : 'byWeight';
      if (sure || !load.otherCart) {
        const isDry =
          load.weightKg < Math.min(weightKg, copies[0].weightKg) - widestKg;
        copies.splice(isDry ? 0 : copies.length, 0, ...load.copies);
        load.copies = copies;
      }
    });
    fresh = fresh.filter(load => load.copies.every(isOwn));
  }
  fresh.forEach(load => (load.doubt ??= beside ? 'beside' : null));
}

/** A file that is imported again keeps its turn, and each of its lines takes the newer answers. */
function latestOf(ofFile: SavedLoad[]): SavedLoad[] {
  const lines = new Map<unknown, SavedLoad>();
  for (const load of ofFile) {
    const before = lines.get(load.line || load);
    load.copies = before ? [load, ...before.copies] : [load];
    load.doubt = null;
    lines.set(load.line || load, load);
  }
  return [...lines.values()];
}

/**
 * Gives each load's records, from every import's in the order of saving. A repeat has the field or name, the day and
 * the weight of an earlier load, and its time or ticket, as far as both files give these. Where most of the times
 * agree but the weights do not, the lighter are the same loads dried.
 */
export function tally(saved: SavedLoad[]): SavedLoad[][] {
  const files = [...groupBy(saved, load => load.file ?? load.importId).values()]
    .sort(([a], [b]) => Number(!!a.file) - Number(!!b.file))
    .flatMap(all =>
      [...groupBy(all, load => load.season).values()].map(latestOf),
    );
  const batchesAt = remembering((): SavedLoad[][] => []);
  for (const own of files.flatMap(all => [
    ...groupBy(all, load => load.fieldId).values(),
  ])) {
    const [{file, fieldId, season}] = own;
    const places = new Set(own.map(load => load.name ?? fieldId)).add(fieldId);
    const lists = [...places].map(place => batchesAt(place + season));
    const rivals = [...new Set(lists.flat())].filter(
      ([load]) => file && load.file !== file,
    );
    if (rivals.length > 0) {
      [own, ...rivals].forEach(list =>
        list.sort((a, b) => a.weightKg - b.weightKg),
      );
      joinRepeats(own, rivals);
    }
    lists.forEach(list => list.push(own));
  }
  return files
    .flat()
    .filter(load => load.copies[0] === load)
    .map(load => load.copies);
}

/** A load is on the field that its latest import chose. */
export const fieldOf = (copies: SavedLoad[]): string =>
  copies.reduce((a, b) => (b.updatedAt > a.updatedAt ? b : a)).fieldId;
