import {retryWithoutTimers} from '../backup/phones';
import {Crew} from './crew';

retryWithoutTimers();

/** CREW_SEEDS=1-200 runs those. */
const [FIRST, LAST = FIRST] = (process.env.CREW_SEEDS ?? '3-6')
  .split('-')
  .map(Number);
const SEEDS = Array.from({length: LAST - FIRST + 1}, (_, n) => FIRST + n);

test.each(SEEDS)(
  'three phones on two machines agree, and each field and the stock are within 1%% (seed %i)',
  async seed => {
    const crew = await new Crew(seed).open();
    await crew.work();
    const faults = await crew.faults();
    expect(faults.length ? [...faults, ...crew.story].join('\n') : '').toBe('');
  },
  60_000,
);
