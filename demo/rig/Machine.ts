import type {Frame} from '../../src/core/frames/codec';
import type {Fix} from '../../src/core/ports/location';
import {Gps} from './Gps';
import {Indicator} from './Indicator';
import {
  CALM_CONDITIONS,
  FIELD_CONDITIONS,
  PRESETS,
  STEP_MS,
  STEP_S,
  type MachineSpec,
  type Preset,
} from './presets';
import {Random} from './Random';
import {ScaleHead} from './ScaleHead';
import {Tank} from './Tank';
import {Tractor} from './Tractor';

const FIX_INTERVAL_MS = 1000;
const M2_PER_HA = 10_000;
const ROAD_M = 1500;
export const BAG = {kg: 18, kgPerS: 9, waitS: 5};

interface MachineOptions extends Partial<MachineSpec> {
  preset?: Preset;
  seed?: number;
  /** Level ground, no bounce, no glitches and an exact GPS. */
  calm?: boolean;
}

/** What the instruments gave at one moment. */
export interface Tick {
  atMs: number;
  frame: Frame | null;
  /** What an indicator sent for that frame. */
  line: Uint8Array | null;
  fix: Fix | null;
}

interface Truth {
  contentKg: number[];
  appliedKg: number[];
  filledKg: number[];
  unloadedKg: number[];
  areaHa: number;
}

/** A tractor and implement with a scale and a GPS. One seed always gives the same day. */
export class Machine {
  readonly spec: MachineSpec;
  readonly tanks: Tank[];
  readonly tractor = new Tractor();
  readonly scale = new ScaleHead();
  readonly indicator = new Indicator();
  nowMs = 0;
  /** 1.2 meters 20% over each tank's rate. */
  meter = 1;
  /** False while the implement is lifted. */
  metering = false;
  /** Someone on the frame, beside this tank. A prop under the tank is a negative weight. */
  rider: {tank: number; kg: number} | null = null;
  private areaHa = 0;
  private readonly gps = new Gps();
  private readonly random: Random;

  constructor({
    preset = 'planter',
    seed = 1,
    calm = false,
    ...spec
  }: MachineOptions = {}) {
    const conditions = calm ? CALM_CONDITIONS : FIELD_CONDITIONS;
    this.spec = {...PRESETS[preset], ...conditions, ...spec};
    this.tanks = this.spec.tanks.map(() => new Tank());
    this.random = new Random(seed);
  }

  /** Takes a machine that has been through JSON. */
  static restore(saved: Machine): Machine {
    const machine = new Machine(saved.spec);
    const {tanks, tractor, scale, indicator, gps, random, ...plain} = saved;
    machine.tanks.forEach((tank, index) => Object.assign(tank, tanks[index]));
    Object.assign(machine.tractor, tractor);
    Object.assign(machine.scale, scale);
    Object.assign(machine.indicator, indicator);
    Object.assign(machine.gps, gps);
    Object.assign(machine.random, random);
    return Object.assign(machine, plain);
  }

  get truth(): Truth {
    const {tanks, areaHa} = this;
    return {
      contentKg: tanks.map(tank => tank.contentKg),
      appliedKg: tanks.map(tank => tank.appliedKg),
      filledKg: tanks.map(tank => tank.filledKg),
      unloadedKg: tanks.map(tank => tank.unloadedKg),
      areaHa,
    };
  }

  get calm(): boolean {
    return this.spec.bouncePerMps === 0;
  }

  set calm(calm: boolean) {
    Object.assign(this.spec, calm ? CALM_CONDITIONS : FIELD_CONDITIONS);
  }

  /** Counts from nothing again, as for a new field. */
  resetTruth(): void {
    this.areaHa = 0;
    for (const tank of this.tanks) {
      tank.appliedKg = tank.filledKg = tank.unloadedKg = 0;
    }
  }

