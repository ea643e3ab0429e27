import {Machine} from '../../../demo/rig/Machine';
import {PRESETS} from '../../../demo/rig/presets';
import {Odometer} from '../../../src/core/coverage/Odometer';
import {Segment} from '../../../src/core/log/Segment';
import {Timeline} from '../../../src/core/log/Timeline';
import {RateMeter} from '../../../src/core/rate/RateMeter';
import {ScaleReader} from '../../../src/core/weighing/ScaleReader';

/** A simulated machine at work, with its log and a meter on its first product. */
export class Day {
  /** While one of these is a list, that stream queues in it. */
  late = {frames: null, fixes: null};
  heard = {frames: true, fixes: true};

  constructor({preset, targetKgPerHa, hasWidth = true, ...options}) {
    const {tanks, widthM} = PRESETS[preset];
    const own = preset === 'planter' ? tanks : tanks.slice(0, 1);
    this.kgPerHa = own.reduce((sum, tank) => sum + tank.rateKgPerHa, 0);
    this.machine = new Machine({
      preset,
      glitchChance: 0,
      // The meters are told apart by changing these.
      tanks: tanks.map(tank => ({...tank})),
      ...options,
    });
    this.machine.setWeights(tanks.map(tank => 0.7 * tank.capacityKg));
    this.odometer = new Odometer();
    this.reader = new ScaleReader(tanks.map(() => 1));
    this.timeline = new Timeline(widthM);
    this.timeline.add({kind: 'apply', at: 0});
    this.segment = new Segment(
      this.odometer,
      atMs => atMs,
      entry => this.timeline.add(entry),
    );
    this.meter = new RateMeter([...own.keys()]);
    this.meter.set({
      widthM: hasWidth ? widthM : null,
      targetKgPerHa: targetKgPerHa === undefined ? this.kgPerHa : targetKgPerHa,
      gains: own.map(() => 1),
    });
    this.machine.drive();
  }

  /** Returns the estimate of each second. */
  run(seconds) {
    return Array.from({length: Math.ceil(seconds)}, () => {
      for (const {atMs, frame, fix} of this.machine.run(1)) {
        if (frame) {
          this.deliver('frames', () => this.addFrame(atMs, frame));
        }
        if (fix) {
          this.deliver('fixes', () => this.odometer.addFix(fix));
        }
      }
      if (!this.late.frames) {
        this.segment.pulse(this.machine.nowMs);
      }
      return this.meter.estimate({
        work: this.timeline.work,
        startAt: 0,
        unlocatedMs: this.machine.nowMs - this.odometer.locatedMs,
        stepKg: this.segment.reading?.tanks[0].stepKg ?? 0,
      });
    });
  }

  after(seconds) {
    return this.run(seconds).pop();
  }

  /** Stops, does something that takes the seconds that it returns, and drives on. */
  stopFor(job) {
    this.machine.stop();
    const estimates = [...this.run(8), ...this.run(job() + 5)];
    this.machine.drive();
    return estimates;
  }

  release(stream) {
    this.late[stream].forEach(send => send());
    this.late[stream] = null;
  }

  /** How far the worst of these minute rates is from the machine's. */
  worstMinute(estimates) {
    return Math.max(
      ...estimates.map(({minute}) =>
        Math.abs(minute.kgPerHa / this.kgPerHa - 1),
      ),
    );
  }

  addFrame(atMs, {raw, stable = false}) {
    this.segment.add(this.reader.add({atMs, raw, stable, restarted: false}));
  }

  deliver(stream, send) {
    if (this.late[stream]) {
      this.late[stream].push(send);
    } else if (this.heard[stream]) {
      send();
    }
  }
}

export const verdictsOf = estimates => [
  ...new Set(estimates.map(({band}) => band?.verdict ?? 'measuring')),
];
