import {appliedKgOf} from '../../../src/core/session/totals';
import {readSession} from '../../../src/database/sessions';
import {openApp} from '../../support/app';
import {textOf} from '../../support/textOf';
import {adding, choice, loads, RIVER, stock} from './work';

const HILL = {...RIVER, record: {...RIVER.record, id: 'hill', name: 'Hill'}};
const SLIP_WORDS =
  /^(Still in|This looks like two|Weight is falling|Where did this go|Somebody on|The scale restarted)|jumped$/;
/** Three passes and their turns. */
const FIELD_S = 225;

/** An operator with a spreader on rough ground, whose taps are counted. */
class Day {
  taps = 0;
  truthKg = {};
  /** The banners and questions that came up. */
  seen = new Set();

  static async begin({weights = [3000], ...machine} = {}) {
    const day = new Day();
    day.app = await openApp({
      seed: true,
      machine: {preset: 'spreader', calm: false, passM: 300, ...machine},
      weights,
      prepare: adding(RIVER, HILL),
    });
    day.machine = day.app.machine;
    await day.tap(
      'Start a field',
      /North 160/,
      ...weights.map(() => /Corn 111/),
    );
    await day.wait(10);
    return day;
  }

  async tap(...names) {
    for (const name of names) {
      this.taps++;
      await this.app.press(name.test ? choice(this.app, name) : name);
    }
  }

  async wait(seconds) {
    await this.app.advance(seconds);
    for (const text of this.app.screen.queryAllByText(SLIP_WORDS)) {
      this.seen.add(textOf(text));
    }
  }

  async work(fieldId, seconds = FIELD_S, stopS = 15) {
    this.machine.resetTruth();
    this.machine.drive();
    await this.wait(seconds);
    this.machine.stop();
    await this.wait(stopS);
    this.truthKg[fieldId] = this.machine.truth.appliedKg.reduce(
      (sum, kg) => sum + kg,
      this.truthKg[fieldId] ?? 0,
    );
  }

  road() {
    return this.wait(this.machine.driveToField(800) + 5);
  }

  async finish(...then) {
    await this.tap('Finish field');
    await this.wait(10);
    await this.tap(...then);
  }

  async expectEachFieldRight() {
    const {database} = this.app;
    const recordedKg = {};
    for (const {id, fieldId, state} of await database.list('sessions')) {
      expect(state).toBe('finished');
      recordedKg[fieldId] = appliedKgOf(await readSession(database, id)).reduce(
        (sum, kg) => sum + kg,
        recordedKg[fieldId] ?? 0,
      );
    }
    expect(Object.keys(recordedKg).sort()).toEqual(
      Object.keys(this.truthKg).sort(),
    );
    for (const [fieldId, kg] of Object.entries(this.truthKg)) {
      expect(Math.abs(recordedKg[fieldId] / kg - 1)).toBeLessThan(0.01);
    }
  }
}

const TIDY_TAPS = 14;

test('a tidy day shows no banner or question', async () => {
  const day = await Day.begin();
  await day.tap('Apply');
  await day.work('field');
  await day.finish('Next field', /River flat/);
  await day.road();
  await day.tap('Apply');
  await day.work('river');
  await day.finish('Next field', /Hill/);
  await day.road();
  await day.tap('Apply');
  await day.work('hill');
  await day.finish('Save');
  await day.expectEachFieldRight();
  expect(day.seen).toEqual(new Set());
  expect(day.taps).toBe(TIDY_TAPS);
});

test.each(['in the cab', 'on the summary'])(
  'a forgotten Finish that is mended %s, and a late start, cost at most three taps',
  async where => {
    const day = await Day.begin();
    await day.tap('Apply');
    await day.work('field');
    await day.road();
    await day.work('river', 150);
    day.app.see('Still in North 160?');
    if (where === 'in the cab') {
      await day.tap('New field', /River flat/);
      await day.work('river', 75);
      await day.finish('Save', 'Done');
    } else {
      await day.work('river', 75);
      await day.finish();
      day.app.see(
        'This looks like two fields',
        /^North 160, until .* ha\sAfter that: .* ha$/,
      );
      await day.tap('Split', /River flat/, 'Save', 'Done');
    }
    await day.road();
    await day.work('hill', 150);
    day.app.see('Weight is falling. Start a field');
    await day.tap('Start a field', /Hill/, /Corn 111/);
    await day.wait(5);
    await day.tap('On this field', 'Apply');
    await day.work('hill', 75);
    await day.finish('Save');
    await day.expectEachFieldRight();
    expect(day.taps).toBeLessThanOrEqual(TIDY_TAPS + 3);
  },
);

