import {PLOT_COLUMNS, plotColumns} from '../../src/core/session/plot';
import {readSession, readSpacedSamples} from '../../src/database/sessions';
import {readCutter} from '../../src/database/splits';
import {openDatabase} from '../support/database';
import {APRIL_20, saveBasics, saveSession} from './savedRecords';

const HOUR_MS = 3_600_000;
const kgAt = hours => 6000 - 1000 * hours;

/** A tonne an hour for three hours, an hour's pause, an hour with the scale off, and another of work. */
async function openLongSession() {
  const database = await openDatabase();
  await saveBasics(database);
  await saveSession(database, {
    id: 'long',
    finishedAt: APRIL_20 + 6 * HOUR_MS,
    tanks: [{startKg: 6000, endKg: 1000}],
  });
  const samples = Array.from({length: 6 * 720}, (_, slot) => {
    const hours = slot / 720;
    const record = {
      id: `long.0.${slot}`,
      sessionId: 'long',
      tankIndex: 0,
      kg: kgAt(hours > 3 ? hours - 1 : hours),
      at: APRIL_20 + 5000 * slot,
      mode: hours === 3 ? 'idle' : 'applying',
    };
    return hours <= 3 || hours === 4 || hours >= 5
      ? {table: 'samples', record}
      : [];
  });
  await database.save(samples.flat());
  return {database, records: await readSession(database, 'long')};
}

test('a plot follows the weight, holds it through a pause, and leaves a silence empty', async () => {
  const {database, records} = await openLongSession();
  const samples = await readSpacedSamples(
    database,
    records.session,
    PLOT_COLUMNS,
  );
  const columns = plotColumns(records, samples, 0);
  const shownKg = hours => columns[(hours * PLOT_COLUMNS) / 6 - 1].kg;
  expect([1.5, 3.5, 4.5, 5.5].map(shownKg)).toEqual([4500, 3000, null, 1500]);
});

test('a long session with no log is cut to a thousandth of its amount', async () => {
  const {database, records} = await openLongSession();
  const {cutAt} = await readCutter(database, records);
  for (const hours of [0.31, 1.2345, 2.9]) {
    const [kg] = cutAt(APRIL_20 + hours * HOUR_MS).endsKg;
    expect(Math.abs(kg - kgAt(hours))).toBeLessThan(5);
  }
});
