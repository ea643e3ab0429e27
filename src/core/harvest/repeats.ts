import type {Load} from './readHarvest';

/** What a load is known by. `day` is the year and four digits, which are 0000 for an undated load. */
type Known = Pick<Load, 'weightKg' | 'amount' | 'minute' | 'ticket'> & {
  day: string;
};
type KeyOf = (load: Known) => string;

export interface Repeats<Each> {
  repeats: Each[];
  /** How many loads match earlier ones with no time or ticket to confirm it. */
  lookalikeCount: number;
  /** How many new loads may be earlier ones with other weights, as they are of the same day. */
  besideCount: number;
}

/** A cart counts in steps of up to 50 lb or 20 kg, and rounds a load to those of the unit that it shows. */
const OTHER_UNIT_KG = 22;

export function groupBy<Each>(
  items: Each[],
  keyOf: (item: Each) => string,
): Map<string, Each[]> {
  const groups = new Map<string, Each[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** The size in kg of a file's unit, and of its last digit. */
function precisionOf(loads: Known[]): {unitKg: number; digitKg: number} {
  const {weightKg, amount} = loads[loads.length - 1];
  const digit = [1, 0.1, 0.01].find(size =>
    loads.every(load => (load.amount / size + 1e-6) % 1 < 2e-6),
  );
  const unitKg = weightKg / amount || 1;
  return {unitKg, digitKg: unitKg * (digit ?? 0.001)};
}

/** How far apart two files can put the weight of one load. */
function roundingKg(loads: Known[], earlier: Known[]): number {
  const [a, b] = [precisionOf(loads), precisionOf(earlier)];
  const sameUnit = Math.abs(a.unitKg - b.unitKg) < 1e-6;
  return sameUnit
    ? Math.max(a.digitKg, b.digitKg) * 0.501
    : a.digitKg + b.digitKg + OTHER_UNIT_KG;
}

/** What a file and an earlier import both give, and so can be compared by. */
interface Comparison {
  earlier: Known[];
  dayOf: KeyOf;
  /** The day with the time, and with the ticket. */
  marks: KeyOf[];
  widestKg: number;
  /** Higher where a match is less likely to be chance. */
  strictness: number;
}

function comparisonOf(loads: Known[], earlier: Known[]): Comparison {
  const bothHave = (test: (load: Known) => unknown): boolean =>
    loads.some(test) && earlier.some(test);
  const dated = bothHave(({day}) => !day.endsWith('0000'));
  const dayOf: KeyOf = ({day}) => (dated ? day : day.slice(0, 4));
  const marks = (['minute', 'ticket'] as const)
    .filter(mark => bothHave(load => load[mark]))
    .map(
      (mark): KeyOf =>
        load =>
          `${dayOf(load)} ${load[mark]}`,
    );
  const widestKg = roundingKg(loads, earlier);
  const strictness = 2 * marks.length + Number(dated) + 1 / (1 + widestKg);
  return {earlier, dayOf, marks, widestKg, strictness};
}

/** Pairs loads with earlier ones of the same key and a near enough weight. Both lists come lightest first. */
function pairUp<Each extends Known>(
  loads: Each[],
  earlier: Known[],
  keyOf: KeyOf,
  toleranceKg: number,
): Map<Each, Known> {
  const waiting = groupBy([...earlier].reverse(), keyOf);
  const pairs = new Map<Each, Known>();
  for (const load of loads) {
    const queue = waiting.get(keyOf(load)) ?? [];
    while (queue[queue.length - 1]?.weightKg < load.weightKg - toleranceKg) {
      queue.pop();
    }
    if (queue[queue.length - 1]?.weightKg <= load.weightKg + toleranceKg) {
      pairs.set(load, queue.pop()!);
    }
  }
  return pairs;
}

/** The loads that have a twin among the earlier ones. The nearest weights are paired first. */
function twinsOf<Each extends Known>(
  loads: Each[],
  {earlier, dayOf, marks, widestKg}: Comparison,
): Each[] {
  const keys = marks.length > 0 ? marks : [dayOf];
  let [open, unpaired] = [loads, earlier];
  const twins: Each[] = [];
  const take = (keyOf: KeyOf, toleranceKg: number): void => {
    const pairs = pairUp(open, unpaired, keyOf, toleranceKg);
    const paired = new Set(pairs.values());
    pairs.forEach((_, load) => twins.push(load));
    open = open.filter(load => !pairs.has(load));
    unpaired = unpaired.filter(load => !paired.has(load));
  };
  // Equal figures are one weight, even if the unit was answered differently this time.
  keys.forEach(keyOf =>
    take(load => `${keyOf(load)} ${load.amount}`, Infinity),
  );
  for (
    let share = 1 / 32;
    share <= 1 && open.length && unpaired.length;
    share *= 2
  ) {
    keys.forEach(keyOf => take(keyOf, share * widestKg));
  }
  return twins;
}

/**
 * Finds which of a field's loads its earlier imports hold. A repeat has the same day and weight, and the same
 * time or ticket, as far as both files give these.
 */
export function findRepeats<Each extends Known>(
  unsorted: Each[],
  saved: (Known & {importId: string})[],
  lookalikesAreNew: boolean,
): Repeats<Each> {
  const lightestFirst = (a: Known, b: Known): number => a.weightKg - b.weightKg;
  const loads = unsorted.sort(lightestFirst);
  const repeats = new Set<Each>();
  let [lookalikeCount, besideCount] = [0, 0];

  // The strictest goes first, so that a rough match takes no load from an exact one.
  const comparisons = [
    ...groupBy(saved.sort(lightestFirst), load => load.importId).values(),
  ]
    .map(earlier => comparisonOf(loads, earlier))
    .sort((a, b) => b.strictness - a.strictness);
  for (const comparison of comparisons) {
    const {earlier, dayOf, marks} = comparison;
    const byWeight = marks.length === 0;
    const sameDays = pairUp(loads, earlier, dayOf, Infinity).size;
    const open = loads.filter(load => !repeats.has(load));
    let found = sameDays > 0 ? twinsOf(open, comparison) : [];
    // A second export matches nearly throughout. A second cart matches here and there, by chance.
    if (byWeight && found.length <= sameDays / 2) {
      found = [];
    }
    besideCount += sameDays - found.length;
    lookalikeCount += byWeight ? found.length : 0;
    if (!(byWeight && lookalikesAreNew)) {
      found.forEach(load => repeats.add(load));
    }
  }
  besideCount = Math.min(besideCount, loads.length - repeats.size);
  return {repeats: [...repeats], lookalikeCount, besideCount};
}
