import type {Address, LinkListener} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {repeat} from '../clock';
import {replacing, Shared} from '../running';
import {connect, type Ending} from './connect';
import {whileReady} from './radio';
import {searchers, type Sighting} from './scanner';

const RETRY_MS = 1000;

/** Keeps one scale connected for all who listen to it: search, connect, and again for as long as it takes. */
export class Link {
  /** How the scale was found when it last answered. */
  known: Sighting | null = null;
  connected = false;
  readonly listeners: Shared<LinkListener> = new Shared(
    () =>
      whileReady(() => {
        this.search();
        return () => this.step();
      }),
    listener => this.connected && listener.onConnected(),
  );
  private readonly run = replacing();

  constructor(private readonly address: Address) {}

  /** Ends the present step and begins the next. Listeners hear last, as one may leave on hearing. */
  private step(begin?: () => Stop): void {
    this.run(begin);
    if (this.connected) {
      this.connected = false;
      this.listeners.tell(listener => listener.onDisconnected());
    }
  }

  private search(): void {
    const {address, known} = this;
    // A search may not find an adapter behind a locked screen, but a connect does.
    if (address.kind !== 'scale' && known) {
      return this.connect(known);
    }
    const onSighting = (seen: Sighting): void => {
      const again = seen.kind !== 'scale' && seen.deviceId === known?.deviceId;
      if (seen.id === address.id || again) {
        this.connect(seen);
      }
    };
    this.step(() => searchers.join({onSighting}));
  }

  private connect(sighting: Sighting): void {
    const {address, listeners} = this;
    const onConnected = (): void => {
      [this.connected, this.known] = [true, {...sighting, ...address}];
      listeners.tell(listener => listener.onConnected());
    };
    const onBytes = (bytes: Uint8Array): void =>
      listeners.tell(listener => listener.onBytes(bytes));
    const onEnded = (ending: Ending): void => {
      // A link that worked is asked for again at once, which needs no scan and no timer.
      if (ending === 'dropped') {
        return this.connect(sighting);
      }
      this.step(() => repeat(RETRY_MS, () => this.search()));
      listeners.tell(
        listener => ending === 'refused' && listener.onRefused?.(),
      );
    };
    const events = {onConnected, onBytes};
    this.step(() => connect(sighting.deviceId, address, events, onEnded));
  }
}
