import type {LinkListener} from '../../core/ports/bluetooth';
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
  private knownId: string | null = null;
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
    private readonly serial: string,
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
    this.step(() =>
      this.scanner.listen({
        onSighting: sighting => {
          if (
            sighting.serial === null
              ? sighting.deviceId === this.knownId
              : sighting.serial === this.serial
          ) {
            this.connect(sighting);
          }
        },
      }),
    );
  }

  private connect(sighting: Sighting): void {
    const connection = new Connection(
      this.radio.manager,
      sighting.deviceId,
      this.serial,
      {
        onConnected: () => {
          this.connectedAs = {...sighting, serial: this.serial};
          this.knownId = sighting.deviceId;
          this.listeners.tell(listener => listener.onConnected());
        },
        onBytes: bytes =>
          this.listeners.tell(listener => listener.onBytes(bytes)),
        // A link that worked is asked for again at once, which needs no scan and no timer.
        onEnded: gaveFrames =>
          gaveFrames
            ? this.connect(sighting)
            : this.step(() => after(RETRY_MS, () => this.search())),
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
