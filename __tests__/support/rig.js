import {setImmediate as nextTurn} from 'timers/promises';
import {Machine} from '../../demo/rig/Machine';
import {STEP_S} from '../../demo/rig/presets';
import {Rig} from '../../demo/rig/Rig';
import {openStandIn} from '../../server/standIn';
import {afterThisTest} from './cleanups';
import {memoryParts} from './memoryParts';

export const START_MS = Date.parse('2026-04-20T12:00:00Z');

/** Unlike a turn of the event loop, this gives React no chance to draw. */
const promisesSettled = () => new Promise(resolve => process.nextTick(resolve));

class TestRig extends Rig {
  server = null;
  /** What takes real time: the server's work, and the opening of a database. */
  pending = new Set();

  get phone() {
    return this.phones[0];
  }

  /** Another phone beside the same machine, on the same server. */
  addPhone() {
    const parts = memoryParts();
    return super.addPhone(
      Object.assign(parts, {
        seed: this.phones.length,
        openSql: this.tracked(parts.openSql),
        fetch: (...request) => this.server.fetch(...request),
      }),
    );
  }

  /** Lets rig time pass. What each step sets off, a server call included, ends before the next step. */
  async advance(seconds) {
    await this.settle();
    for (let step = Math.round(seconds / STEP_S); step > 0; step--) {
      this.step();
      await promisesSettled();
      if (this.pending.size) {
        await this.settle();
      }
    }
    await this.settle();
  }

  /** Waits for saves and server calls, however long they take, while rig time stands still. */
  async settle() {
    await nextTurn();
    while (this.pending.size) {
      await Promise.all(this.pending);
      await nextTurn();
    }
  }

  tracked(work) {
    return (...args) => {
      const result = work(...args);
      const forget = () => this.pending.delete(ended);
      const ended = result.then(forget, forget);
      this.pending.add(ended);
      return result;
    };
  }
}

/** One machine (calm unless told otherwise; see MachineOptions), one phone and the stand-in server. */
export async function openRig(machineOptions = {}) {
  const machine = new Machine({calm: true, ...machineOptions});
  const rig = new TestRig([machine], START_MS);
  rig.server = await openStandIn(() => rig.wallMs);
  // A test that wraps this to hold a call back is outside it, so rig time goes on meanwhile.
  rig.server.fetch = rig.tracked(rig.server.fetch);
  afterThisTest(async () => {
    rig.phones.forEach(phone => phone.kill());
    await rig.settle();
    await rig.server.close();
  });
  rig.addPhone();
  return rig;
}
