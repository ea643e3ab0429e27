import type {Odometer, Travel} from '../coverage/Odometer';
import type {MonotonicMs} from '../ports/common';
import {standingNoiseKg} from '../weighing/LevelFinder';
import {MotionJudge} from '../weighing/MotionJudge';
import type {Reading} from '../weighing/readings';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {sumOf} from '../collections';
import {rounded} from './arithmetic';
import {BEAT_MS, Beats, type Beat} from './Beats';
import {
  LONG_REST_S,
  type Leg,
  type LogMs,
  type Rest,
  type Seen,
} from './entries';

const LEG_MS = 5000;
/** Location can take this many beats to show that the machine has stopped. */
const KEPT_BEATS = 20;
/** The tanks' shaking and the odometer show a change of motion this many beats late. */
const LAG_BEATS = 2;
/** Less in a beat is the receiver's wander. */
const CREEP_M = 0.3;
const MIN_GRAIN_KG = 0.4;

type Driven = Beat & {travel: Travel | null};

const meansOf = (beats: Beat[]): number[] =>
  beats[0].kg.map(
    (_, tank) =>
      sumOf(beats, beat => beat.kg[tank] * beat.count) /
      sumOf(beats, beat => beat.count),
  );

/**
 * Turns readings and driving into the log's rests, legs and silences. A stop or a start shows only
 * after some seconds, so the entry that says so is dated back, and overrules what it overlaps.
 */
export class Segment {
  standing = true;
  /** The latest reading, however old. */
  reading: Reading | null = null;
  private readonly motion = new MotionJudge();
  private readonly beats = new Beats();
  private recent: Driven[] = [];
  private leg: Driven[] = [];
  private rest: Rest | null = null;
  private silentFromMs: MonotonicMs | null = null;

  /** A rest is written again as it grows, with the same `at`. */
  constructor(
    private readonly odometer: Odometer,
    private readonly logTime: (atMs: MonotonicMs) => LogMs,
    private readonly write: (entry: Seen) => void,
  ) {}

  add(reading: Reading): void {
    const {atMs, tanks, restarted, zeroed = false, upSinceMs} = reading;
    if (restarted || !this.hears(atMs)) {
      this.close(atMs - 1);
      this.passSilence(atMs, 0);
      this.recent = [];
      this.silentFromMs = null;
      const upSince = upSinceMs === undefined ? null : this.logTime(upSinceMs);
      const at = this.logTime(atMs);
      this.write({
        kind: 'heard',
        at,
        restarted,
        zeroed,
        upSince,
        bootId: reading.bootId,
      });
    }
    this.reading = reading;
    const ground = this.odometer.motionAt(atMs);
    const standing = this.motion.isStanding(atMs, tanks, ground);
    this.beats.add(tanks).forEach(beat => this.takeBeat(beat, standing));
  }

  hears(atMs: MonotonicMs): boolean {
    return atMs - (this.reading?.atMs ?? -Infinity) <= SILENCE_MS;
  }

  /** Call it each second. While the scale is silent, the driving is still logged. */
  pulse(nowMs: MonotonicMs): void {
    if (!this.hears(nowMs)) {
      this.close(nowMs);
      this.passSilence(nowMs, LEG_MS);
    }
  }

  /** Ends what is open, so that nothing reaches across a tap at this moment. */
  close(atMs: MonotonicMs): void {
    this.beats.end(atMs).forEach(beat => this.takeBeat(beat, this.standing));
    this.endLeg();
    this.rest = null;
  }

  private passSilence(nowMs: MonotonicMs, leastMs: number): void {
    const fromMs = (this.silentFromMs ??= this.reading?.atMs ?? nowMs);
    if (nowMs - fromMs <= leastMs) {
      return;
    }
    this.silentFromMs = nowMs;
    const travel = this.odometer.take(nowMs);
    if (travel && travel.metres > CREEP_M) {
      this.write({
        kind: 'leg',
        at: this.logTime(fromMs),
        seconds: rounded((nowMs - fromMs) / 1000, 1),
        kg: null,
        errorKg: 0,
        metres: rounded(travel.metres, 1),
        turnedDeg: Math.round(travel.turnedDeg),
        lat: null,
        lon: null,
      });
    }
  }

