import type {BleManager, Subscription} from 'react-native-ble-plx';
import type {Address} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {after} from '../clock';
import {fromBase64} from './base64';
import {findChannel, type Channel} from './findChannel';

/** Only a link that has 'dropped' gave any bytes. */
type Ending = 'failed' | 'refused' | 'dropped';

interface ConnectionEvents {
  onConnected(): void;
  onBytes(bytes: Uint8Array): void;
  /** It failed, dropped or fell silent. Not called after `close`. */
  onEnded(ending: Ending): void;
}

/**
 * Silence is counted in checks and not by the clock: when a suspended app wakes,
 * one check may run before the frames that queued meanwhile.
 */
const CHECK_MS = 5000;
const MAX_SILENT_CHECKS = 3;

/** One try at connecting to one device, and the link that comes of it. */
export class Connection {
  private closing: Promise<void> | null = null;
  private subscriptions: Subscription[] = [];
  private ending: Ending = 'failed';
  private silentChecks = 0;
  private stopChecking: Stop | undefined;

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    private readonly address: Address,
    private readonly events: ConnectionEvents,
  ) {}

  /** Waits for the connection before it to be gone, since a second connect drops the first. */
  open(formerClosed: Promise<void> | undefined): void {
    this.connect(formerClosed).catch(() => this.end());
  }

  close(): Promise<void> {
    if (!this.closing) {
      this.stopChecking?.();
      this.closing = this.disconnect();
      this.subscriptions.forEach(subscription => subscription.remove());
    }
    return this.closing;
  }

  private async connect(
    formerClosed: Promise<void> | undefined,
  ): Promise<void> {
    const {manager, deviceId} = this;
    await formerClosed;
    if (this.closing) {
      return;
    }
    // No time-out of ours: iOS waits for the scale even while the app is suspended, and Android gives up after 30 s.
    await manager.connectToDevice(deviceId);
    if (this.closing) {
      return this.disconnect();
    }
    this.subscriptions.push(
      manager.onDeviceDisconnected(deviceId, () => this.end()),
    );
    this.checkForSilence();
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const channel = await findChannel(manager, deviceId, this.address);
    if (this.closing || !channel) {
      return this.end('refused');
    }
    this.monitor(channel);
    this.events.onConnected();
  }

  private monitor({service, characteristic}: Channel): void {
    this.subscriptions.push(
      this.manager.monitorCharacteristicForDevice(
        this.deviceId,
        service,
        characteristic,
        (error, notified) => {
          if (error) {
            this.end();
          } else if (!this.closing) {
            this.ending = 'dropped';
            this.silentChecks = 0;
            this.events.onBytes(fromBase64(notified?.value));
          }
        },
      ),
    );
  }

  private checkForSilence(): void {
    this.stopChecking = after(CHECK_MS, () =>
      ++this.silentChecks > MAX_SILENT_CHECKS
        ? this.end()
        : this.checkForSilence(),
    );
  }

  private end(ending = this.ending): void {
    if (!this.closing) {
      void this.close();
      this.events.onEnded(ending);
    }
  }

  private async disconnect(): Promise<void> {
    // It fails when the device has gone already.
    await this.manager.cancelDeviceConnection(this.deviceId).catch(() => {});
  }
}