  /** Puts these exact contents in the tanks at once; null or a missing entry leaves a tank alone. */
  setWeights(contentsKg: (number | null)[]): void {
    this.tanks.forEach((tank, index) =>
      tank.move((contentsKg[index] ?? tank.contentKg) - tank.contentKg),
    );
  }

  /** Starts the auger, and returns the seconds that it will run. */
  fill(tank: number, kg: number, kgPerS = this.spec.augerKgPerS): number {
    this.tanks[tank].pours.push({waitS: 0, kg, kgPerS});
    return Math.abs(kg) / kgPerS + STEP_S;
  }

  /** Starts tipping in bags with a rest before each, and returns the seconds that it will take. */
  fillBags(tank: number, count: number, bagKg = BAG.kg): number {
    for (let bag = 0; bag < count; bag++) {
      this.tanks[tank].pours.push({...BAG, kg: bagKg});
    }
    return count * (BAG.waitS + bagKg / BAG.kgPerS + STEP_S);
  }

  unload(tank: number, kg: number, kgPerS?: number): number {
    return this.fill(tank, -kg, kgPerS);
  }

  drive({speedMps = this.spec.speedMps, metering = true} = {}): void {
    if (this.tractor.leftOff && !this.tractor.boundFor) {
      this.tractor.goBack();
    }
    this.tractor.wantedMps = speedMps;
    this.metering = metering;
  }

  /** Takes the road, lifted, and stops at the gate of a new field. Returns the seconds that it will take. */
  driveToField(roadM = ROAD_M): number {
    return this.tractor.goToField(roadM);
  }

  driveToYard(): number {
    return this.tractor.goToYard();
  }

  /** From the yard to where work left off. */
  driveBack(): number {
    return this.tractor.goBack();
  }

  /** The tank's reading creeps by `kg` over this time, as cells do in the sun, and stays there. */
  drift(tank: number, kg: number, seconds: number): number {
    Object.assign(this.tanks[tank].drift, {
      kgPerS: kg / seconds,
      leftS: seconds,
    });
    return seconds;
  }

  /** It takes a few seconds to come to rest. */
  stop(): void {
    this.tractor.wantedMps = 0;
  }

  stepOn(tank = 0, kg = 88): void {
    this.rider = {tank, kg};
  }

  stepOff(): void {
    this.rider = null;
  }

  switchScaleOff(): void {
    this.scale.on = false;
  }

  /** The scale reboots. Some come back with another zero. */
  switchScaleOn(zeroJumpKg = 0): void {
    this.scale.switchOn(zeroJumpKg);
  }

  /** Lets time pass, and returns each moment that gave a frame or a fix. */
  run(seconds: number): Tick[] {
    return Array.from({length: Math.round(seconds / STEP_S)}, () =>
      this.step(),
    ).filter(({frame, fix}) => frame || fix);
  }

  step(): Tick {
    const {spec, tractor, random, rider} = this;
    const atMs = (this.nowMs += STEP_MS);
    const passM = tractor.step(spec);
    const workedHa = this.metering ? (passM * spec.widthM) / M2_PER_HA : 0;
    this.areaHa += workedHa;

    const tilt = Math.cos((spec.slopeDeg * tractor.steepness * Math.PI) / 180);
    const grossKg = this.tanks.map((tank, index) => {
      const {emptyKg, rateKgPerHa} = spec.tanks[index];
      tank.step(workedHa * rateKgPerHa * this.meter);
      const riderKg = rider?.tank === index ? rider.kg : 0;
      return (emptyKg + tank.contentKg + riderKg) * tilt + tank.drift.kg;
    });
    const frame = this.scale.step(grossKg, tractor.speedMps, spec, random);
    return {
      atMs,
      frame,
      line: frame && spec.indicator ? this.indicator.show(frame, spec) : null,
      fix:
        atMs % FIX_INTERVAL_MS
          ? null
          : this.gps.fix(atMs, tractor, spec, random),
    };
  }
}
