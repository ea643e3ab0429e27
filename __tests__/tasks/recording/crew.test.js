import {retryWithoutTimers} from '../backup/phones';
import {Crew} from './crew';

retryWithoutTimers();

/** CREW_SEEDS=1-200 runs those. */
const [FIRST, LAST = FIRST] = (process.env.CREW_SEEDS ?? '1-4')
  .split('-')
  .map(Number);
const SEEDS = Array.from({length: LAST - FIRST + 1}, (_, n) => FIRST + n);
const TABLES = ['sessions', 'tankAssignments', 'loadEvents'];

const recordsOn = ({cab}) =>
  Promise.all(
    TABLES.map(table => cab.farm.database.list(table, '1 ORDER BY id')),
  );

test.each(SEEDS)(
  'three phones on two machines agree, and each field and the stock are within 1%% (seed %i)',
  async seed => {
    const crew = await new Crew(seed).open();
    const wrong = [];
    try {
      await crew.work();
      const [first, ...others] = await Promise.all(crew.hands.map(recordsOn));
      others.forEach(records => expect(records).toEqual(first));

      const {cab} = crew.hands[0];
      const recordedKg = {};
      for (const {id, fieldId, state} of first[0]) {
        const {appliedKg, tanks, loads} = await cab.read(id);
        recordedKg[fieldId] = (recordedKg[fieldId] ?? 0) + appliedKg;
        const sum = [
          tanks[0].startKg,
          ...loads.map(load => load.addedKg),
          -tanks[0].endKg,
        ];
        crew.tell(
          `${id.slice(0, 4)} ${fieldId} ${state}: ${sum.map(Math.round)}`,
        );
        expect(state).toBe('finished');
      }
      for (const id in {...recordedKg, ...crew.appliedKg}) {
        const [kg = 0, trueKg = 0] = [recordedKg[id], crew.appliedKg[id]];
        if (!(Math.abs(kg - trueKg) <= Math.max(0.5, trueKg / 100))) {
          wrong.push(`${id} has ${kg} kg, not ${trueKg}`);
        }
      }
      const offKg = (await cab.lotLeftKg()) - crew.lotLeftKg;
      if (Math.abs(offKg) > crew.filledKg / 100) {
        wrong.push(`The lot is ${offKg} kg out`);
      }
    } catch (error) {
      wrong.push(error.stack);
    }
    expect(wrong.length ? [...wrong, ...crew.story].join('\n') : '').toBe('');
  },
  60_000,
);
