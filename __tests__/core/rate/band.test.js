import {Day, verdictsOf} from './Day';

const SEEDS = [1, 2, 3];
const secondsUntil = (estimates, verdict) =>
  estimates.findIndex(({band}) => band?.verdict === verdict);
const shareOf = (estimates, test) =>
  estimates.filter(test).length / estimates.length;

describe.each(SEEDS)('seed %i', seed => {
  test('a corn planter has a 60 s rate at once, and says Measuring until a longer stretch is certain', () => {
    const day = new Day({preset: 'planter', seed});
    const firstMinute = day.run(60);
    expect(firstMinute.slice(20).every(({minute}) => minute)).toBe(true);
    expect(verdictsOf(firstMinute)).toEqual(['measuring']);
    expect(verdictsOf(day.run(540))).toEqual(['measuring', 'on']);

    const rest = day.run(2400);
    expect(shareOf(rest, ({band}) => band?.verdict === 'on')).toBeGreaterThan(
      0.95,
    );
    const {band, steadyKgPerHa} = rest.pop();
    expect(band.windowS).toBeGreaterThan(120);
    expect(steadyKgPerHa / day.kgPerHa).toBeCloseTo(1, 1);
  });

  test('a spreader on smooth ground is certain enough in 60 s, and the band says so', () => {
    const day = new Day({preset: 'spreader', seed, bouncePerMps: 0.001});
    day.run(600);
    const rest = day.run(900);
    expect(verdictsOf(rest)).toEqual(['on']);
    expect(shareOf(rest, ({band}) => band.windowS === 60)).toBeGreaterThan(0.8);
  });

  test('the truth lies within the plus-or-minus of the 60 s rate', () => {
    const day = new Day({preset: 'drill', seed});
    day.run(300);
    const within = ({minute}) =>
      Math.abs(minute.kgPerHa - day.kgPerHa) <= minute.plusMinusKgPerHa;
    expect(shareOf(day.run(1800), within)).toBeGreaterThan(0.9);
  });

  test('it does so just after a corn planter goes to 130%, and green goes before amber is sure', () => {
    const day = new Day({preset: 'planter', seed, passM: 5000});
    day.run(900);
    day.machine.meter = 1.3;
    const after = day.run(300);
    const within = ({minute}, second) =>
      Math.abs(
        minute.kgPerHa - day.kgPerHa * (1 + 0.3 * Math.min(1, second / 60)),
      ) <= minute.plusMinusKgPerHa;
    expect(shareOf(after, within)).toBeGreaterThan(0.9);
    expect(secondsUntil(after, undefined)).toBeLessThan(
      secondsUntil(after, 'over'),
    );
    expect(verdictsOf(after.slice(240))).toEqual(['over']);
  });
});

test.each([
  ['spreader', 1.2, 'over', 80],
  ['spreader', 0.85, 'under', 120],
  ['spreader', 0, 'under', 40],
  ['drill', 0.75, 'under', 150],
  ['drill', 1.5, 'over', 120],
  ['planter', 0, 'under', 120],
])(
  'a %s at %f of its rate shows %s within %i s, and green again once mended',
  (preset, meter, verdict, withinS) => {
    const day = new Day({preset});
    day.run(900);
    day.machine.meter = meter;
    const faulty = day.run(withinS + 300);
    expect(secondsUntil(faulty, verdict)).toBeGreaterThan(0);
    expect(secondsUntil(faulty, verdict)).toBeLessThan(withinS);
    const {band, minute} = faulty.pop();
    expect(band.verdict).toBe(verdict);
    expect(Math.abs(minute.kgPerHa / day.kgPerHa - meter)).toBeLessThan(0.15);

    day.machine.meter = 1;
    day.run(preset === 'planter' ? 480 : 300);
    expect(verdictsOf(day.run(200))).toEqual(['on']);
  },
);

test.each([
  ['one frame a second', {frameHz: 1}],
  ['ten frames a second', {frameHz: 10}],
  ['steep ground', {slopeDeg: 7}],
  ['rough ground', {bouncePerMps: 0.012}],
  ['no speed from the receiver', {gpsGivesSpeed: false}],
  ['short, curved passes', {passM: 150, curveDeg: 20}],
])(
  'with %s, an accurate drill is seldom amber and ends green',
  (_, options) => {
    const estimates = new Day({preset: 'drill', ...options}).run(3000);
    expect(
      shareOf(estimates, ({band}) => band && band.verdict !== 'on'),
    ).toBeLessThan(0.03);
    expect(estimates.pop().band.verdict).toBe('on');
  },
);

test('noisier readings make the window longer', () => {
  const windowS = options =>
    new Day({preset: 'drill', ...options}).after(1800).band.windowS;
  expect(windowS({calm: true})).toBe(60);
  expect(windowS({bouncePerMps: 0.012})).toBeGreaterThan(windowS({}));
});

test('with no target there are rates and no band', () => {
  const day = new Day({preset: 'spreader', targetKgPerHa: null});
  const {band, minute, steadyKgPerHa} = day.after(600);
  expect(band).toBeNull();
  expect(day.worstMinute([{minute}])).toBeLessThan(0.08);
  expect(steadyKgPerHa / day.kgPerHa).toBeCloseTo(1, 1);
});

test('with no target, a meter that is engaged late still gets its rate', () => {
  const day = new Day({preset: 'spreader', targetKgPerHa: null, calm: true});
  day.machine.meter = 0;
  day.run(200);
  day.machine.meter = 1;
  expect(day.worstMinute([day.after(600)])).toBeLessThan(0.05);
});

test('with no width there is no rate', () => {
  expect(
    new Day({preset: 'spreader', hasWidth: false}).after(300),
  ).toMatchObject({
    minute: null,
    band: null,
    steadyKgPerHa: null,
    uneven: null,
  });
});

describe('two tanks of one product', () => {
  test.each(SEEDS)('draining alike raise no warning (seed %i)', seed => {
    const estimates = new Day({preset: 'planter', seed, slopeDeg: 5}).run(3000);
    expect(estimates.filter(({uneven}) => uneven)).toEqual([]);
  });

  test.each([0, 1])(
    'name the other when tank %i blocks, until it is cleared',
    blocked => {
      const day = new Day({preset: 'planter'});
      const tank = day.machine.spec.tanks[blocked];
      const {rateKgPerHa} = tank;
      day.run(900);
      tank.rateKgPerHa = 0;
      const {uneven} = day.after(420);
      expect(uneven.fasterTank).toBe(1 - blocked);
      expect(uneven.share).toBeGreaterThan(0.8);

      tank.rateKgPerHa = rateKgPerHa;
      expect(day.after(420).uneven).toBeNull();
    },
  );
});

test('a scale in 10 lb steps that is often unheard for a few seconds stays green', () => {
  const day = new Day({preset: 'planter', frameHz: 1, bouncePerMps: 0.0005});
  const addFrame = day.addFrame.bind(day);
  day.addFrame = (atMs, {raw}) =>
    atMs % 40_000 >= 4000 &&
    addFrame(atMs, {raw: raw.map(kg => 4.536 * Math.round(kg / 4.536))});
  day.run(900);
  expect(
    shareOf(day.run(1800), ({band}) => band?.verdict === 'on'),
  ).toBeGreaterThan(0.97);
});
