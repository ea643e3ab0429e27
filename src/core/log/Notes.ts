import type {Note} from '../records/types';

/** Hindsight that moves a figure by less is not worth a word. */
export const NOTED_KG = 2;

/** What hindsight did to one tank's figures. */
export class Notes {
  readonly all: Note[] = [];

  /** Returns `kg`, so that an amount is noted where it is used. */
  add(on: string, cause: string, kg: number): number {
    if (Math.abs(kg) > NOTED_KG) {
      this.all.push({on, cause, kg});
    }
    return kg;
  }
}
