import type {Draft, Equipment, Scale} from '../../src/core/records/types';
import type {MachineSpec} from '../rig/presets';

/** The equipment record that describes a simulated machine, paired to its scale. */
export function equipmentFor(spec: MachineSpec, id: string): Draft<Equipment> {
  return {
    id,
    name: spec.name,
    type: spec.type,
    tankCount: spec.tanks.length,
    tankLabels: spec.tanks.map(tank => tank.label),
    capacitiesKg: spec.tanks.map(tank => tank.capacityKg),
    widthM: spec.type === 'tender' ? null : spec.widthM,
    scaleId: spec.serial,
  };
}

/** Its scale, as a tare with empty tanks would leave it. */
export function taredScaleFor(spec: MachineSpec): Draft<Scale> {
  return {
    id: spec.serial,
    name: spec.scaleName,
    tareOffsetsKg: [0, 1].map(
      tank => (spec.tanks[tank]?.emptyKg ?? 0) * spec.gain,
    ),
    calibrationFactors: [1, 1],
    lastSeenAt: null,
  };
}
