import type {Leg, LogMs} from './entries';

const [AT, SECONDS, ERROR, METRES, TURNED, LAT, LON, KG] = [
  0, 1, 2, 3, 4, 5, 6, 7,
];
const COLUMNS = KG + 2;

const orNull = (value: number): number | null => (isNaN(value) ? null : value);

/** A day has ten thousand legs, which take a fifth of the room as plain numbers. NaN stands for null. */
export class Legs {
  length = 0;
  private values = new Float64Array(256 * COLUMNS);

  /** Returns its index. */
  push({at, seconds, errorKg, metres, turnedDeg, lat, lon, kg}: Leg): number {
    if (this.length * COLUMNS === this.values.length) {
      const grown = new Float64Array(2 * this.values.length);
      grown.set(this.values);
      this.values = grown;
    }
    const row = [
      at,
      seconds,
      errorKg,
      metres,
      turnedDeg,
      lat,
      lon,
      kg?.[0],
      kg?.[1],
    ];
    this.values.set(
      row.map(value => value ?? NaN),
      this.length * COLUMNS,
    );
    return this.length++;
  }

  get(index: number): Leg {
    const {values} = this;
    const row = index * COLUMNS;
    const [first, second] = [values[row + KG], values[row + KG + 1]];
    return {
      kind: 'leg',
      at: values[row + AT],
      seconds: values[row + SECONDS],
      kg: isNaN(first) ? null : isNaN(second) ? [first] : [first, second],
      errorKg: values[row + ERROR],
      metres: orNull(values[row + METRES]),
      turnedDeg: values[row + TURNED],
      lat: orNull(values[row + LAT]),
      lon: orNull(values[row + LON]),
    };
  }

  slice(from: number, to = this.length): Leg[] {
    const legs: Leg[] = [];
    for (
      let index = Math.max(0, from);
      index < Math.min(to, this.length);
      index++
    ) {
      legs.push(this.get(index));
    }
    return legs;
  }

  middleAt(index: number): LogMs {
    return (
      this.values[index * COLUMNS + AT] +
      500 * this.values[index * COLUMNS + SECONDS]
    );
  }

  /** 0 with no location. */
  metres(index: number): number {
    return this.values[index * COLUMNS + METRES] || 0;
  }
}