test('a trip to the yard and back is one field', async () => {
  const day = await Day.begin({weights: [1100]});
  await day.tap('Apply');
  await day.work('field');
  await day.wait(day.machine.driveToYard() + 10);
  await day.tap('Load');
  await day.wait(day.machine.fill(0, 1000) + 15);
  await day.tap('Confirm', 'Apply');
  await day.wait(day.machine.driveBack());
  await day.work('field');
  await day.finish('Save');
  await day.expectEachFieldRight();
  expect(day.seen).toEqual(new Set());
});

test('"Yes" keeps work on other ground in the field, and is not asked again at Finish', async () => {
  const day = await Day.begin();
  await day.tap('Apply');
  await day.work('field', 150);
  await day.road();
  await day.work('field', 150);
  await day.tap('Yes');
  await day.finish('Save');
  await day.expectEachFieldRight();
});

describe('"Where did this go?"', () => {
  async function saveNorth(options) {
    const day = await Day.begin(options);
    await day.tap('Apply');
    await day.work('field', 150);
    await day.finish('Save', 'Done');
    return day;
  }

  async function openRiver(day) {
    await day.tap(
      'Start a field',
      /River flat/,
      ...day.machine.tanks.map(() => /Corn 111/),
    );
    await day.wait(10);
    day.app.see('Where did this go?');
  }

  async function workRiver(day) {
    await day.tap('Apply');
    await day.work('river', 150);
    await day.finish('Save');
    await day.expectEachFieldRight();
  }

  const DRILL = {preset: 'drill', weights: [1500, 1000], speedMps: 4.5};

  test('on the last field, after a Finish that came too soon', async () => {
    const day = await saveNorth(DRILL);
    await day.work('field', 150);
    await day.road();
    await openRiver(day);
    await day.tap('On North 160');
    await workRiver(day);
  });

  test('some on each field, after an early Finish and a late start', async () => {
    const day = await saveNorth(DRILL);
    await day.work('field', 150);
    await day.road();
    await day.work('river', 150);
    await openRiver(day);
    await day.tap('On North 160', 'On this field');
    await workRiver(day);
  });

  test('some on each field, though the machine never stopped between them', async () => {
    const day = await saveNorth({...DRILL, passM: 9000});
    // A cut under way is good to about 2 kg a tank, so these fields are larger.
    await day.work('field', 400, 0);
    day.machine.drive({metering: false});
    await day.wait(180);
    await day.work('river', 400);
    await openRiver(day);
    await day.tap('On North 160', 'On this field');
    await workRiver(day);
  });

  test('on this field, though the phone saw none of it', async () => {
    const day = await saveNorth();
    await day.app.kill();
    await day.app.advance(day.machine.driveToField());
    day.machine.resetTruth();
    day.machine.drive();
    await day.app.advance(100);
    day.machine.stop();
    await day.app.advance(10);
    [day.truthKg.river] = day.machine.truth.appliedKg;
    await day.app.launch();
    await day.wait(10);
    await openRiver(day);
    await day.tap('On this field');
    await workRiver(day);
  });

  test('unloaded, from each tank and back into stock', async () => {
    const day = await saveNorth(DRILL);
    day.machine.unload(1, 200);
    await day.wait(day.machine.unload(0, 300) + 15);
    await day.road();
    await openRiver(day);
    await day.tap('It was unloaded', /Co-op/, 'Record', 'Record anyway');
    await day.tap('It was unloaded', /Co-op/, 'Record', 'Record anyway');
    await workRiver(day);
    expect(await loads(day.app)).toHaveLength(2);
    expect(Math.abs((await stock(day.app)).lot - 5500)).toBeLessThan(5);
  });
});
