import {Timeline} from '../../../src/core/log/Timeline';

const SCALE = {kind: 'scale', scaleId: 'a', taresKg: [800], factors: [1]};

test('a hollow is no step, though a page that repeats the calibration begins in it', () => {
  const timeline = new Timeline(12);
  timeline.add({...SCALE, at: 0});
  for (let index = 0; index < 80; index++) {
    const at = 5000 * index;
    const hollowKg = index >= 50 && index < 57 ? 100 : 0;
    if (index === 55) {
      timeline.add({...SCALE, at});
    }
    timeline.add({
      kind: 'leg',
      at,
      seconds: 5,
      kg: [4000 - 10 * index - hollowKg],
      errorKg: 2,
      metres: 20,
      turnedDeg: 0,
      lat: 42 + 0.00018 * index,
      lon: -93,
    });
  }
  expect(timeline.pieces).toMatchObject([{kind: 'stretch', from: 0, to: 80}]);
});
