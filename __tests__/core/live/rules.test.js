import fc from 'fast-check';
import {adjusted, netKgOf, undone} from '../../../src/core/live/calibration';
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
  [[500], 2, {kind: 'spareTank', tankIndex: 0}],
  [[500, null], 1, {kind: 'unweighed', tankIndex: 1}],
])(
  'tanks of 1000 kg that read %j on a scale for %s',
  (tanksKg, scaleTanks, warning) => {
    expect(scaleWarning(null, tanksKg, [1000, 1000], scaleTanks)).toEqual(
      warning,
    );
  },
);

const say = (scale, tankIndex, raw, claim) => {
  const grossKg = raw * scale.calibrationFactors[tankIndex];
  return adjusted(
    {scale, tankIndex, grossKg, capacityKg: 1000, at: 1},
    claim,
    KG,
  );
};
const reads = (scale, tankIndex, raw) =>
  netKgOf(scale, tankIndex, raw * scale.calibrationFactors[tankIndex]);

test('a zero set on any contents and either kind of calibration give true weights, and undo', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  const rig = fc.record({
    emptyRaw: between(100, 5000),
    before: between(0.6, 1.9),
    gain: between(0.6, 1.9),
    wiring: fc.constantFrom(1, -1),
    heldKg: fc.constantFrom(0, 37, 460),
    fillKg: between(51, 30_000),
    byTicket: fc.boolean(),
  });
  fc.assert(
    fc.property(
      rig,
      ({emptyRaw, before, gain, wiring, heldKg, fillKg, byTicket}) => {
        const rawOf = kg => (emptyRaw + kg / gain) * wiring;
        const fresh = {
          tareOffsetsKg: [7, 0],
          calibrationFactors: [1.5, before],
        };
        const zeroed = say(fresh, 1, rawOf(heldKg), {
          kind: 'holds',
          kg: heldKg,
        }).scale;
        fc.pre(zeroed.tareOffsetsKg[1] !== 0);
        const full = rawOf(heldKg + fillKg);
        const claim = byTicket
          ? {
              kind: 'ticket',
              kg: fillKg,
              weighedKg: reads(zeroed, 1, full) - heldKg,
            }
          : {kind: 'weighs', kg: heldKg + fillKg};
        const {scale} = say(zeroed, 1, full, claim);
        expect(reads(scale, 1, full)).toBeCloseTo(heldKg + fillKg, 4);
        expect(reads(scale, 1, rawOf(0))).toBeCloseTo(0, 4);
        expect(reads(scale, 0, 100)).toBe(reads(fresh, 0, 100));
        expect(reads(undone(scale, 1, 2), 1, full)).toBeCloseTo(
          reads(zeroed, 1, full),
          4,
        );
      },
    ),
    {seed: 1},
  );
});

const TARED = {tareOffsetsKg: [200, 0], calibrationFactors: [1, 1]};

test.each([
  ['a light weight', 0, 220, 20, '20 kg is too light'],
  ['an empty tank', 0, 200, 500, 'made it 0 kg, too far from 500 kg'],
  ['a tank that was never tared', 1, 1880, 1000, 'never been tared'],
  ['pounds taken for kilograms', 0, 700, 1102, 'Check the unit'],
  ['kilograms taken for pounds', 0, 700, 227, 'Check the unit'],
])('calibration refuses %s', (_, tank, raw, kg, reason) => {
  expect(() => say(TARED, tank, raw, {kind: 'weighs', kg})).toThrow(reason);
});

test.each([
  ['weighs', 1200, 1040, null],
  ['weighs', 1100, 455, expect.stringContaining('49% less')],
  ['weighs', -300, 500, expect.stringContaining('wired in reverse')],
  ['holds', 230, 0, null],
  ['holds', 700, 0, expect.stringContaining('reads 500 kg now')],
])(
  'a change is put to the operator only if it is over 5%: %s, raw %d, %d kg',
  (kind, raw, kg, warning) => {
    expect(say(TARED, 0, raw, {kind, kg}).warning).toEqual(warning);
  },
);

test('an undo leaves a zero that has moved since', () => {
  const {scale} = say(TARED, 0, 230, {kind: 'holds', kg: 0});
  const moved = {...scale, tareOffsetsKg: [270, 0]};
  expect(undone(moved, 0, 2).tareOffsetsKg).toEqual([240, 0]);
});

test('nearby scales are listed strongest first, hold their places, and leave when silent', () => {
  const nearby = new NearbyScales();
  const hear = (id, rssiDbm, atMs = 0) =>
    nearby.hear({id, name: id, rssiDbm}, atMs);
  const ids = nowMs => nearby.list(nowMs).map(({id}) => id);
  hear('A', -90);
  hear('B', -55);
  hear('C', -50);
  expect(ids(0)).toEqual(['B', 'C', 'A']);
  hear('B', -75, 10_000);
  expect(ids(10_000)).toEqual(['B', 'C', 'A']);
  expect(ids(20_000)).toEqual(['B']);
});
