import type {Address, LinkListener} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {after} from '../clock';
import {Shared} from '../Shared';
import {Connection} from './Connection';
import type {Radio} from './Radio';
import type {Scanner, Sighting} from './Scanner';

const RETRY_MS = 1000;

/** Keeps one scale connected for all who listen to it: search, connect, and again for as long as it takes. */
export class Link {
  /** How the scale was found, for as long as it is connected. */
  connectedAs: Sighting | null = null;
  private known: Sighting | null = null;
  private stopStep: Stop | undefined;
  private formerClosed: Promise<void> | undefined;
  private readonly listeners = new Shared<LinkListener>(() => {
    const stopWatching = this.radio.watch(status =>
      status === 'ready' ? this.search() : this.step(),
    );
    return () => {
      stopWatching();
      this.step();
    };
  });

  constructor(
    private readonly address: Address,
    private readonly radio: Radio,
    private readonly scanner: Scanner,
  ) {}

  join(listener: LinkListener): Stop {
    const stop = this.listeners.join(listener);
    if (this.connectedAs) {
      listener.onConnected();
    }
    return stop;
  }

  /** Ends the present step and begins the next. Listeners hear last, as one may leave on hearing. */
  private step(begin?: () => Stop): void {
    const wasConnected = this.connectedAs !== null;
    this.connectedAs = null;
    this.stopStep?.();
    this.stopStep = begin?.();
    if (wasConnected) {
      this.listeners.tell(listener => listener.onDisconnected());
    }
  }

  private search(): void {
    const {kind, id} = this.address;
    // No search finds an adapter behind a locked screen, but a connect does.
    if (kind !== 'scale' && this.known) {
      return this.connect(this.known);
    }
    this.step(() =>
      this.scanner.listen({
        unfiltered: kind !== 'scale',
        onSighting: sighting => {
          if (
            sighting.id === id ||
            (sighting.kind !== 'scale' &&
              sighting.deviceId === this.known?.deviceId)
          ) {
            this.connect(sighting);
          }
        },
      }),
    );
  }

  private connect(sighting: Sighting): void {
    const {address, listeners} = this;
    const connection = new Connection(
      this.radio.manager,
      sighting.deviceId,
      address,
      {
        onConnected: () => {
          this.connectedAs = this.known = {...sighting, ...address};
          listeners.tell(listener => listener.onConnected());
        },
        onBytes: bytes => listeners.tell(listener => listener.onBytes(bytes)),
        onEnded: ending => {
          // A link that worked is asked for again at once, which needs no scan and no timer.
          if (ending === 'dropped') {
            return this.connect(sighting);
          }
          this.step(() => after(RETRY_MS, () => this.search()));
          if (ending === 'refused') {
            listeners.tell(listener => listener.onRefused?.());
          }
        },
      },
    );
    this.step(() => {
      connection.open(this.formerClosed);
      return () => {
        this.formerClosed = connection.close();
      };
    });
  }
}
