import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {Timeline} from '../core/frames/Timeline';
import type {Stop} from '../core/ports/common';
import type {
  Fix,
  LocationProblem,
  LocationSource,
} from '../core/ports/location';
import {clock, repeat} from './clock';
import {watchPermission} from './permissions';
import {allOf, replacing, Shared} from './running';

const EVERY_FIX = {enableHighAccuracy: true, distanceFilter: 0};
const CACHED_AFTER_MS = 5000;
const CHECK_MS = 5000;
/** Long enough for a receiver's cold start. */
const SILENT_MS = 45_000;
const android = Platform.OS === 'android';

/** Undefined until the receiver has been started. */
let problem: LocationProblem | null | undefined;
const run = replacing();

/** The library heeds only the first watch's options, so the app has one watch. */
const listeners = new Shared<Parameters<LocationSource['watch']>>(
  () => {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: android,
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
    });
    const stopLooking = watchPermission('location', granted => {
      if (!granted) {
        run();
        report('denied');
      } else if (problem !== null) {
        problem ??= null;
        run(watchPositions);
      }
    });
    return allOf(stopLooking, run, () => (problem = undefined));
  },
  ([, onProblem]) => problem && onProblem(problem),
);

function report(next: LocationProblem): void {
  if (next !== problem) {
    problem = next;
    listeners.tell(([, onProblem]) => onProblem(next));
  }
}

function watchPositions(): Stop {
  // A position's own time is the phone's wall clock on iOS and GPS time on Android; only its spacing is used.
  const timeline = new Timeline();
  let lastTimestamp: number | null = null;
  let heardAtMs = clock.monotonicMs();
  // Android does not start a watch while Location is switched off, nor when it comes back on.
  let failedToStart = false;

  const receive = ({coords, timestamp}: GeolocationResponse): void => {
    const {latitude: lat, longitude: lon, accuracy: accuracyM, speed} = coords;
    const old = clock.wallMs() - timestamp > CACHED_AFTER_MS;
    const cached = !android && lastTimestamp === null && old;
    if (cached || timestamp === lastTimestamp || accuracyM < 0) {
      return;
    }
    [problem, lastTimestamp, heardAtMs] = [
      null,
      timestamp,
      clock.monotonicMs(),
    ];
    const atMs = timeline.place(timestamp, heardAtMs);
    // An unknown speed is -1 on iOS. On Android it is 0, which the odometer holds against the positions.
    const speedMps = speed !== null && speed >= 0 ? speed : null;
    const fix: Fix = {atMs, lat, lon, accuracyM, speedMps};
    listeners.tell(([onFix]) => onFix(fix));
  };
  // Other errors mean "no position just now", and silence is judged by the clock.
  const fail = (error: GeolocationError): void => {
    if (error.code === error.PERMISSION_DENIED) {
      report('denied');
    } else if (android && error.code === error.POSITION_UNAVAILABLE) {
      failedToStart = true;
      report('unavailable');
    }
  };
  const check = (): void => {
    if (failedToStart) {
      run(watchPositions);
    } else if (!problem && clock.monotonicMs() - heardAtMs >= SILENT_MS) {
      report('unavailable');
    }
  };
  const watchId = Geolocation.watchPosition(receive, fail, EVERY_FIX);
  return allOf(repeat(CHECK_MS, check), () => Geolocation.clearWatch(watchId));
}

export const location: LocationSource = {
  watch: (...listener) => listeners.join(listener),
};
