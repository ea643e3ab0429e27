import type {Stop} from '../../core/ports/common';
import type {Devices} from '../../core/ports/devices';
import {oneAtATime} from '../oneAtATime';
import {hasStatus, ServerClient} from '../ServerClient';
import {revoke} from './auth';
import {recall, remember, type Farewell} from './remembered';

const RETRY_MS = 20_000;

/** Cancels share codes that were turned off out of range by someone who has since signed out. */
export class Farewells {
  private stopRetrying: Stop | null = null;
  private readonly sends = oneAtATime(() => this.sendAll());

  constructor(private readonly devices: Devices) {}

  /** Sends what an earlier launch left. */
  resume(): void {
    this.stopRetrying ??= this.devices.clock.every(RETRY_MS, () =>
      this.resume(),
    );
    this.sends.request().catch(() => {});
  }

  async add(farewell: Farewell): Promise<void> {
    await this.change(all => [...all, farewell]);
    this.resume();
  }

  private async sendAll(): Promise<void> {
    const {keyValue, network} = this.devices;
    for (const farewell of (await recall(keyValue, 'farewells')) ?? []) {
      const {serverUrl: url, token, shareCode} = farewell;
      try {
        await new ServerClient(network, () => ({url, token})).call(
          'PUT',
          '/sharing',
          {enabled: false, shareCode},
        );
      } catch (error) {
        if (!hasStatus(error, 401)) {
          continue;
        }
      }
      await this.change(all => all.filter(each => each.token !== token));
      revoke(network, farewell);
    }
    if (!(await recall(keyValue, 'farewells'))) {
      this.stopRetrying?.();
      this.stopRetrying = null;
    }
  }

  private async change(edit: (all: Farewell[]) => Farewell[]): Promise<void> {
    const {keyValue} = this.devices;
    const left = edit((await recall(keyValue, 'farewells')) ?? []);
    await remember(keyValue, 'farewells', left.length ? left : null);
  }
}
