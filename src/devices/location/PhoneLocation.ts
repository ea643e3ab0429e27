import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Stop} from '../../core/ports/common';
import type {
  Fix,
  LocationProblem,
  LocationSource,
} from '../../core/ports/location';
import {after, clock} from '../clock';
import {watchPermission} from '../permissions';
import {Shared} from '../Shared';
import {FixReader} from './FixReader';

interface Listener {
  onFix(fix: Fix): void;
  onProblem(problem: LocationProblem): void;
}

const EVERY_FIX = {enableHighAccuracy: true, distanceFilter: 0};
const CHECK_MS = 5000;
/** Long enough for a receiver's cold start. */
const SILENT_MS = 45_000;

/** The library heeds only the first watch's options, so the app has one watch. */
export class PhoneLocation implements LocationSource {
  private problem: LocationProblem | null = null;
  private watchId: number | null = null;
  private stopChecking: Stop | undefined;
  private heardAtMs = 0;
  /** Android does not start a watch while Location is switched off, nor when it comes back on. */
  private failedToStart = false;
  private reader = new FixReader();

  private readonly listeners = new Shared<Listener>(() => {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: Platform.OS === 'android',
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
    });
    const stopPermission = watchPermission('location', granted => {
      if (!granted) {
        this.halt();
        this.report('denied');
      } else if (this.watchId === null || this.problem) {
        this.restart();
      }
    });
    return () => {
      stopPermission();
      this.halt();
      this.problem = null;
      this.reader = new FixReader();
    };
  });

  watch(onFix: Listener['onFix'], onProblem: Listener['onProblem']): Stop {
    const stop = this.listeners.join({onFix, onProblem});
    if (this.problem) {
      onProblem(this.problem);
    }
    return stop;
  }

  private restart(): void {
    this.halt();
    this.failedToStart = false;
    this.heardAtMs = clock.monotonicMs();
    this.watchId = Geolocation.watchPosition(
      position => this.receive(position),
      error => this.fail(error),
      EVERY_FIX,
    );
    this.checkSoon();
  }

  private receive(position: GeolocationResponse): void {
    const fix = this.reader.read(position);
    if (fix) {
      this.problem = null;
      this.heardAtMs = clock.monotonicMs();
      this.listeners.tell(listener => listener.onFix(fix));
    }
  }

  /** Other errors mean "no position just now", and silence is judged by `checkSoon`. */
  private fail(error: GeolocationError): void {
    if (error.code === error.PERMISSION_DENIED) {
      this.report('denied');
    } else if (
      Platform.OS === 'android' &&
      error.code === error.POSITION_UNAVAILABLE
    ) {
      this.failedToStart = true;
      this.report('unavailable');
    }
  }

  private checkSoon(): void {
    this.stopChecking = after(CHECK_MS, () => {
      if (this.failedToStart) {
        this.restart();
        return;
      }
      this.checkSoon();
      if (!this.problem && clock.monotonicMs() - this.heardAtMs >= SILENT_MS) {
        this.report('unavailable');
      }
    });
  }

  private report(problem: LocationProblem): void {
    if (problem !== this.problem) {
      this.problem = problem;
      this.listeners.tell(listener => listener.onProblem(problem));
    }
  }

  private halt(): void {
    this.stopChecking?.();
    if (this.watchId !== null) {
      Geolocation.clearWatch(this.watchId);
      this.watchId = null;
    }
  }
}
