import {overruling} from '../../../src/core/loads/draws';

const load = (lotId, addedKg, viaTender = false) => ({
  lotId,
  addedKg,
  viaTender,
});
const move = (lotId, drawnKg, handedKg = 0) => ({lotId, drawnKg, handedKg});

test.each([
  ['two scales differ a little', [load('a', 300, true)], [move('a', 0, 292)]],
  ['leftovers went back', [load('a', 300), load('a', -120)], [move('a', 180)]],
  ['there was a spill', [load('a', 300), load(null, -50)], [move('a', 300)]],
])('the recorded lots stand where %s', (_, recorded, moves) => {
  expect(overruling(recorded, moves)).toEqual([]);
});

test('what the tender cannot have held is counted from stock', () => {
  expect(overruling([load('a', 500, true)], [move('a', 200, 300)])).toEqual([
    load('a', 200),
    load('a', 300, true),
  ]);
});

test.each([
  ['no lot', load(null, 300)],
  ['one small bag', load('a', 18)],
])('a fill of %s gives way to the lot that was found', (_, fill) => {
  expect(overruling([fill], [move('b', 0, fill.addedKg)])).toEqual([
    load('b', fill.addedKg, true),
  ]);
});
