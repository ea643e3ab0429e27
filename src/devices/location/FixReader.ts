import type {GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {Timeline} from '../../core/frames/Timeline';
import type {Fix} from '../../core/ports/location';
import {clock} from '../clock';

const CACHED_AFTER_MS = 5000;

/** Turns the positions of one watch into fixes. */
export class FixReader {
  /** A position's own time is the phone's wall clock on iOS and GPS time on Android; only its spacing is used. */
  private readonly timeline = new Timeline();
  private lastTimestamp: number | null = null;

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
    const {latitude, longitude, accuracy, speed} = coords;
    return {
      atMs: this.timeline.place(timestamp, clock.monotonicMs()),
      lat: latitude,
      lon: longitude,
      accuracyM: accuracy,
      // An unknown speed is -1 on iOS. On Android it is 0, which the odometer holds against the positions.
      speedMps: speed !== null && speed >= 0 ? speed : null,
    };
  }
}
