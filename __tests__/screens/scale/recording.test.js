import {openApp} from '../../support/app';

test('a recording says that it holds positions, stops when it is full, and is shared and deleted', async () => {
  const app = await openApp({seed: true});
  await app.openTab('Settings');
  app.see(/It holds your positions/);
  await app.press('Save a recording');
  await app.advance(5);
  app.farm.tracer.tape.head.bytes = 30e6 - 500;
  await app.advance(5);
  app.see(/It is full/);
  await app.press('Share the recording');
  await app.advance(15);
  await app.press('Share the recording');
  const [first, second] = app.files.shared;
  expect(first.text).toMatch('"type":"fix"');
  expect(second).toEqual(first);

  await app.press('Delete the recording');
  await app.press('Delete');
  expect(
    await app.database.select(
      "SELECT * FROM localState WHERE name LIKE 'tape%'",
    ),
  ).toEqual([]);
});
