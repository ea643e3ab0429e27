import {sumOf} from '../collections';
import {hazard, median} from './arithmetic';

/** A tank's true weight at one moment under way. */
export interface Edge {
  kg: number;
  errorKg: number;
  /** How light the ground hereabouts makes the cells read on average. */
  sagKg: number;
  /** The most that went out in one leg. */
  legKg: number;
}

/** What a stop read, beside the true weight that the driving next to it gives. */
export interface Side {
  edge: Edge;
  readKg: number;
}

/** `x` is how far the work had come, counted from the moment in question. */
export interface Point {
  x: number;
  kg: number;
}

const MIN_SAG_POINTS = 12;
/** Neighbouring legs lie on the same hill, so they say less than their number. */
const OVERLAP = 1.3;
/** And so few may lie closer to a line by chance than their noise warrants. */
const FEW_POINTS = 20;
/** A line through a few hills takes up some of their swing, and real ground has few cliffs. */
const SAG_PER_SWING = 1.35;
/** The ground near a cut may have no level spot, and a meter that wavers passes for hills. */
const SAG_DOUBT = 0.2;
const MIN_BOUNCE_SHARE = 0.25;
/** A jolt stands this many usual leg-to-leg steps from its neighbours. */
const JOLT_STEPS = 3;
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
  sumOf(residualsOf(points, fitLine(points)), kg => Math.abs(kg)) /
  points.length;

/** Leaves out ditches and potholes, which stand apart from their neighbours as a hill's dip does not. */
function withoutJolts(points: Point[]): Point[] {
  const residuals = residualsOf(points, fitLine(points));
  const apart = residuals.map((kg, index) =>
    Math.abs(kg - median(residuals.slice(Math.max(0, index - 2), index + 3))),
  );
  const limitKg =
    JOLT_STEPS *
    median(
      residuals.slice(1).map((kg, index) => Math.abs(kg - residuals[index])),
    );
  return points.filter((_, index) => !(apart[index] > limitKg));
}

/** The scatter that neighbouring legs share, which bounce cannot make. As much as chance could give is set aside. */
function hillsKg(residuals: number[]): number {
  const {length} = residuals;
  const shared = (lag: number): number =>
    sumOf(residuals, (kg, index) => kg * (residuals[index + lag] ?? 0)) /
    (length - lag);
  const [all, near, far] = [shared(0), shared(1), shared(2)];
  const hillsKg2 = near + 0.5 * Math.max(0, near - far);
  return Math.sqrt(
    Math.max(
      0,
      Math.min(all, hillsKg2 - (2 * (all - near)) / Math.sqrt(length)),
    ),
  );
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
    (sumOf(residuals, kg => kg * kg) + 2 * bounceKg ** 2) / length,
  );
  // Where work begins and ends is known only to within a leg, and such a slip looks like a hill.
  const legKg = Math.max(
    ...points
      .slice(1)
      .map(({x}, index) => Math.abs(line.kgPerX * (x - points[index].x))),
    0,
  );
  const hillKg =
    length < MIN_SAG_POINTS
      ? 0
      : Math.sqrt(Math.max(0, hillsKg(residuals) ** 2 - legKg ** 2));
  const sagKg = SAG_PER_SWING * hillKg;
  const noiseKg = Math.sqrt(
    Math.max((MIN_BOUNCE_SHARE * spreadKg) ** 2, spreadKg ** 2 - hillKg ** 2),
  );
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
  return {
    kg: line.kg,
    errorKg: Math.sqrt(
      (OVERLAP + FEW_POINTS / Math.max(length, 5)) ** 2 * varianceKg2 +
        (SAG_DOUBT * sagKg) ** 2 +
        (legKg / 2) ** 2 +
        0.01,
    ),
    sagKg,
    legKg,
  };
}

export function joinEdges(one: Edge, other: Edge): Edge {
  const share = other.errorKg ** 2 / (one.errorKg ** 2 + other.errorKg ** 2);
  return {
    kg: other.kg + share * (one.kg - other.kg),
    errorKg: one.errorKg * Math.sqrt(share),
    sagKg: other.sagKg + share * (one.sagKg - other.sagKg),
    legKg: other.legKg + share * (one.legKg - other.legKg),
  };
}

/** What the flattest of these stops read short of the true weight, as a share, given the edges that lead to and from them. */
export function sagShareAt(sides: Side[], stops = 1): number {
  // A gap that one misjudged leg of work could make is poor evidence of a slope.
  const varianceOf = (edge: Edge): number =>
    edge.errorKg ** 2 + edge.legKg ** 2;
  const precision = sumOf(sides, ({edge}) => edge.kg ** 2 / varianceOf(edge));
  if (!precision || sides.some(side => side.readKg <= 0)) {
    return 0;
  }
  const seen =
    sumOf(
      sides,
      ({edge, readKg}) => (edge.kg * (edge.kg - readKg)) / varianceOf(edge),
    ) / precision;
  const error = 1 / Math.sqrt(precision);
  const usual =
    sumOf(
      sides,
      ({edge}) => (edge.sagKg * Math.abs(edge.kg)) / varianceOf(edge),
    ) / precision;
  const given = (mean: number, chance: number): {sag: number; odds: number} => {
    const z = error / mean - seen / error;
    const cutOff = hazard(Math.max(-6, z));
    return {
      sag: error * (cutOff - z),
      // Far below zero the hazard underflows, and the density that it stands for is put back.
      odds: Math.log(chance / mean / cutOff) + (z < -6 ? (z * z - 36) / 2 : 0),
    };
  };
  const field = given(usual / stops + 1e-5, 1 - BANK.share ** stops);
  const bank = given((usual + BANK.sagShare) / stops, BANK.share ** stops);
  return (bank.odds > field.odds ? bank : field).sag;
}
