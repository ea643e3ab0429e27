import fc from 'fast-check';
import {calibrated, netKgOf, tared} from '../../../src/core/live/calibration';
import {
  digitsOf,
  splitPercent,
  tankFigure,
  totalDigits,
  widthEm,
} from '../../../src/core/live/figures';
import {ageWords, judgeLink} from '../../../src/core/live/link';
import {NearbyScales} from '../../../src/core/live/nearby';
import {scaleWarning} from '../../../src/core/live/warnings';
import {KG, LB, productWeightUnit} from '../../../src/core/units';

const BU = productWeightUnit({weightUnit: 'bu'}, {bushelWeightKg: 25.4});
const exactly = kg => ({kg, resolutionKg: 0});

test.each([
  ['unknown', false, null, 'searching'],
  ['ready', true, null, 'searching'],
  ['ready', true, 2000, 'connected'],
  ['ready', true, 2600, 'stale'],
  ['ready', false, 100, 'stale'],
  ['ready', true, 10_000, 'stale'],
  ['ready', true, 10_001, 'lost'],
  ['off', true, 0, 'off'],
  ['denied', false, null, 'denied'],
  ['unsupported', false, null, 'unsupported'],
])(
  'Bluetooth %s, link up %s, a frame %s ms old: %s',
  (status, up, ageMs, state) => {
    expect(judgeLink(status, up, ageMs)).toBe(state);
  },
);

test('an age is given in its largest useful unit', () => {
  expect([0, 59, 60, 7199, 7200].map(ageWords)).toEqual([
    '1 s ago',
    '59 s ago',
    '1 min ago',
    '119 min ago',
    '2 h ago',
  ]);
});

test.each([
  [254, 0, BU, '10'],
  [256.6, 0, BU, '10.1'],
  [256.6, 10, BU, '10'],
  [1000, 0, LB, '2,205'],
  [1000, 6, LB, '2,200'],
  [-0.3, 0, KG, '0'],
])(
  '%d kg known to %d kg has the right digits',
  (kg, resolutionKg, unit, digits) => {
    expect(digitsOf({kg, resolutionKg}, unit)).toBe(digits);
  },
);

test('the total is the sum of the digits on the cards', () => {
  expect(totalDigits([exactly(100.4), exactly(200.4)], [KG, KG], KG)).toBe(
    '300',
  );
  expect(totalDigits([exactly(255), exactly(100)], [BU, KG], KG)).toBe('355');
});

test('there is no split of two empty tanks, and none below zero', () => {
  expect(splitPercent([exactly(0.4), exactly(0.1)])).toBeNull();
  expect(splitPercent([exactly(-30), exactly(100)])).toBe(0);
});

test('a typed weight stands in only where there is no live one', () => {
  const live = {link: 'connected', tanksKg: [80, null], resolutionsKg: [0, 0]};
  expect(tankFigure(live, 0, 500)).toMatchObject({kg: 80, source: 'live'});
  expect(tankFigure(live, 1, 0)).toMatchObject({kg: 0, source: 'typed'});
  expect(tankFigure(live, 1, null)).toBeNull();
  expect(tankFigure({...live, link: 'lost'}, 0, 500)).toMatchObject({
    kg: 500,
    source: 'typed',
  });
  expect(tankFigure({...live, link: 'stale'}, 0, null)).toMatchObject({
    kg: 80,
    source: 'old',
  });
});

test('bushels keep room for their tenth, whether or not it shows', () => {
  expect(widthEm(254, BU)).toBe(widthEm(257, BU));
});

test.each([
  [[-15, 1015], 2, null],
  [[null, null], null, null],
  [[0, -40], 2, {kind: 'belowZero', tankIndex: 1}],
  [[1040, 0], 2, {kind: 'overCapacity', tankIndex: 0}],
  [[500, null], 1, {kind: 'unweighed', tankIndex: 1}],
])(
  'tanks of 1000 kg that read %j on a scale for %s',
  (tanksKg, scaleTanks, warning) => {
    expect(scaleWarning(tanksKg, [1000, 1000], scaleTanks)).toEqual(warning);
  },
);

test('a calibration gives the known weight, and moves neither the zero nor the other tank', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(
      between(-500, 5000),
      between(0.6, 1.9),
      between(0.6, 1.9),
      between(50, 30_000),
      (emptyRaw, before, after, knownKg) => {
        const fresh = {
          tareOffsetsKg: [7, 0],
          calibrationFactors: [1.5, before],
        };
        const loadedRaw = emptyRaw + knownKg / after;
        const scale = calibrated(
          tared(fresh, 1, emptyRaw * before),
          1,
          loadedRaw * before,
          knownKg,
          KG,
        );
        const factor = scale.calibrationFactors[1];
        expect(netKgOf(scale, 1, loadedRaw * factor)).toBeCloseTo(knownKg, 4);
        expect(netKgOf(scale, 1, emptyRaw * factor)).toBeCloseTo(0, 4);
        expect([scale.tareOffsetsKg[0], scale.calibrationFactors[0]]).toEqual([
          7, 1.5,
        ]);
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['a light weight', 20, 20, '20 kg is too light'],
  ['an empty tank', 0, 500, 'reads 0 kg, too far from 500 kg'],
  ['a tank below zero', -500, 500, 'reads -500 kg'],
  ['pounds taken for kilograms', 500, 1102, 'Check the unit'],
  ['kilograms taken for pounds', 500, 227, 'Check the unit'],
])('calibration refuses %s', (_, netKg, knownKg, reason) => {
  const scale = {tareOffsetsKg: [200, 0], calibrationFactors: [1, 1]};
  expect(() => calibrated(scale, 0, 200 + netKg, knownKg, KG)).toThrow(reason);
});

test('nearby scales are listed strongest first, hold their places, and leave when silent', () => {
  const nearby = new NearbyScales();
  const hear = (serial, rssiDbm, atMs = 0) =>
    nearby.hear({serial, name: serial, rssiDbm}, atMs);
  const serials = nowMs => nearby.list(nowMs).map(({serial}) => serial);
  hear('A', -90);
  hear('B', -55);
  hear('C', -50);
  expect(serials(0)).toEqual(['B', 'C', 'A']);
  hear('B', -75, 10_000);
  expect(serials(10_000)).toEqual(['B', 'C', 'A']);
  expect(serials(20_000)).toEqual(['B']);
});
