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
/** The chance that a colour needs to be shown. A slope passes for a high rate more easily than for a low one. */
const SHOWN = {under: 0.42, on: 0.45, over: 0.7};
/** The chance that it needs to stay, while no other has what it needs. */
const HELD_CHANCE = 0.3;
/** Green goes once it is this likely that the rate has left the band in the last few minutes. */
const TURNED = {chance: 0.4, slices: 3 * MINUTE_SLICES};
/** Until this much has been worked, a long hill can pass for a wrong rate, and amber needs more. */
const SURVEY = {metres: 1000, certainStretches: 7};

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

  const edges = EDGES.map(share => share * targetKgPerHa);
  const chancesBelow = hypotheses.map(each => [
    0,
    chanceBelow(each, edges[1]),
    chanceBelow(each, edges[2]),
    each.chance,
  ]);
  let turnedChance = 0;
  const choices = VERDICTS.map((verdict, edge) => {
    const [low, high] = edges.slice(edge);
    let [chance, kgPerHa, age] = [0, 0, 0];
    hypotheses.forEach((each, index) => {
      const part = chancesBelow[index][edge + 1] - chancesBelow[index][edge];
      chance += part;
      if (verdict !== 'on' && each.age < Math.min(slices, TURNED.slices)) {
        turnedChance += part;
      }
      kgPerHa += part * Math.max(low, Math.min(high, each.r));
      age += part * Math.min(stretchSlices, each.age);
    });
    const minutes = Math.max(1, Math.round(age / chance / MINUTE_SLICES));
    const band = {verdict, kgPerHa: kgPerHa / chance, windowS: 60 * minutes};
    const doubt = (1 - SHOWN[verdict]) * (verdict === 'on' ? 1 : surveyed ** 2);
    return {band, chance, needed: 1 - doubt};
  });
  const chosen =
    choices.find(({chance, needed}) => chance > needed) ??
    choices.find(
      ({band, chance}) => band.verdict === shown && chance > HELD_CHANCE,
    );
  return !chosen ||
    (chosen.band.verdict === 'on' && turnedChance > TURNED.chance)
    ? null
    : chosen.band;
}
