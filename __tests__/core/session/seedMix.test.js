import {meanSeedsPerKg, mixSeed} from '../../../src/core/session/seedMix';

const fill = (addedKg, seedsPerKg, lowestKg = null) => ({
  addedKg,
  seedsPerKg,
  lowestKg,
});

test('a fill blends with what was left, not with what the tank began with', () => {
  const mix = mixSeed(500, 4000, [fill(300, 3000, 100)]);
  expect(mix.seedsPerKg).toBe(3250);
  expect(meanSeedsPerKg(mix, 400)).toBe(4000);
  expect(meanSeedsPerKg(mix, 800)).toBe(3625);
});

test('seed that was unloaded has no part in the mix, nor in what went out', () => {
  const mix = mixSeed(500, 4000, [fill(-500, 4000), fill(300, 3000)]);
  expect(meanSeedsPerKg(mix, 200)).toBe(3000);
});

test('a little seed of unknown size is passed over, and a lot of it leaves no count', () => {
  expect(mixSeed(30, null, [fill(500, 3000)]).seedsPerKg).toBe(3000);
  expect(mixSeed(400, null, [fill(500, 3000)])).toBeNull();
  expect(mixSeed(100, 4000, [fill(500, null)])).toBeNull();
});
