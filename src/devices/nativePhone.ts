import {NativeModules} from 'react-native';

/** The app's own native module: PlanterPhoneModule.kt and PlanterPhone.m. */
interface NativePhone {
  /** Keeps the screen on and, on Android, runs the foreground service. iOS first asks here for leave to post notices. */
  setAwake(awake: boolean): void;
  /** Heard with the ringer off, and felt with touch feedback off. */
  soundAlarm(): void;
  /** On the lock screen, until the app is next in front. A notice replaces one with the same title. */
  postNotice(title: string, body: string): void;
  /** Since the phone started, sleep included. `performance.now()` stands still in sleep. */
  elapsedMs(): number;
  /** Runs behind a locked screen, where Android stops JavaScript's timers. */
  delay(ms: number): Promise<void>;
  randomUuid(): string;
}

export const nativePhone: NativePhone = NativeModules.PlanterPhone;
