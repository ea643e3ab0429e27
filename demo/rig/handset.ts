import type {Devices} from '../../src/core/ports/devices';
import type {EpochMs} from '../../src/core/records/types';
import type {SwitchStore} from './switches';

/** What is not simulated: tests keep these in memory, and the demo uses the browser's. */
export type PhoneParts = Pick<Devices, 'keyValue' | 'openSql' | 'files'> & {
  fetch: typeof fetch;
  /** Seeds the phone's ids, so each phone needs its own. */
  seed: number;
};

/** Something that the app asked the phone to do. */
export type PhoneRequest = 'buzz' | 'bluetoothSettings' | 'appSettings';

/** The parts of a phone that outlive a launch of the app. */
export interface Handset {
  readonly parts: PhoneParts;
  readonly switches: SwitchStore;
  trueWallMs(): EpochMs;
  note(request: PhoneRequest): void;
  newId(): string;
}
