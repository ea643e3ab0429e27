import type {MonotonicMs} from '../ports/common';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {MAX_STEP_KG} from '../weighing/StepFinder';
import {KG_PER, type Shown} from './formats';
import {FORMER_SETTINGS, stepOf, type Keys, type Setting} from './keys';

export interface FollowedWeight {
  kg: number;
  /** It follows a silence in which the indicator seems to have been switched off, zeroed or tared. */
  restarted: boolean;
  /** And it shows exactly zero. */
  zeroed: boolean;
}

export interface TimedShown extends Shown {
  atMs: MonotonicMs;
}

const RECENT_MOVES = 10;
const RECENT_CHANGES = 48;
/** Nobody empties a parked tank in less, so a zero after so short a silence is the indicator's own. */
const POWER_CYCLE_MS = 30_000;
/** A key moves the display at once and leaves it there. A load is damped, and goes on arriving. */
const PROOF = {ms: 900, lines: 60, share: 0.1};
const SWING_MS = 4800;
/** Without a zero to go by, a jump of fewer steps might be a bag. */
const MIN_UNMARKED_STEPS = 5;
const HEAVIEST_PERSON_KG = 150;
const FINEST_STEP_KG = 1;
const FAR_BELOW_EMPTY_KG = -20;

const kgUnder = ({unit, offsetKg}: Setting, shown: Shown): number =>
  shown.amount * KG_PER[shown.unit ?? unit] + offsetKg;

/** Keeps one scale's weight continuous through ZERO, TARE, net or gross, and lb or kg. */
export class KeyFollower {
  private last: (TimedShown & {kg: number}) | null = null;
  private moves: number[] = [];
  /** The moves that were not nil, from further back. */
  private readonly changes: number[] = [];

  /** `resumed`: the keys are from an earlier link, and others may have been pressed since. */
  constructor(
    public keys: Keys,
    private readonly resumed: boolean,
  ) {}

  /** The keys as they stand at the first of these lines, or null until more lines can tell. */
  judge([line, ...later]: TimedShown[]): Keys | null {
    const {keys, last} = this;
    const [unit, net] = [line.unit ?? keys.unit, line.net ?? keys.net];
    const marked =
      unit === keys.unit && net === keys.net ? keys : {...keys, unit, net};
    const gapMs = line.atMs - (last?.atMs ?? -Infinity);
    const powerCycled =
      gapMs <= POWER_CYCLE_MS &&
      line.amount === 0 &&
      this.usualMoveKg <= this.stepKg;
    if (!last || (gapMs > SILENCE_MS && !powerCycled)) {
      // Only the way back to gross is known. Any other change is left for the operator to explain.
      const gross = !net && keys.former.find(setting => !setting.net);
      return net === keys.net ? marked : {...marked, ...gross, former: []};
    }
    if (net !== keys.net) {
      const again =
        line.amount !== 0 && this.formerSetting(marked, line, this.slackKg);
      return this.changed(again || this.continuing(marked, line));
    }
    const jumpKg = Math.abs(this.jumpUnder(marked, line));
    const guess = this.explain(marked, line, jumpKg);
    const proven = guess ? this.proves(guess, line, later, jumpKg) : false;
    return proven === null ? null : proven ? this.changed(guess!) : marked;
  }

  /** Takes the line under the keys that `judge` gave for it. */
  take(line: TimedShown, keys: Keys): FollowedWeight {
    const {last} = this;
    const kg = kgUnder(keys, line);
    const silent = last ? line.atMs - last.atMs > SILENCE_MS : this.resumed;
    const unheard = silent && keys.offsetKg === this.keys.offsetKg;
    const zeroed = unheard && line.amount === 0;
    const countsDown = kg < FAR_BELOW_EMPTY_KG && (last?.kg ?? 0) >= 0;
    const restarted =
      zeroed || (unheard && (keys.net !== this.keys.net || countsDown));
    if (last && !silent && keys === this.keys) {
      const moveKg = Math.abs(kg - last.kg);
      this.moves = [moveKg, ...this.moves.slice(0, RECENT_MOVES - 1)];
      if (moveKg && this.changes.push(moveKg) > RECENT_CHANGES) {
        this.changes.shift();
      }
    }
    [this.keys, this.last] = [keys, {...line, kg}];
    return {kg, restarted, zeroed};
  }

  /** The display's step is no larger than this. One damaged line makes two changes that are off its steps. */
  private get stepKg(): number {
    const {amount, lostDigit} = this.last!;
    const perUnitKg = KG_PER[this.keys.unit];
    const [, , thirdKg = MAX_STEP_KG] = [...this.changes].sort((a, b) => a - b);
    return Math.max(
      lostDigit ? 10 * perUnitKg : FINEST_STEP_KG,
      Math.min(thirdKg, stepOf([amount]) * perUnitKg),
    );
  }

