import {Machine} from '../../demo/rig/Machine';

const frames = ticks => ticks.flatMap(tick => tick.frame ?? []);
const fixes = ticks => ticks.flatMap(tick => tick.fix ?? []);
const mean = values => values.reduce((a, b) => a + b) / values.length;
const scatter = values =>
  Math.sqrt(mean(values.map(value => (value - mean(values)) ** 2)));
const left = ticks => frames(ticks).map(frame => frame.raw[0]);

function working(options) {
  const machine = new Machine(options);
  machine.setWeights([1000, 1000]);
  machine.drive();
  return machine;
}

test('a seed gives the same day every time, and another seed another day', () => {
  const day = seed => working({seed}).run(20);
  expect(day(7)).toEqual(day(7));
  expect(day(7)).not.toEqual(day(8));
});

test('a machine that has been through JSON carries on as it would have', () => {
  const machine = working();
  machine.fillBags(1, 3);
  machine.run(10);
  const restored = Machine.restore(JSON.parse(JSON.stringify(machine)));
  expect(restored.run(30)).toEqual(machine.run(30));
  expect(restored.truth).toEqual(machine.truth);
});

test.each([1, 2, 3, 5, 7, 10])('sends %i frames a second', frameHz => {
  const sent = frames(new Machine({frameHz}).run(100));
  expect(Math.abs(sent.length - 100 * frameHz)).toBeLessThanOrEqual(1);
  expect(sent.map(frame => frame.seq)).toEqual([...sent.keys()]);
});

test('the truth balances, and follows the meter', () => {
  const machine = working({preset: 'drill'});
  machine.meter = 1.2;
  machine.fill(0, 300);
  machine.fillBags(1, 4, 25);
  machine.unload(1, 60);
  machine.run(600);
  const {contentKg, appliedKg, filledKg, unloadedKg, areaHa} = machine.truth;
  expect(filledKg.map(Math.round)).toEqual([1300, 1100]);
  expect(unloadedKg.map(Math.round)).toEqual([0, 60]);
  expect(appliedKg[0] / areaHa).toBeCloseTo(110 * 1.2);
  expect(contentKg[1]).toBeCloseTo(1100 - 60 - appliedKg[1]);
});

test('an empty tank applies nothing more', () => {
  const machine = working({preset: 'spreader'});
  machine.run(900);
  expect(machine.truth.contentKg).toEqual([0]);
  expect(machine.truth.appliedKg[0]).toBeCloseTo(1000);
});

test.each([0, 20])(
  'passes that curve by %i degrees lie one width apart, and turns cover no area',
  curveDeg => {
    const machine = working({calm: true, passM: 200, curveDeg});
    while (machine.tractor.passesDone < 4) {
      machine.step();
    }
    const {widthM} = machine.spec;
    expect(Math.abs(machine.tractor.eastM - 4 * widthM)).toBeLessThan(1);
    expect(Math.abs(machine.tractor.northM)).toBeLessThan(1);
    expect(machine.truth.areaHa).toBeCloseTo((4 * 200 * widthM) / 1e4, 2);
  },
);

test('nothing goes out on the road to another field, and work begins anew at its gate', () => {
  const machine = working();
  machine.run(500);
  const {truth} = machine;
  const {eastM} = machine.tractor;
  machine.run(machine.driveToField(2000));
  expect(machine.truth).toEqual(truth);
  expect(machine.tractor).toMatchObject({speedMps: 0, passesDone: 0});
  expect(machine.tractor.eastM).toBeCloseTo(eastM + 2000);
  machine.drive();
  machine.run(60);
  expect(machine.truth.areaHa).toBeGreaterThan(truth.areaHa);
});

test('a trip to the yard ends where work left off', () => {
  const machine = working();
  machine.run(500);
  const {truth} = machine;
  const {eastM, northM} = machine.tractor;
  machine.run(machine.driveToYard());
  expect(machine.tractor.eastM).toBeLessThan(eastM - 500);
  machine.run(machine.driveBack());
  expect(machine.truth).toEqual(truth);
  expect(machine.tractor.eastM).toBeCloseTo(eastM);
  expect(machine.tractor.northM).toBeCloseTo(northM);
});

test('a reading drifts with no change in what the tank holds', () => {
  const machine = new Machine({calm: true});
  const before = mean(left(machine.run(5)));
  machine.run(machine.drift(0, -12, 600));
  expect(mean(left(machine.run(5))) - before).toBeCloseTo(-12, 1);
  expect(machine.truth.contentKg).toEqual([0, 0]);
});

test('bounce grows with speed, and clears the stable flag', () => {
  const [standing, slow, fast] = [0, 1.5, 4].map(speedMps => {
    const machine = working({glitchChance: 0});
    machine.drive({speedMps, metering: false});
    machine.run(10);
    return machine.run(60);
  });
  expect(scatter(left(standing))).toBeLessThan(0.5);
  expect(scatter(left(slow))).toBeGreaterThan(4);
  expect(scatter(left(fast))).toBeGreaterThan(2 * scatter(left(slow)));
  expect(frames(standing).every(frame => frame.stable)).toBe(true);
  expect(frames(fast).some(frame => frame.stable)).toBe(false);
});

test('a slope reads light, and a glitch reads wild', () => {
  const sloped = working({calm: true, slopeDeg: 8});
  sloped.drive({metering: false});
  expect(Math.min(...left(sloped.run(300)))).toBeLessThan(1212 - 2);
  const glitchy = left(new Machine({glitchChance: 0.05}).run(100));
  expect(glitchy.filter(kg => Math.abs(kg - 212) > 70).length).toBeGreaterThan(
    3,
  );
});

test('someone on the frame weighs on the scale and is in no total', () => {
  const machine = new Machine({calm: true});
  machine.stepOn(0, 90);
  expect(mean(left(machine.run(2)))).toBeCloseTo(212 + 90, 1);
  machine.stepOff();
  expect(mean(left(machine.run(2)))).toBeCloseTo(212, 1);
  expect(machine.truth.filledKg).toEqual([0, 0]);
});

test('the GPS wanders and jumps at a standstill, and may give no speed', () => {
  const northM = options =>
    fixes(new Machine(options).run(900)).map(fix => fix.lat * 111_195);
  const range = values => Math.max(...values) - Math.min(...values);
  expect(range(northM({gpsJumpChance: 0}))).toBeGreaterThan(3);
  expect(range(northM({gpsJumpChance: 0}))).toBeLessThan(15);
  expect(range(northM({gpsJumpChance: 0.02}))).toBeGreaterThan(50);
  const [fix] = fixes(new Machine({gpsGivesSpeed: false}).run(1));
  expect(fix.speedMps).toBeNull();
});
