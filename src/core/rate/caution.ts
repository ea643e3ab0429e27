import type {Noise} from './Noise';

/** Over the first few times this distance, there may be hills that the noise figure has not met. */
const SURVEY_M = 600;
/** Gentle ground has up to this hilliness. Past it, the next hill is less and less like the last. */
const GENTLE_HILLINESS = 3.2;
const MOST_FOR_HILLS = 1.6;

/** From 1 up: how much more evidence amber needs while the noise figure itself is in doubt. */
export function cautionFor(surveyedM: number, noise: Noise): number {
  const forHills = Math.sqrt(Math.max(1, noise.hilliness / GENTLE_HILLINESS));
  return (1 + (SURVEY_M / surveyedM) ** 2) * Math.min(MOST_FOR_HILLS, forHills);
}
