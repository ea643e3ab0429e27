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
  const tanks = spec.tanks.map((_, tank) => tank);
  const asIndicator: Partial<Scale> | undefined = spec.indicator && {
    tareOffsetsKg: [0, 0],
    adapterIds: [spec.serial],
    indicator: {
      format: spec.indicator.format,
      scaleOfTank: tanks,
      keys: tanks.map(() => ({
        unit: 'lb',
        net: false,
        offsetKg: 0,
        former: [],
      })),
      step: null,
      notedAt: 0,
    },
  };
  return {
    id: spec.serial,
    name: spec.scaleName,
    tareOffsetsKg: [0, 1].map(
      tank => (spec.tanks[tank]?.emptyKg ?? 0) * spec.gain,
    ),
    calibrationFactors: [1, 1],
    lastSeenAt: null,
    ...asIndicator,
  };
}
