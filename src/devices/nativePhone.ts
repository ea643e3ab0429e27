import {NativeModules} from 'react-native';

/** The app's own native module: PlanterPhoneModule.kt and PlanterPhone.m. */
interface NativePhone {
  /** Keeps the screen on and, on Android, runs the foreground service. */
  setAwake(awake: boolean): void;
  /** Since the phone started, sleep included. `performance.now()` stands still in sleep. */
  elapsedMs(): number;
  /** Runs behind a locked screen, where Android stops JavaScript's timers. */
  delay(ms: number): Promise<void>;
  randomUuid(): string;
}

export const nativePhone: NativePhone = NativeModules.PlanterPhone;
