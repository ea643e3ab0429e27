import type {MonotonicMs} from '../ports/common';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {MAX_STEP_KG, StepFinder} from '../weighing/StepFinder';
import {KG_PER, type Shown} from './formats';
import {FORMER_SETTINGS, type Keys, type Setting} from './keys';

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
/** Nobody empties a parked tank in less, so a zero after so short a silence is the indicator's own. */
const POWER_CYCLE_MS = 30_000;
/** A key moves the display at once and leaves it there. A load is damped, and goes on arriving. */
const PROOF = {ms: 900, lines: 10, share: 0.1};
/** Without a zero to go by, a jump of fewer steps might be a bag. */
const MIN_UNMARKED_STEPS = 5;
const FAR_BELOW_EMPTY_KG = -20;

const kgUnder = ({unit, offsetKg}: Setting, shown: Shown): number =>
  shown.amount * KG_PER[shown.unit ?? unit] + offsetKg;

/** Keeps one scale's weight continuous through ZERO, TARE, net or gross, and lb or kg. */
export class KeyFollower {
  private last: {atMs: MonotonicMs; kg: number} | null = null;
  private moves: number[] = [];
  private readonly steps = new StepFinder();

  /** `resumed`: the keys are from an earlier link, and others may have been pressed since. */
  constructor(
    public keys: Keys,
    private readonly resumed: boolean,
  ) {}

  /** The keys as they stand at the first of these lines, or null until more lines can tell. */
  judge([line, ...later]: TimedShown[]): Keys | null {
    const {keys, last} = this;
    const gapMs = line.atMs - (last?.atMs ?? -Infinity);
    const [unit, net] = [line.unit ?? keys.unit, line.net ?? keys.net];
    const marked =
      unit === keys.unit && net === keys.net ? keys : {...keys, unit, net};
    if (!last || gapMs > SILENCE_MS) {
      if (net !== keys.net) {
        const gross = !net && keys.former.find(setting => !setting.net);
        return {...marked, ...gross, former: []};
      }
      const parked = this.slackKg <= 1.5 * this.stepKg;
      if (!last || gapMs > POWER_CYCLE_MS || line.amount !== 0 || !parked) {
        return marked;
      }
    }
    if (net !== keys.net) {
      const offsetKg = last.kg - kgUnder({...marked, offsetKg: 0}, line);
      const again = this.formerSetting(marked, line, last.kg);
      return this.changed({unit, net, offsetKg: again?.offsetKg ?? offsetKg});
    }
    const jumpKg = Math.abs(kgUnder(marked, line) - last.kg);
    const guess = this.explain(marked, line, last.kg, jumpKg);
    if (!guess) {
      return marked;
    }
    const strayKg = Math.max(
      (2 * this.slackKg) / 3 + 0.01,
      PROOF.share * jumpKg,
    );
    const atKg = kgUnder(guess, line);
    if (later.some(next => Math.abs(kgUnder(guess, next) - atKg) > strayKg)) {
      return marked;
    }
    const proven =
      later.length >= PROOF.lines ||
      later.some(next => next.atMs - line.atMs >= PROOF.ms);
    return proven ? this.changed(guess) : null;
  }

  /** Takes the line under the keys that `judge` gave for it. */
  take(line: TimedShown, keys: Keys): FollowedWeight {
    const {last} = this;
    const kg = kgUnder(keys, line);
    const unheard = last ? line.atMs - last.atMs > SILENCE_MS : this.resumed;
    const followed = keys.offsetKg !== this.keys.offsetKg;
    const zeroed = unheard && !followed && line.amount === 0;
    const restarted =
      zeroed ||
      (unheard &&
        !followed &&
        (keys.net !== this.keys.net ||
          (kg < FAR_BELOW_EMPTY_KG && (last?.kg ?? 0) >= 0)));
    if (last && !unheard) {
      this.moves = [
        Math.abs(kg - last.kg),
        ...this.moves.slice(0, RECENT_MOVES - 1),
      ];
    }
    this.steps.add(kg);
    [this.keys, this.last] = [keys, {atMs: line.atMs, kg}];
    return {kg, restarted, zeroed};
  }

  private get stepKg(): number {
    return this.steps.isKnown ? Math.max(this.steps.stepKg, 1) : MAX_STEP_KG;
  }

  /** How far the display moves by itself from one line to the next. One damaged line makes two wild moves. */
  private get slackKg(): number {
    const [, , usualKg = 0] = [...this.moves].sort((a, b) => b - a);
    return Math.max(1.5 * this.stepKg, 3 * usualKg);
  }

  /** The setting that would leave the weight where it was, if this jump has the look of a key. */
  private explain(
    keys: Keys,
    line: TimedShown,
    lastKg: number,
    jumpKg: number,
  ): Setting | null {
    // The tail of a change that was already under way is no key.
    if (jumpKg <= 3 * (this.moves[0] ?? 0) || jumpKg <= 1.5 * this.stepKg) {
      return null;
    }
    const {slackKg} = this;
    const shownKg = Math.abs(kgUnder({...keys, offsetKg: 0}, line));
    const large =
      jumpKg >= Math.max(MIN_UNMARKED_STEPS * this.stepKg, 2 * slackKg);
    const fromZero = {...keys, offsetKg: lastKg};
    if (shownKg === 0 && jumpKg > slackKg) {
      return fromZero;
    }
    if (!large) {
      return null;
    }
    const converted: Setting = {
      ...keys,
      unit: keys.unit === 'lb' ? 'kg' : 'lb',
    };
    if (
      line.unit === null &&
      Math.abs(kgUnder(converted, line) - lastKg) <= slackKg
    ) {
      return converted;
    }
    const again = line.net === null && this.formerSetting(keys, line, lastKg);
    // Under way, the display has left zero again by the time that its next line is sent.
    const nearZero = shownKg <= Math.min(slackKg, PROOF.share * jumpKg);
    return again || (nearZero ? fromZero : null);
  }

  private formerSetting(
    keys: Keys,
    line: Shown,
    lastKg: number,
  ): Setting | undefined {
    return keys.former
      .map(setting => ({...setting, unit: keys.unit}))
      .find(
        setting =>
          setting.net === keys.net &&
          Math.abs(kgUnder(setting, line) - lastKg) <=
            (this.steps.isKnown ? this.slackKg : 0.01),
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
