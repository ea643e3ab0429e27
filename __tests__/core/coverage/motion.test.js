import {Odometer} from '../../../src/core/coverage/Odometer';
import {Drive, RECEIVERS} from './Drive';

const shareOf = (motions, motion) =>
  motions.filter(each => each === motion).length / motions.length;

const metresSince = ({legs}, fromMs) =>
  legs.reduce((sum, leg) => sum + (leg.at >= fromMs ? leg.metres : 0), 0);

describe.each(RECEIVERS)('on a receiver %s', (_, receiver) => {
  const start = options => new Drive({...receiver, ...options});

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
    expect(metresSince(drive, fromMs + 5000)).toBe(0);
  });

  test('creeping shows as moving now and then, and not as standing', () => {
    const motions = start({speedMps: 0.3}).work(150).motionsSince(90_000);
    expect(motions).toContain('moving');
    expect(motions).not.toContain('standing');
  });

  test('the distance travelled includes turns', () => {
    const drive = start().passes(11, 100).work(50);
    expect(metresSince(drive, 0) / drive.drivenM).toBeCloseTo(1, 1);
  });
});

test('nothing is known before the first fix', () => {
  const odometer = new Odometer();
  expect(odometer.motionAt(1000)).toBe('unknown');
  expect(odometer.take(1000)).toBeNull();
});

test('nothing is known of a gap, during it or afterwards', () => {
  const drive = new Drive().work(100);
  const {odometer, nowMs: lostMs} = drive;
  const known = () => odometer.motionAt(lostMs + 10_000);
  drive.located = false;
  drive.work(300);
  expect(known()).toBe('unknown');
  expect(odometer.take(drive.nowMs)).toBeNull();
  drive.located = true;
  drive.work(100);
  expect(known()).toBe('unknown');
  expect(odometer.take(lostMs + 60_000)).toBeNull();
});