  private takeBeat({fromMs, toMs, kg, count}: Beat, standing: boolean): void {
    const beat = {fromMs, toMs, kg, count, travel: this.odometer.take(toMs)};
    this.recent = [...this.recent.slice(1 - KEPT_BEATS), beat];
    if (standing === this.standing) {
      this.place(beat);
      return;
    }
    this.standing = standing;
    const beats = this.recent.slice(-this.beatsSinceChange());
    this.leg = this.leg.filter(other => !beats.includes(other));
    this.endLeg();
    this.rest = null;
    this.recent = beats;
    beats.forEach(each => this.place(each));
  }

  /** How many of the latest beats were like the present one, by the odometer where there is one. */
  private beatsSinceChange(): number {
    const {recent, standing} = this;
    const alike = ({travel}: Driven): boolean =>
      travel !== null && travel.metres <= CREEP_M === standing;
    let count = 0;
    while (count < recent.length && alike(recent[recent.length - 1 - count])) {
      count++;
    }
    return standing ? Math.max(1, count) : count + LAG_BEATS;
  }

  private place(beat: Driven): void {
    if (this.standing) {
      this.rested(beat);
      return;
    }
    this.leg.push(beat);
    if (beat.toMs - this.leg[0].fromMs >= LEG_MS - BEAT_MS / 2) {
      this.endLeg();
    }
  }

  private rested(beat: Driven): void {
    const {rest} = this;
    const {kg} = beat;
    const at = this.logTime(beat.fromMs);
    const seconds = (beat.toMs - beat.fromMs) / 1000;
    const grainKg = Math.max(
      MIN_GRAIN_KG,
      ...this.reading!.tanks.map(({noiseKg, stepKg}, tank) =>
        Math.max(
          1.2 * stepKg,
          // The noise figure stays high for a while after the machine has stopped.
          Math.min(
            (4 * noiseKg) / Math.sqrt(beat.count),
            standingNoiseKg(kg[tank]),
          ),
        ),
      ),
    );
    // A creep of less than a grain shows in the mean of the last seconds.
    const lately =
      rest && rest.seconds > LONG_REST_S ? meansOf(this.recent) : rest?.kg;
    const holds = rest?.kg.every(
      (restKg, tank) =>
        Math.abs(kg[tank] - restKg) <= grainKg &&
        Math.abs(lately![tank] - restKg) <= 0.7 * grainKg,
    );
    const grown = rest && holds ? rest : {at, seconds: 0, kg};
    const share = seconds / (grown.seconds + seconds) || 0;
    this.rest = {
      kind: 'rest',
      at: grown.at,
      seconds: (this.logTime(beat.toMs) - grown.at) / 1000,
      kg: grown.kg.map((old, tank) => old + share * (kg[tank] - old)),
      grainKg: rounded(grainKg, 1),
    };
    if (!beat.travel && this.reading!.tanks.some(tank => tank.stepKg)) {
      this.rest.unsure = true;
    }
    this.write({
      ...this.rest,
      seconds: rounded(this.rest.seconds, 1),
      kg: this.rest.kg.map(each => rounded(each, 2)),
    });
  }

  private endLeg(): void {
    const {leg} = this;
    if (!leg.length) {
      return;
    }
    this.leg = [];
    const [{fromMs}, {toMs, travel}] = [leg[0], leg[leg.length - 1]];
    const noiseKg = sumOf(this.reading!.tanks, tank => tank.noiseKg);
    const entry: Leg = {
      kind: 'leg',
      at: this.logTime(fromMs),
      seconds: rounded((toMs - fromMs) / 1000, 1),
      kg: meansOf(leg).map(kg => rounded(kg, 1)),
      errorKg: rounded(noiseKg / Math.sqrt(sumOf(leg, beat => beat.count)), 1),
      metres:
        travel &&
        rounded(
          sumOf(leg, beat => beat.travel?.metres ?? 0),
          1,
        ),
      turnedDeg: Math.round(sumOf(leg, beat => beat.travel?.turnedDeg ?? 0)),
      lat: travel && rounded(travel.lat, 5),
      lon: travel && rounded(travel.lon, 5),
    };
    this.write(entry);
  }
}
