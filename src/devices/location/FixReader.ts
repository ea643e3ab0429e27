import type {GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {Timeline} from '../../core/frames/Timeline';
import type {Fix} from '../../core/ports/location';
import {clock} from '../clock';

type Coordinates = GeolocationResponse['coords'];

const CACHED_AFTER_MS = 5000;
const METRES_PER_DEGREE = 111_320;
/** Further than a standing receiver wanders, unless it says itself that it is less accurate. */
const WANDER_M = 15;

function metresBetween(a: Coordinates, b: Coordinates): number {
  const shrink = Math.cos((a.latitude * Math.PI) / 180);
  return (
    METRES_PER_DEGREE *
    Math.hypot(a.latitude - b.latitude, (a.longitude - b.longitude) * shrink)
  );
}

/** Turns the positions of one watch into fixes. */
export class FixReader {
  /** A position's own time is the phone's wall clock on iOS and GPS time on Android; only its spacing is used. */
  private readonly timeline = new Timeline();
  private lastTimestamp: number | null = null;
  private givesSpeed = false;
  private stoppedAt: Coordinates | null = null;

  /** Null for a position that is cached, repeated or invalid. */
  read({coords, timestamp}: GeolocationResponse): Fix | null {
    const last = this.lastTimestamp;
    const cached =
      Platform.OS === 'ios' &&
      last === null &&
      clock.wallMs() - timestamp > CACHED_AFTER_MS;
    if (cached || timestamp === last || coords.accuracy < 0) {
      return null;
    }
    this.lastTimestamp = timestamp;
    return {
      atMs: this.timeline.place(timestamp, clock.monotonicMs()),
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      speedMps: this.speed(coords),
    };
  }

  /** An unknown speed is -1 on iOS and 0 on Android, so there a 0 has to earn belief. */
  private speed(coords: Coordinates): number | null {
    const {speed} = coords;
    if (speed === null || speed < 0) {
      return null;
    }
    if (speed > 0 || Platform.OS === 'ios') {
      this.givesSpeed = true;
      this.stoppedAt = null;
      return speed;
    }
    this.stoppedAt ??= coords;
    if (
      metresBetween(this.stoppedAt, coords) >
      Math.max(WANDER_M, 2 * coords.accuracy)
    ) {
      this.givesSpeed = false;
    }
    return this.givesSpeed ? 0 : null;
  }
}
