import {readdirSync, readFileSync} from 'fs';
import {dirname, join} from 'path';

const ROOT = join(__dirname, '../..');
const files = new Set(
  ['cli', 'demo', 'server', 'src'].flatMap(folder =>
    readdirSync(join(ROOT, folder), {recursive: true})
      .filter(name => /\.tsx?$/.test(name))
      .map(name => join(folder, name)),
  ),
);

const importsOf = file =>
  [...readFileSync(join(ROOT, file), 'utf8').matchAll(/from '(\.[^']*)'/g)]
    .flatMap(([, path]) =>
      ['.ts', '.tsx', '/index.ts'].map(end => join(dirname(file), path + end)),
    )
    .filter(path => files.has(path));

test('no file imports itself by way of others, even for a type', () => {
  const [circles, cleared] = [[], new Set()];
  const follow = (file, trail) => {
    if (trail.includes(file)) {
      circles.push([...trail.slice(trail.indexOf(file)), file].join(' > '));
    } else if (!cleared.has(file)) {
      importsOf(file).forEach(next => follow(next, [...trail, file]));
      cleared.add(file);
    }
  };
  files.forEach(file => follow(file, []));
  expect(files.size).toBeGreaterThan(100);
  expect(circles).toEqual([]);
});
