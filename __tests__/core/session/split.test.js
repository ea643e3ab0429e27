import {sampleCutter} from '../../../src/core/session/cuts';
import {joined, split} from '../../../src/core/session/split';
import {appliedKgOf} from '../../../src/core/session/totals';

const FIELDS = ['north', 'river'];

/** A kilogram a second for 1,000 s. 500 kg went in at 300 s, and was confirmed only at Finish. */
const WHOLE = {
  session: {
    id: 'whole',
    fieldId: 'north',
    previousId: 'before',
    startedAt: 0,
    finishedAt: 1_000_000,
    lat: 42,
    lon: -93,
    measuredAreaHa: 10,
    typedAreaHa: 12,
    flags: ['scaleLost', 'estimatedEnd'],
    pauses: [
      {fromS: 100, toS: 110},
      {fromS: 590, toS: 620},
      {fromS: 900, toS: 910},
    ],
    measured: null,
  },
  tanks: [
    {
      tankIndex: 0,
      productId: 'corn',
      lotId: 'new',
      startKg: 600,
      endKg: 100,
      unmeteredKg: 50,
      notes: [
        {on: 'start', cause: 'slope', kg: 3},
        {on: 'end', cause: 'visitor', kg: -80},
      ],
    },
  ],
  loads: [
    {
      id: 'fill',
      sessionId: 'whole',
      tankIndex: 0,
      lotId: 'new',
      addedKg: 500,
      at: 999_000,
    },
  ],
};
const SAMPLES = Array.from({length: 200}, (_, n) => ({
  tankIndex: 0,
  at: 5000 * n,
  kg: 600 - 5 * n + (n >= 60 ? 500 : 0),
  mode: 'applying',
}));

const splitAt = (seconds, previous = null) =>
  split(
    WHOLE,
    sampleCutter(WHOLE, SAMPLES).cutAt(1000 * seconds),
    FIELDS,
    previous,
  );

test('a fill that was confirmed late stays with the part in which it went in', () => {
  expect(splitAt(600).map(appliedKgOf)).toEqual([[600], [400]]);
  expect(splitAt(200).map(appliedKgOf)).toEqual([[200], [800]]);
});

test('a part with no fill has the lot that the tank began with', () => {
  const previous = {tanks: [{productId: 'corn', lotId: 'old'}]};
  const lots = splitAt(200, previous).map(part => part.tanks[0].lotId);
  expect(lots).toEqual(['old', 'new']);
});

test('each part has its own pauses, area and notes, and joining them gives the whole back', () => {
  const parts = splitAt(600);
  expect(parts).toMatchObject([
    {
      session: {
        typedAreaHa: expect.closeTo(7.2),
        flags: ['scaleLost'],
        pauses: [{toS: 110}, {toS: 600}],
      },
      tanks: [{notes: [{on: 'start'}]}],
    },
    {
      session: {
        previousId: parts[0].session.id,
        pauses: [{fromS: 0, toS: 20}, {fromS: 300}],
      },
      tanks: [{notes: [{on: 'end'}]}],
    },
  ]);
  expect(joined(parts, 'north')).toMatchObject(WHOLE);
});

test('two phones that split one session at different times make the same two sessions', () => {
  const idsAt = seconds => splitAt(seconds).map(part => part.session.id);
  expect(idsAt(200)).toEqual(idsAt(600));
});
