import {STEP_S} from './presets';

/** Product moving in (positive) or out (negative) at a steady pace, after a wait. */
interface Pour {
  waitS: number;
  kg: number;
  kgPerS: number;
}

/** What a tank truly holds, and where the rest went. */
export class Tank {
  contentKg = 0;
  appliedKg = 0;
  filledKg = 0;
  unloadedKg = 0;
  pours: Pour[] = [];
  /** How far its cells have crept from the truth, and the creep still to come. */
  drift = {kg: 0, kgPerS: 0, leftS: 0};

  /** What it will hold once every pour is done. */
  get expectedKg(): number {
    return this.pours.reduce((kg, pour) => kg + pour.kg, this.contentKg);
  }

  step(meteredKg: number): void {
    this.appliedKg += this.take(meteredKg);
    const driftS = Math.min(this.drift.leftS, STEP_S);
    this.drift.kg += this.drift.kgPerS * driftS;
    this.drift.leftS -= driftS;
    const [pour] = this.pours;
    if (!pour) {
      return;
    }
    if (pour.waitS > STEP_S / 2) {
      pour.waitS -= STEP_S;
      return;
    }
    const movedKg =
      Math.sign(pour.kg) * Math.min(Math.abs(pour.kg), pour.kgPerS * STEP_S);
    this.move(movedKg);
    pour.kg -= movedKg;
    if (pour.kg === 0) {
      this.pours.shift();
    }
  }

  move(kg: number): void {
    if (kg > 0) {
      this.contentKg += kg;
      this.filledKg += kg;
    } else {
      this.unloadedKg += this.take(-kg);
    }
  }

  private take(wantedKg: number): number {
    const kg = Math.min(wantedKg, this.contentKg);
    this.contentKg -= kg;
    return kg;
  }
}
