import type {Devices} from '../../core/ports/devices';
import {oneAtATime} from '../oneAtATime';
import {hasStatus} from '../ServerClient';
import {clientOf, revoke} from './auth';
import {recall, remember, type Farewell} from './remembered';

const RETRY_MS = 20_000;

/** Cancels share codes that were turned off out of range by someone who has since signed out. */
export class Farewells {
  readonly send = oneAtATime(() => this.sendAll().catch(() => {})).request;

  constructor(private readonly devices: Devices) {
    devices.clock.every(RETRY_MS, this.send);
  }

  async add(farewell: Farewell): Promise<void> {
    await this.change(all => [...all, farewell]);
    void this.send();
  }

  private async sendAll(): Promise<void> {
    const {keyValue, network} = this.devices;
    for (const farewell of (await recall(keyValue, 'farewells')) ?? []) {
      const {token, shareCode} = farewell;
      const done = await clientOf(network, farewell)
        .call('PUT', '/sharing', {enabled: false, shareCode})
        .then(() => true)
        .catch(error => hasStatus(error, 401));
      if (done) {
        await this.change(all => all.filter(each => each.token !== token));
        revoke(network, farewell);
      }
    }
  }

  private async change(edit: (all: Farewell[]) => Farewell[]): Promise<void> {
    const {keyValue} = this.devices;
    const left = edit((await recall(keyValue, 'farewells')) ?? []);
    await remember(keyValue, 'farewells', left.length ? left : null);
  }
}
