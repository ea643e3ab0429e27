import type {Frame} from '../../src/core/frames/codec';
import {LB_PER_KG} from '../../src/core/units';
import {LINES, type Showing} from './indicatorLines';
import type {MachineSpec} from './presets';

export const KEYS = ['ZERO', 'TARE', 'NET/GROSS', 'LB/KG'] as const;

const LAG_S = 1.1;

/** A farm's indicator on the load cells: damped, in steps, less the empty tanks, and with keys. */
export class Indicator {
  showing: Showing = {amounts: [], unit: 'lb', net: false, moving: false};
  zeroesAtPowerOn = false;
  private dampedKg: number[] = [];
  private zeroKg: number[] | null = null;
  private tareKg = [0, 0];

  press(key: (typeof KEYS)[number]): void {
    const {showing, dampedKg, zeroKg} = this;
    if (key === 'LB/KG') {
      showing.unit = showing.unit === 'lb' ? 'kg' : 'lb';
    } else if (key === 'NET/GROSS') {
      showing.net = !showing.net;
    } else if (key === 'TARE') {
      this.tareKg = dampedKg.map((kg, scale) => kg - zeroKg![scale]);
      showing.net = true;
    } else {
      [this.zeroKg, this.tareKg, showing.net] = [dampedKg, [0, 0], false];
    }
  }

  /** The line that it sends for this reading of the cells. */
  show({raw, seq, stable}: Frame, spec: MachineSpec): Uint8Array {
    const {showing} = this;
    const {format, stepLb} = spec.indicator!;
    const kept = seq ? Math.exp(-1 / spec.frameHz / LAG_S) : 0;
    this.dampedKg = raw.map(
      (kg, scale) => kg + kept * ((this.dampedKg[scale] ?? kg) - kg),
    );
    if (!seq && this.zeroesAtPowerOn) {
      this.press('ZERO');
    }
    const zeroKg = (this.zeroKg ??= spec.tanks.map(
      ({emptyKg}) => emptyKg * spec.gain,
    ));
    const [perKg, step] =
      showing.unit === 'lb'
        ? [LB_PER_KG, stepLb]
        : [1, Math.max(1, Math.floor(stepLb / 2))];
    showing.moving = !stable;
    showing.amounts = this.dampedKg.map((kg, scale) => {
      const shownKg =
        kg - zeroKg[scale] - (showing.net ? this.tareKg[scale] : 0);
      return Math.round((shownKg * perKg) / step) * step || 0;
    });
    return Uint8Array.from(LINES[format](showing), each => each.charCodeAt(0));
  }
}
