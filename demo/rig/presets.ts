import type {EquipmentType} from '../../src/core/records/types';
import type {LINES} from './indicatorLines';

export const STEP_MS = 100;
export const STEP_S = STEP_MS / 1000;

interface TankSpec {
  label: string;
  capacityKg: number;
  /** The tank's own weight, which a tare takes off. */
  emptyKg: number;
  /** What the meter gives at 100%. */
  rateKgPerHa: number;
}

export interface Build {
  type: EquipmentType;
  name: string;
  /** The scale's serial number, or the Bluetooth id of an indicator's adapter. */
  serial: string;
  scaleName: string;
  /** The weights go to an indicator, and not to a scale that speaks the app's protocol. */
  indicator?: {format: keyof typeof LINES; stepLb: number};
  tanks: TankSpec[];
  widthM: number;
  speedMps: number;
  augerKgPerS: number;
}

/** What stands between the truth and what the phone hears. */
export interface Conditions {
  /** 1 to 10. */
  frameHz: number;
  /** Standard deviation with the machine standing. */
  engineNoiseKg: number;
  /** Standard deviation as a share of gross weight, for each m/s of speed. */
  bouncePerMps: number;
  /** The steepest ground. Cells on a slope read light by its cosine. */
  slopeDeg: number;
  /** The share of frames with one wild value. */
  glitchChance: number;
  /** What the cells read for a true kilogram. */
  gain: number;
  passM: number;
  /** How far a curved pass swings from its line; 0 for straight passes. */
  curveDeg: number;
  gpsWanderM: number;
  /** The share of fixes that start a jump. */
  gpsJumpChance: number;
  gpsGivesSpeed: boolean;
}

export type MachineSpec = Build & Conditions;

export const FIELD_CONDITIONS: Conditions = {
  frameHz: 5,
  engineNoiseKg: 0.4,
  bouncePerMps: 0.003,
  slopeDeg: 2,
  glitchChance: 0.002,
  gain: 1,
  passM: 780,
  curveDeg: 0,
  gpsWanderM: 1.5,
  gpsJumpChance: 0.003,
  gpsGivesSpeed: true,
};

/** For tests that want round figures. */
export const CALM_CONDITIONS: Conditions = {
  ...FIELD_CONDITIONS,
  engineNoiseKg: 0.02,
  bouncePerMps: 0,
  slopeDeg: 0,
  glitchChance: 0,
  gpsWanderM: 0,
  gpsJumpChance: 0,
};

const tank = (
  label: string,
  capacityKg: number,
  emptyKg: number,
  rateKgPerHa: number,
): TankSpec => ({label, capacityKg, emptyKg, rateKgPerHa});

export type Preset = EquipmentType | 'indicator';

export const PRESETS: Record<Preset, Build> = {
  planter: {
    type: 'planter',
    name: 'Corn planter',
    serial: 'PT-1001',
    scaleName: 'Planter scale',
    tanks: [tank('Left', 1250, 212, 12), tank('Right', 1250, 207, 12)],
    widthM: 18.288,
    speedMps: 2.4,
    augerKgPerS: 25,
  },
  drill: {
    type: 'drill',
    name: 'Air drill',
    serial: 'PT-2002',
    scaleName: 'Drill scale',
    tanks: [tank('Seed', 3500, 540, 110), tank('Fertilizer', 3000, 495, 70)],
    widthM: 12.192,
    speedMps: 2.2,
    augerKgPerS: 40,
  },
  spreader: {
    type: 'spreader',
    name: 'Spreader',
    serial: 'PT-3003',
    scaleName: 'Spreader scale',
    tanks: [tank('Hopper', 6000, 880, 200)],
    widthM: 24.384,
    speedMps: 4.5,
    augerKgPerS: 60,
  },
  tender: {
    type: 'tender',
    name: 'Seed tender',
    serial: 'PT-4004',
    scaleName: 'Tender scale',
    tanks: [tank('Front', 4000, 610, 0), tank('Rear', 4000, 625, 0)],
    widthM: 3,
    speedMps: 6,
    augerKgPerS: 40,
  },
  indicator: {
    type: 'planter',
    name: 'Bean planter',
    serial: 'C4:64:E3:10:5A:7B',
    scaleName: 'HMSoft',
    indicator: {format: 'Digi-Star several scales', stepLb: 5},
    tanks: [tank('Left', 1100, 260, 35), tank('Right', 1100, 255, 35)],
    widthM: 12.192,
    speedMps: 2.5,
    augerKgPerS: 20,
  },
};
