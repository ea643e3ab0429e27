import {sumOf} from '../collections';
import type {MonotonicMs} from '../ports/common';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {MAX_STEP_KG} from '../weighing/StepFinder';
import {KG_PER, type Shown} from './formats';
import {FORMER_SETTINGS, stepOf, type Keys, type Setting} from './keys';

export interface TimedShown extends Shown {
  atMs: MonotonicMs;
}

const RECENT_LINES = 12;
const RECENT_CHANGES = 48;
/** Nobody empties a parked tank in less, so a zero after so short a silence is the indicator's own. */
const POWER_CYCLE_MS = 30_000;
/** How long the display must stay put: after a jump heavier than a person, a lighter one, and one near the bounce. */
const PROOF_MS = {heavy: 900, light: 1800, faint: 2800};
/** A real EZ2000 swings far below zero just after it shows zero, and takes seconds to come back. */
const SWING = {ms: 4800, lines: 60};
const HEAVIEST_PERSON_KG = 150;
/** A shift of less is not worth the risk of following a bounce. */
const LEAST_SHIFT_KG = 25;
const FINEST_STEP_KG = 1;
const FAR_BELOW_EMPTY_KG = -20;

const kgUnder = ({unit, offsetKg}: Setting, shown: Shown): number =>
  shown.amount * KG_PER[shown.unit ?? unit] + offsetKg;

const rising = (kgs: number[]): Float64Array => new Float64Array(kgs).sort();

/**
 * Keeps one scale's weight continuous through ZERO, TARE, net or gross, and lb or kg.
 * A key moves the display at once and leaves it there. A load is damped, and a bounce comes back.
 */
export class KeyFollower {
  private last: TimedShown | null = null;
  /** Newest first. */
  private readonly recentKg: number[] = [];
  /** The sizes of the moves that were not nil, from further back. */
  private readonly changesKg: number[] = [];

  /** `resumed`: the keys are from an earlier link, and others may have been pressed since. */
  constructor(
    public keys: Keys,
    private readonly resumed: boolean,
  ) {}

  /** The keys as they stand at the first of these lines, or null until more lines can tell. */
  judge(lines: TimedShown[]): Keys | null {
    const {keys, last, recentKg} = this;
    const line = lines[0];
    const unit = line.unit ?? keys.unit;
    const net = line.net ?? keys.net;
    const marked =
      unit === keys.unit && net === keys.net ? keys : {...keys, unit, net};
    const gapMs = line.atMs - (last?.atMs ?? -Infinity);
    if (gapMs > SILENCE_MS && !this.isPowerCycle(line, gapMs)) {
      // Only the way back to gross is known. Any other change is left for the operator to explain.
      const gross = !net && keys.former.find(setting => !setting.net);
      return net === keys.net ? marked : {...marked, ...gross, former: []};
    }
    // The tail of a change that was already under way is no key, nor is the way back from a jolt.
    const movedKg = Math.abs(recentKg[0] - recentKg[1]) || 0;
    if (net === keys.net && this.missKg(marked, line) <= 3 * movedKg) {
      return marked;
    }
    const guess = this.likeliest(marked, line);
    const isKey = net !== keys.net || this.proves(guess, marked, lines);
    if (isKey === null) {
      return null;
    }
    return isKey ? this.changed(guess, line) : marked;
  }

  /** Takes the line under the keys that `judge` gave. The frame's `restarted` and `zeroed` tell of keys that went unheard. */
  take(
    line: TimedShown,
    keys: Keys,
  ): {kg: number; restarted: boolean; zeroed: boolean} {
    const {last, recentKg} = this;
    const kg = kgUnder(keys, line);
    const silent = last ? line.atMs - last.atMs > SILENCE_MS : this.resumed;
    const unheard = silent && keys.offsetKg === this.keys.offsetKg;
    const zeroed = unheard && line.amount === 0;
    const countsDown = kg < FAR_BELOW_EMPTY_KG && (recentKg[0] ?? 0) >= 0;
    const restarted =
      zeroed || (unheard && (keys.net !== this.keys.net || countsDown));
    if (last && !silent && keys === this.keys && kg !== recentKg[0]) {
      this.changesKg.unshift(Math.abs(kg - recentKg[0]));
      this.changesKg.splice(RECENT_CHANGES);
    }
    recentKg.unshift(kg);
    recentKg.splice(unheard ? 1 : RECENT_LINES);
    this.keys = keys;
    this.last = line;
    return {kg, restarted, zeroed};
  }

  /** The display's step is no larger than this. One damaged line makes two changes that are off its steps. */
  private stepKg(line: Shown): number {
    const {amount, lostDigit} = this.last!;
    const perUnitKg = KG_PER[this.keys.unit];
    const thirdKg = rising(this.changesKg)[2] ?? MAX_STEP_KG;
    return Math.max(
      lostDigit || line.lostDigit ? 10 * perUnitKg : FINEST_STEP_KG,
      Math.min(thirdKg, stepOf([amount]) * perUnitKg),
    );
  }