  /** From one line to the next. One damaged line makes two wild moves, and a machine that has stopped makes none. */
  private get usualMoveKg(): number {
    const [, , thirdKg = 0] = [...this.moves].sort((a, b) => b - a);
    return Math.min(
      thirdKg,
      2 * Math.max(0, ...this.moves.slice(0, RECENT_MOVES / 2)),
    );
  }

  /** How far the display may move by itself. */
  private get slackKg(): number {
    return Math.max(1.6 * this.stepKg, 3 * this.usualMoveKg);
  }

  private jumpUnder(setting: Setting, line: Shown): number {
    return kgUnder(setting, line) - this.last!.kg;
  }

  private continuing(setting: Setting, line: Shown): Setting {
    return {
      ...setting,
      offsetKg: setting.offsetKg - this.jumpUnder(setting, line),
    };
  }

  private formerSetting(
    keys: Keys,
    line: Shown,
    withinKg: number,
  ): Setting | undefined {
    const missKg = (setting: Setting): number =>
      Math.abs(this.jumpUnder(setting, line));
    return keys.former
      .map(setting => ({...setting, unit: keys.unit}))
      .filter(
        setting => setting.net === keys.net && missKg(setting) <= withinKg,
      )
      .sort((a, b) => missKg(a) - missKg(b))[0];
  }

  /** The setting that would leave the weight where it was, if this jump has the look of a key. */
  private explain(keys: Keys, line: Shown, jumpKg: number): Setting | null {
    // The tail of a change that was already under way is no key.
    const blurKg = line.lostDigit ? 10 * KG_PER[keys.unit] : 0;
    if (
      jumpKg <= 3 * (this.moves[0] ?? 0) ||
      jumpKg <= 1.6 * Math.max(blurKg, this.stepKg)
    ) {
      return null;
    }
    const {slackKg} = this;
    const fromZero = {...keys, offsetKg: this.last!.kg};
    if (line.amount === 0 && jumpKg > 2 * this.usualMoveKg) {
      return fromZero;
    }
    if (jumpKg < Math.max(MIN_UNMARKED_STEPS * this.stepKg, 2 * slackKg)) {
      return null;
    }
    const converted: Setting = {
      ...keys,
      unit: keys.unit === 'lb' ? 'kg' : 'lb',
    };
    const roundingKg = Math.max(slackKg, 2.2 * this.stepKg);
    if (
      line.unit === null &&
      Math.abs(this.jumpUnder(converted, line)) <= roundingKg
    ) {
      return converted;
    }
    const again =
      line.net === null &&
      this.formerSetting(keys, line, Math.max(slackKg, PROOF.share * jumpKg));
    if (again) {
      return Math.abs(this.jumpUnder(again, line)) <= slackKg
        ? again
        : this.continuing(keys, line);
    }
    // Under way, the display has left zero again by the time that its next line is sent.
    const nearZero =
      Math.abs(this.jumpUnder(fromZero, line)) <=
      Math.min(2 * slackKg, 2 * PROOF.share * jumpKg);
    return nearZero ? fromZero : null;
  }

  /** Whether the display stays where the key put it; null until that can be told. */
  private proves(
    guess: Setting,
    line: TimedShown,
    later: TimedShown[],
    jumpKg: number,
  ): boolean | null {
    const strayKg = Math.max(
      1.2 * this.stepKg,
      Math.min(this.slackKg, jumpKg / 4),
      PROOF.share * jumpKg,
    );
    const offKg = (next: Shown): number =>
      Math.abs(kgUnder(guess, next) - kgUnder(guess, line));
    const strays = later.filter(
      next => next.atMs - line.atMs <= SWING_MS && offKg(next) > strayKg,
    );
    const newestMs = (later[later.length - 1] ?? line).atMs;
    const outOfTime =
      newestMs - line.atMs > SWING_MS || later.length >= PROOF.lines;
    // A real EZ2000 swings far below zero just after it shows zero, and takes seconds to come back.
    const maySwing =
      line.amount === 0 &&
      jumpKg >= Math.max(MIN_UNMARKED_STEPS * this.stepKg, 2 * this.slackKg) &&
      strays.every(next => next.amount < 0) &&
      (!outOfTime || offKg(later[later.length - 1]) <= strayKg);
    if (
      strays.length &&
      (!maySwing || Math.abs(this.jumpUnder(this.keys, later[0])) <= strayKg)
    ) {
      return false;
    }
    const proofMs = jumpKg > HEAVIEST_PERSON_KG ? PROOF.ms : 2 * PROOF.ms;
    return (
      outOfTime || newestMs - (strays.pop() ?? line).atMs >= proofMs || null
    );
  }

  private changed({unit, net, offsetKg}: Setting): Keys {
    const {keys} = this;
    const former = [{net: keys.net, offsetKg: keys.offsetKg}, ...keys.former]
      .filter(setting => setting.offsetKg !== offsetKg || setting.net !== net)
      .slice(0, FORMER_SETTINGS);
    return {unit, net, offsetKg, former};
  }
}
