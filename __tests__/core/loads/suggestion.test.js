import {
  likelyLots,
  likelyViaTender,
  onTenderKg,
} from '../../../src/core/loads/suggestion';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const lot = (id, remainingKg, onTender = 0) => ({
  lot: {id, productId: 'corn'},
  remainingKg,
  onTenderKg: onTender,
});
const tank = (lotId, lastFill = null) => ({productId: 'corn', lotId, lastFill});
const order = (lots, history, unloading = false) =>
  likelyLots(lots, history, {unloading, kg: 500}).map(each => each.lot.id);

test.each([
  ['what it has not handed on', 1200, DAY_MS, 800],
  ['nothing when the two scales differ a little', 1985, DAY_MS, 0],
  ['nothing when more was taken than it recorded', 2500, DAY_MS, 0],
  ['nothing weeks after its last fill', 0, 20 * DAY_MS, 0],
])('a tender that drew 2,000 kg holds %s', (_, handedOnKg, ageMs, kg) => {
  expect(onTenderKg({drawnKg: 2000, handedOnKg, drawnAt: 0}, ageMs)).toBe(kg);
});

test.each([
  ['at the same stop, though the tender is loaded', false, 2, 900, false],
  ['no longer once the loaded tender has come', false, 120, 900, true],
  ['all day when the tender is out of signal', true, 300, 0, true],
  ['no longer the next day', true, 1200, 0, false],
])("the last fill's source holds %s", (_, viaTender, ageMin, kg, expected) => {
  const lastFill = {lotId: 'a', viaTender, ageMs: ageMin * MINUTE_MS};
  expect(likelyViaTender(lot('a', 0, kg), tank('a', lastFill))).toBe(expected);
});

test("a fill is offered the tender's lot, then the tank's, then stock, and no emptied lot", () => {
  const lots = [
    lot('empty', 0),
    lot('stock', 900),
    lot('held', 50),
    lot('tender', 0, 700),
  ];
  expect(order(lots, tank('held'))).toEqual(['tender', 'held', 'stock']);
});

test("the tank's emptied lot comes last for a fill, and first for an unload", () => {
  const lots = [lot('held', 0), lot('stock', 900)];
  expect(order(lots, tank('held'))).toEqual(['stock', 'held']);
  expect(order(lots, tank('held'), true)).toEqual(['held', 'stock']);
});
