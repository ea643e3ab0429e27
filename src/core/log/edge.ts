import {hazard, median, sum} from './arithmetic';

/** A tank's true weight at one moment under way. */
export interface Edge {
  kg: number;
  errorKg: number;
  /** How light the ground hereabouts makes the cells read on average. */
  sagKg: number;
}

/** `x` is how far the work had come, counted from the moment in question. */
export interface Point {
  x: number;
  kg: number;
}

const MIN_SKEW_POINTS = 12;
/** Neighbouring legs lie on the same hill, so they say less than their number. */
const OVERLAP = 1.5;
const NEWTON_STEPS = 8;
/** Most stops are on the kind of ground that was worked, and the rest on a bank or a ramp. */
const BANK = {share: 0.15, sagShare: 0.004};

interface Line {
  kg: number;
  kgPerX: number;
  /** The variance of `kg`, were each point's weight one over its variance. */
  leverage: number;
}

function fitLine(points: Point[], weights?: number[]): Line {
  let [w, wx, wy, wxx, wxy] = [0, 0, 0, 0, 0];
  for (let index = 0; index < points.length; index++) {
    const {x, kg} = points[index];
    const weight = weights ? weights[index] : 1;
    w += weight;
    wx += weight * x;
    wy += weight * kg;
    wxx += weight * x * x;
    wxy += weight * x * kg;
  }
  const spread = wxx - (wx * wx) / w;
  const sloped = points.length > 2 && spread > w;
  const kgPerX = sloped ? (wxy - (wx * wy) / w) / spread : 0;
  return {
    kg: (wy - kgPerX * wx) / w,
    kgPerX,
    leverage: 1 / w + (sloped ? (wx / w) ** 2 / spread : 0),
  };
}

const residualsOf = (points: Point[], line: Line): number[] =>
  points.map(({x, kg}) => kg - line.kg - line.kgPerX * x);

/** The typical distance of points from their line. */
export const misfitKg = (points: Point[]): number =>
  sum(residualsOf(points, fitLine(points)), Math.abs) / points.length;

/** Leaves out ditches and potholes. A hill's dip is not so sudden, and is wanted. */
function withoutJolts(points: Point[]): Point[] {
  const residuals = residualsOf(points, fitLine(points));
  const middleKg = median(residuals);
  const scatterKg = 1.5 * median(residuals.map(kg => Math.abs(kg - middleKg)));
  return points.filter(({kg}, index) => {
    const offKg = residuals[index] - middleKg;
    return (
      offKg <= 4 * scatterKg && -offKg <= 8 * scatterKg + 0.002 * Math.abs(kg)
    );
  });
}

/**
 * Cells on a slope only ever read light, so the true weight runs along the upper edge of the readings. Each
 * reading is taken as the line, less an exponential sag, plus normal bounce; the likeliest such line is found.
 */
export function upperEdge(all: Point[], bounceKg: number): Edge {
  const points = withoutJolts(all);
  const {length} = points;
  let line = fitLine(points);
  const residuals = residualsOf(points, line);
  const spreadKg = Math.sqrt(
    (sum(residuals, kg => kg * kg) + 2 * bounceKg ** 2) / length,
  );
  // Sag is the only part that is lopsided. As much of the skew as chance could give is set aside.
  const skewKg3 =
    -sum(residuals, kg => kg ** 3) / length -
    spreadKg ** 3 * Math.sqrt(2 / length);
  const sagKg =
    length < MIN_SKEW_POINTS
      ? 0
      : Math.min(0.95 * spreadKg, Math.cbrt(Math.max(0, skewKg3) / 2) * 1.15);
  const noiseKg = Math.sqrt(spreadKg ** 2 - sagKg ** 2);
  let varianceKg2 = line.leverage * spreadKg ** 2;
  if (sagKg > 0.2 * noiseKg) {
    line = {...line, kg: line.kg + sagKg};
    for (let step = 0; step < NEWTON_STEPS; step++) {
      const weights: number[] = [];
      const targets = residualsOf(points, line).map((offKg, index) => {
        const z = Math.min(3, offKg / noiseKg) + noiseKg / sagKg;
        const pull = hazard(z);
        const weight = (weights[index] = pull * (pull - z) + 0.05);
        const moveKg = (noiseKg * (pull - noiseKg / sagKg)) / weight;
        return {x: points[index].x, kg: points[index].kg - offKg + moveKg};
      });
      line = fitLine(targets, weights);
    }
    varianceKg2 = line.leverage * noiseKg ** 2;
  }
  // Where work begins and ends is known only to within a leg.
  const legKg = (line.kgPerX * (points[length - 1].x - points[0].x)) / length;
  return {
    kg: line.kg,
    errorKg: Math.sqrt(OVERLAP ** 2 * varianceKg2 + legKg ** 2 + 0.01),
    sagKg,
  };
}

/** What a stop's reading is short of the true weight, as a share, given the edges that lead to it and from it. */
export function sagShareAt(sides: {edge: Edge; readKg: number}[]): number {
  const precision = sum(sides, ({edge}) => (edge.kg / edge.errorKg) ** 2);
  if (!precision || sides.some(side => side.readKg <= 0)) {
    return 0;
  }
  const seen =
    sum(
      sides,
      ({edge, readKg}) => (edge.kg * (edge.kg - readKg)) / edge.errorKg ** 2,
    ) / precision;
  const error = 1 / Math.sqrt(precision);
  const usual =
    sum(sides, ({edge}) => edge.sagKg / Math.abs(edge.kg)) / sides.length;
  const given = (mean: number, chance: number): {sag: number; odds: number} => {
    const z = error / mean - seen / error;
    const cutOff = hazard(Math.max(-6, z));
    return {
      sag: error * (cutOff - z),
      // Far below zero the hazard underflows, and the density that it stands for is put back.
      odds: Math.log(chance / mean / cutOff) + (z < -6 ? (z * z - 36) / 2 : 0),
    };
  };
  const field = given(usual + 1e-5, 1 - BANK.share);
  const bank = given(usual + BANK.sagShare, BANK.share);
  return (bank.odds > field.odds ? bank : field).sag;
}
