import {findMissingBuiltIns} from '../../scripts/native/hermes';

test.each([
  ['crypto.randomUUID()', 'crypto'],
  ['globalThis.structuredClone(a)', 'structuredClone'],
  ['new TextDecoder()', 'TextDecoder'],
  ['list().toSorted()', 'toSorted'],
  ['Object.groupBy(a, b)', 'Object.groupBy'],
])('%s is found', (code, name) => {
  expect(findMissingBuiltIns(code)).toMatchObject([{name, probe: false}]);
});

test('a test for a built-in is told from a use of it', () => {
  expect(findMissingBuiltIns('typeof crypto')).toMatchObject([{probe: true}]);
});

test('defining a name is not a use of it', () => {
  expect(findMissingBuiltIns('exports.toSorted = toSorted')).toEqual([]);
});

test('local names, keys and text are not uses', () => {
  expect(
    findMissingBuiltIns(
      'var Buffer = a; Buffer.from({crypto: "TextDecoder"}.crypto)',
    ),
  ).toEqual([]);
});

test('a use is placed on its line of the bundle, after modules with none', () => {
  const bundle = [
    '__d(function () {\n  one();\n});',
    '__d(function () {\n  list.toSorted();\n});',
  ].join('\n');
  expect(findMissingBuiltIns(bundle)).toMatchObject([{line: 5, column: 2}]);
});
