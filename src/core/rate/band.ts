import type {Fit} from './fit';
import {chanceBelow} from './hypothesis';
import {MINUTE_SLICES} from './Slicer';

export type Verdict = 'under' | 'on' | 'over';

export interface Band {
  verdict: Verdict;
  kgPerHa: number;
  /** Seconds of work, not counting stops and turns. */
  windowS: number;
}

const VERDICTS: Verdict[] = ['under', 'on', 'over'];
/** Between and around them, as shares of the target. */
const EDGES = [0, 0.9, 1.1, Infinity];
/** The chance that a colour needs to be shown, and to stay while no other has what it needs. */
const CHANCE = {green: 0.7, amber: 0.5, held: 0.1};
/** Until this much has been worked, a long hill can pass for a wrong rate, and amber needs more. */
const SURVEY = {metres: 1500, certainStretches: 4};

/** Null until a colour is likely enough. */
export function judgeBand(
  {hypotheses, slices, metres, certainSlices}: Fit,
  targetKgPerHa: number,
  shown: Verdict | undefined,
): Band | null {
  if (slices < MINUTE_SLICES) {
    return null;
  }
  const stretchSlices = Math.min(slices, certainSlices);
  const surveyed = Math.min(
    1,
    metres / SURVEY.metres,
    slices / certainSlices / SURVEY.certainStretches,
  );
  const amberChance = 1 - (1 - CHANCE.amber) * surveyed ** 2;

  const edges = EDGES.map(share => share * targetKgPerHa);
  const chancesBelow = hypotheses.map(each => [
    0,
    chanceBelow(each, edges[1]),
    chanceBelow(each, edges[2]),
    each.chance,
  ]);
  const choices = VERDICTS.map((verdict, edge) => {
    const [low, high] = edges.slice(edge);
    let [chance, kgPerHa, age] = [0, 0, 0];
    hypotheses.forEach((each, index) => {
      const part = chancesBelow[index][edge + 1] - chancesBelow[index][edge];
      chance += part;
      kgPerHa += part * Math.max(low, Math.min(high, each.r));
      age += part * Math.min(stretchSlices, each.age);
    });
    const minutes = Math.max(1, Math.round(age / chance / MINUTE_SLICES));
    const band = {verdict, kgPerHa: kgPerHa / chance, windowS: 60 * minutes};
    return {band, chance};
  });
  const chosen =
    choices.find(
      ({band, chance}) =>
        chance > (band.verdict === 'on' ? CHANCE.green : amberChance),
    ) ??
    choices.find(
      ({band, chance}) => band.verdict === shown && chance > CHANCE.held,
    );
  return chosen?.band ?? null;
}
