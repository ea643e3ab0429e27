import {Day, verdictsOf} from './Day';

/** With no noise, the smallest dent shows. */
const calmDay = options => {
  const day = new Day({preset: 'planter', calm: true, ...options});
  day.run(200);
  return day;
};

const expectUndented = (day, estimates) => {
  expect(day.worstMinute(estimates)).toBeLessThan(0.04);
  expect(verdictsOf(estimates)).toEqual(['on']);
};

describe.each([
  ['with', true],
  ['without', false],
])(
  '%s a speed from the receiver, the rate holds through',
  (_, gpsGivesSpeed) => {
    test('turns and a long stop', () => {
      const day = calmDay({gpsGivesSpeed});
      expectUndented(day, [
        ...day.run(600),
        ...day.stopFor(() => 900),
        ...day.run(200),
      ]);
    });

    test.each([
      ['a refill', machine => machine.fill(0, 400)],
      ['one bag', machine => machine.fillBags(1, 1)],
      ['an unload', machine => machine.unload(0, 150)],
      ['someone climbing on to ride', machine => machine.stepOn() ?? 5],
    ])('%s at a standstill', (__, job) => {
      const day = calmDay({gpsGivesSpeed});
      expectUndented(day, [
        ...day.stopFor(() => job(day.machine)),
        ...day.run(300),
      ]);
    });
  },
);

test('a bag at every stop does not bend a noisy planter’s long-run rate', () => {
  const day = new Day({preset: 'planter'});
  for (let stop = 0; stop < 12; stop++) {
    day.run(240);
    day.stopFor(() => day.machine.fillBags(0, 1));
  }
  const {steadyKgPerHa, uneven} = day.after(60);
  expect(Math.abs(steadyKgPerHa / day.kgPerHa - 1)).toBeLessThan(0.08);
  expect(uneven).toBeNull();
});

test('cells that drift over a break do not turn a planter amber', () => {
  const day = new Day({preset: 'planter', slopeDeg: 1});
  day.run(900);
  day.stopFor(() => day.machine.drift(0, 7, 600));
  expect(verdictsOf(day.run(600))).toEqual(['on']);
});

test('stops with no change of weight do not keep a planter measuring', () => {
  const day = new Day({preset: 'planter'});
  for (let stop = 0; stop < 20; stop++) {
    day.run(45);
    day.stopFor(() => 10);
  }
  expect(day.after(30).band.verdict).toBe('on');
});

describe.each(['frames', 'fixes'])('%s', stream => {
  test('that are missing while the weight changes leave no dent', () => {
    const day = calmDay();
    day.heard[stream] = false;
    day.machine.fill(0, 15);
    const during = day.run(40);
    day.heard[stream] = true;
    expectUndented(day, [...during, ...day.run(300)]);
  });

  test('that come minutes late in a burst give the same rate as on time', () => {
    const [late, prompt] = [calmDay(), calmDay()];
    late.late[stream] = [];
    const during = late.run(400);
    late.release(stream);
    const after = late.run(60);
    expect(late.worstMinute([...during, ...after])).toBeLessThan(0.04);
    expect(after.pop().minute.kgPerHa).toBeCloseTo(
      prompt.after(460).minute.kgPerHa,
      1,
    );
  });
});

test('the colour goes after a minute with no location, and comes back with it', () => {
  const day = calmDay();
  day.heard.fixes = false;
  expect(verdictsOf(day.run(90))).toEqual(['on', 'measuring']);
  day.heard.fixes = true;
  expect(day.after(20).band.verdict).toBe('on');
});

test('the dent of a slow fill on the go is taken back out', () => {
  const day = calmDay();
  day.run(day.machine.fill(0, 60, 1) + 20);
  expectUndented(day, day.run(300));
});

test('a fill on the go leaves no dent while location is late', () => {
  const day = calmDay();
  day.late.fixes = [];
  day.run(day.machine.fill(0, 6, 0.15));
  day.release('fixes');
  expectUndented(day, day.run(300));
});

test.each([
  ['drill', 'a fill of 4 kg/s', machine => machine.fill(0, 300, 4)],
  ['spreader', 'an auger', machine => machine.fill(0, 800, 30)],
  ['planter', 'a rider', machine => machine.stepOn()],
  ['drill', 'a spill', machine => machine.unload(0, 100, 20)],
])('on rough ground a %s is never amber for %s under way', (preset, _, job) => {
  const day = new Day({preset});
  day.run(400);
  job(day.machine);
  const estimates = day.run(240);
  expect(day.worstMinute(estimates)).toBeLessThan(0.15);
  expect(estimates.filter(({band}) => band && band.verdict !== 'on')).toEqual(
    [],
  );
});

test('a wild reading changes nothing', () => {
  const day = new Day({preset: 'planter'});
  const before = day.after(900);
  const {nowMs, truth, spec} = day.machine;
  const raw = spec.tanks.map(
    ({emptyKg}, tank) => truth.contentKg[tank] + emptyKg,
  );
  day.addFrame(nowMs + 1, {raw: [raw[0] - 250, raw[1]]});
  const after = day.run(60);
  expect(after.filter(({uneven}) => uneven)).toEqual([]);
  expect(verdictsOf([before, ...after])).toEqual(['on']);
});

test('the rate is as good after the hour that is kept has rolled over', () => {
  const day = calmDay();
  day.run(5400);
  expectUndented(day, day.run(300));
});

test('a lone point just after Apply does not bend the rate', () => {
  const day = new Day({preset: 'planter', calm: true});
  day.heard.frames = false;
  day.run(30);
  const {nowMs, truth, spec} = day.machine;
  day.addFrame(nowMs - 1, {
    raw: spec.tanks.map(
      ({emptyKg}, tank) => truth.contentKg[tank] + emptyKg + 20,
    ),
  });
  day.heard.frames = true;
  expect(day.worstMinute(day.run(60).slice(20))).toBeLessThan(0.1);
});
