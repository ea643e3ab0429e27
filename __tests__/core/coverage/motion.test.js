import {Coverage} from '../../../src/core/coverage/Coverage';
import {Drive, RECEIVERS} from './Drive';

const shareOf = (motions, motion) =>
  motions.filter(each => each === motion).length / motions.length;

describe.each(RECEIVERS)('on a receiver %s', (_, receiver) => {
  const start = options => new Drive({...receiver, widthM: null, ...options});

  test('driving reads as moving', () => {
    expect(
      shareOf(start().work(800).motionsSince(10_000), 'moving'),
    ).toBeGreaterThan(0.98);
  });

  test.each([1, 2, 3])('wander never reads as moving (seed %i)', seed => {
    const drive = start({seed}).work(100).stand(6);
    const fromMs = drive.nowMs;
    const motions = drive.stand(1200).motionsSince(fromMs);
    expect(motions).not.toContain('moving');
    expect(shareOf(motions, 'standing')).toBeGreaterThan(0.85);
    expect(drive.coverage.travelledM(fromMs, drive.nowMs)).toBe(0);
  });

  test('creeping shows as moving now and then, and not as standing', () => {
    const motions = start({speedMps: 0.3}).work(150).motionsSince(90_000);
    expect(motions).toContain('moving');
    expect(motions).not.toContain('standing');
  });

  test('the distance travelled includes turns and pauses, half an hour back', () => {
    const drive = start().passes(30, 400).work(50);
    const [fromMs, fromM] = [drive.nowMs, drive.drivenM];
    drive.coverage.setApplying(fromMs, false);
    drive.passes(11, 400).work(50);
    const travelledM = drive.coverage.travelledM(fromMs, drive.nowMs);
    expect(travelledM / (drive.drivenM - fromM)).toBeCloseTo(1, 1);
  });
});

test('nothing is known before the first fix', () => {
  const coverage = new Coverage(12);
  expect(coverage.motionAt(1000)).toBe('unknown');
  expect(coverage.travelledM(0, 1000)).toBeNull();
});

test('nothing is known of a gap, during it or afterwards', () => {
  const drive = new Drive().work(100);
  const {coverage, nowMs: lostMs} = drive;
  const known = () => [
    coverage.motionAt(lostMs + 10_000),
    coverage.travelledM(lostMs, lostMs + 15_000),
  ];
  drive.located = false;
  drive.work(300);
  expect(known()).toEqual(['unknown', null]);
  drive.located = true;
  drive.work(100);
  expect(known()).toEqual(['unknown', null]);
});
