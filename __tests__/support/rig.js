import {setImmediate as nextTurn, setTimeout as sleep} from 'timers/promises';
import {Machine} from '../../demo/rig/Machine';
import {STEP_S} from '../../demo/rig/presets';
import {Rig} from '../../demo/rig/Rig';
import {openStandIn} from '../../server/standIn';
import {afterThisTest} from './cleanups';
import {memoryParts} from './memoryParts';

export const START_MS = Date.parse('2026-04-20T12:00:00Z');

/** A call that a test holds back on purpose stops rig time for no longer than this. */
const PATIENCE_MS = 3000;

class TestRig extends Rig {
  server = null;
  calls = new Set();

  get phone() {
    return this.phones[0];
  }

  /** Another phone beside the same machine, on the same server. */
  addPhone() {
    return super.addPhone(
      Object.assign(memoryParts(), {
        seed: this.phones.length,
        fetch: (...request) => this.track(this.server.fetch(...request)),
      }),
    );
  }

  /** Lets rig time pass. What each step sets off, a server call included, ends before the next step. */
  async advance(seconds) {
    await this.settle();
    for (let step = Math.round(seconds / STEP_S); step > 0; step--) {
      this.step();
      await this.settle();
    }
  }

  /** Waits for saves and server calls, while rig time stands still. */
  async settle() {
    await nextTurn();
    while (this.calls.size) {
      await Promise.all(this.calls);
      await nextTurn();
    }
  }

  track(call) {
    const patience = new AbortController();
    const ended = Promise.race([
      call,
      sleep(PATIENCE_MS, null, {signal: patience.signal}),
    ])
      .catch(() => {})
      .then(() => {
        patience.abort();
        this.calls.delete(ended);
      });
    this.calls.add(ended);
    return call;
  }
}

/** One machine (calm unless told otherwise; see MachineOptions), one phone and the stand-in server. */
export async function openRig(machineOptions = {}) {
  const machine = new Machine({calm: true, ...machineOptions});
  const rig = new TestRig([machine], START_MS);
  rig.server = await openStandIn(() => rig.wallMs);
  afterThisTest(async () => {
    rig.phones.forEach(phone => phone.kill());
    await rig.settle();
    await rig.server.close();
  });
  rig.addPhone();
  return rig;
}