  /** From one line to the next. One damaged line makes two wild moves, and a machine that has stopped makes none. */
  private get bounceKg(): number {
    const {recentKg} = this;
    const moves = recentKg
      .slice(1)
      .map((kg, at) => Math.abs(kg - recentKg[at]));
    const thirdKg = rising(moves)[moves.length - 3] ?? 0;
    return Math.min(thirdKg, 2 * Math.max(0, ...moves.slice(0, 5)));
  }

  private isPowerCycle(line: Shown, gapMs: number): boolean {
    const zeroed = gapMs <= POWER_CYCLE_MS && line.amount === 0;
    return zeroed && this.bounceKg <= this.stepKg(line);
  }

  /** How far the weight would move, were this the setting. */
  private missKg(setting: Setting, line: Shown): number {
    return Math.abs(kgUnder(setting, line) - this.recentKg[0]);
  }

  /** How far the display may move by itself. A change of unit rounds twice. */
  private slackKg(guess: Setting, line: Shown): number {
    const steps = guess.unit === this.keys.unit ? 1.6 : 2.2;
    return Math.max(steps * this.stepKg(line), 2 * this.bounceKg);
  }

  /** The setting that would move the weight least: a new zero, a former setting, or the other unit. */
  private likeliest({unit, net, offsetKg, former}: Keys, line: Shown): Setting {
    const guesses = [{unit, net, offsetKg: this.recentKg[0]}];
    if (line.net !== this.keys.net) {
      const again = former.filter(setting => setting.net === net);
      guesses.push(...again.map(setting => ({...setting, unit})));
    }
    if (line.unit === null) {
      guesses.push({unit: unit === 'lb' ? 'kg' : 'lb', net, offsetKg});
    }
    return guesses.reduce((best, guess) =>
      this.missKg(guess, line) < this.missKg(best, line) ? guess : best,
    );
  }

  /** Whether a key turned the marked setting into the guess at the first line; null until that can be told. */
  private proves(
    guess: Setting,
    marked: Setting,
    lines: TimedShown[],
  ): boolean | null {
    const [line, next] = lines;
    const jumpKg = this.missKg(marked, line);
    const missKg = this.missKg(guess, line);
    if (missKg > jumpKg / 2) {
      return false;
    }
    const [stepKg, bounceKg] = [this.stepKg(line), this.bounceKg];
    const clear = jumpKg > 10 * bounceKg;
    // Without a zero to go by, a jump of a few steps might be a bag.
    const large = jumpKg > 4.5 * stepKg;
    const sudden = line.amount
      ? large &&
        jumpKg > 2.5 * bounceKg &&
        missKg <= Math.max(this.slackKg(guess, line), jumpKg / 10)
      : jumpKg > Math.max(1.6 * stepKg, 2 * bounceKg);
    // After a damaged line, the display is back where it was.
    if (!sudden || (next && this.missKg(marked, next) < jumpKg / 5)) {
      return false;
    }
    const {heavy, light, faint} = PROOF_MS;
    const clearMs = jumpKg > HEAVIEST_PERSON_KG ? heavy : light;
    const proofMs = clear ? clearMs : faint;
    const newest = lines[lines.length - 1];
    const waitedMs = newest.atMs - line.atMs;
    const late = waitedMs > SWING.ms || lines.length > SWING.lines;
    if (!late && waitedMs < proofMs) {
      return null;
    }
    const proof = lines
      .slice(1)
      .filter(({atMs}) => atMs >= newest.atMs - proofMs);
    const stays = proof.every(
      later =>
        Math.abs(kgUnder(guess, later) - kgUnder(guess, line)) <=
        Math.max(1.2 * stepKg, jumpKg / 10),
    );
    // Under way nothing stays put, but the mean still shifts by more than the bounce explains.
    const medianKg = rising(this.recentKg.slice(0, 7))[3];
    const shiftKg = (setting: Setting): number =>
      Math.abs(sumOf(proof, later => kgUnder(setting, later) - medianKg)) /
      proof.length;
    const shifted =
      bounceKg > 0 &&
      shiftKg(marked) >
        Math.max(3 * bounceKg, 3 * shiftKg(guess), LEAST_SHIFT_KG);
    const swings = !line.amount && clear && large && newest.amount <= 0;
    const proven = stays || shifted;
    return !proven && swings && !late ? null : proven;
  }

  private changed(guess: Setting, line: Shown): Keys {
    const {keys} = this;
    const {unit, net} = guess;
    // A guess that is out by more than the display moves is shifted to leave the weight where it was.
    const outKg = kgUnder(guess, line) - this.recentKg[0];
    const fits = Math.abs(outKg) <= this.slackKg(guess, line);
    const offsetKg = guess.offsetKg - (fits ? 0 : outKg);
    const former = [{net: keys.net, offsetKg: keys.offsetKg}, ...keys.former]
      .filter(setting => setting.offsetKg !== offsetKg || setting.net !== net)
      .slice(0, FORMER_SETTINGS);
    return {unit, net, offsetKg, former};
  }
}
