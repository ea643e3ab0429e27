import {DARK, LIGHT} from '../../src/components/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const GROUNDS = ['pageFrom', 'pageTo', 'surface', 'listCard'];
const on = (inks, grounds, ratio) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground, ratio]));

const PAIRS = [
  ...on(['figure', 'text', 'primary'], GROUNDS, 7),
  ...on(['secondaryText', 'error', 'onGreenBand', 'onAmberBand'], GROUNDS, 4.5),
  ...on(['text'], ['trough', 'tabBar'], 4.5),
  ['primary', 'trough', 4.5],
  ...on(['outline'], ['surface', 'listCard'], 3),
  ['onGreenBand', 'greenBand', 7],
  ['onAmberBand', 'amberBand', 7],
  ['onPrimary', 'primary', 7],
  ['onStop', 'stop', 4.5],
  ['onTabDisc', 'tabDisc', 4.5],
  ['error', 'errorContainer', 4.5],
  ['primary', 'ringTrack', 3],
];

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme can be read in the sun', (_name, colors) => {
  const faint = PAIRS.filter(([ink, ground, ratio]) => {
    const pair = [
      luminance(colors[ink]) + 0.05,
      luminance(colors[ground]) + 0.05,
    ];
    return Math.max(...pair) / Math.min(...pair) < ratio;
  });
  expect(faint).toEqual([]);
});
