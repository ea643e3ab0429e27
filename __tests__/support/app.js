import {act, fireEvent, render} from '@testing-library/react-native';
import App, {accountOn} from '../../src/App';
import {Database} from '../../src/database/Database';
import {databaseFileName} from '../../src/tasks/account/farmFiles';
import {remember} from '../../src/tasks/account/remembered';
import {afterThisTest} from './cleanups';
import {openRig} from './rig';
import {seedRecords} from './seed';

/** A save refreshes a query, which draws a screen that has queries of its own, and so on. */
const SETTLE_ROUNDS = 5;
/** While time passes, the screen is drawn this often, as in the demo, and at each server call. */
const STRETCH_S = 5;

const nextTimer = () => new Promise(resolve => setTimeout(resolve, 0));

/** The whole app on one phone. Each method resolves once the screen has caught up. */
class TestApp {
  constructor(rig, phone) {
    Object.assign(this, {rig, phone, machine: rig.machine, server: rig.server});
    this.files = phone.parts.files;
  }

  get farm() {
    return this.account.store.getState().farm;
  }

  get database() {
    return this.farm.database;
  }

  /** Runs anything that changes what the app shows, and returns its result. */
  async act(work) {
    let result;
    await act(async () => {
      result = await work();
    });
    for (let round = 0; round < SETTLE_ROUNDS; round++) {
      await act(() => this.rig.settle().then(nextTimer));
    }
    return result;
  }

  async advance(seconds) {
    for (let leftS = seconds; leftS > 0; leftS -= STRETCH_S) {
      await act(() => this.rig.advance(Math.min(leftS, STRETCH_S)));
    }
    await this.act(() => {});
  }

  /** Puts exact contents in the tanks, and waits for the scale to settle on them. */
  async weigh(...contentsKg) {
    this.machine.setWeights(contentsKg);
    await this.advance(10);
  }

  /** Flips the phone's switches: `{online: false}`, `{bluetooth: 'off'}`, `{location: 'denied'}`. */
  set(switches) {
    return this.act(() => this.phone.set(switches));
  }

  /** Takes an element, or the name of a control. Of several with that name, a button goes before a tab. */
  press(target) {
    const element = target.props ? target : this.control(target);
    return this.act(() => {
      // Not returned: an action may wait on rig time, which passes only when the test says.
      fireEvent.press(element);
    });
  }

  openTab(name) {
    return this.press(this.screen.getByRole('tab', {name}));
  }

  type(label, text) {
    const input = this.screen.getByLabelText(label);
    return this.act(() => fireEvent.changeText(input, text));
  }

  /** Fails unless each text is on the screen, once. */
  see(...texts) {
    for (const text of texts) {
      expect(this.screen.getByText(text)).toBeOnTheScreen();
    }
  }

  /** Kills the app without warning, and launches it again after `closedS` of rig time. */
  async relaunch(closedS = 0) {
    await this.kill();
    await this.advance(closedS);
    await this.launch();
  }

  async launch() {
    const props = {
      devices: this.phone.devices,
      defaultServerUrl: this.server.url,
    };
    this.account = accountOn(props);
    // A notice leaves after a real 12 s, which a slow machine would reach before the test looks.
    this.account.notices.dismissOnceSeen = () => () => {};
    this.screen = render(<App {...props} />);
    do {
      await this.act(() => {});
    } while (this.account.store.getState().phase === 'starting');
  }

  kill() {
    return act(async () => {
      this.phone.kill();
      this.screen.unmount();
    });
  }

  control(name) {
    const {screen} = this;
    // The last is the topmost. With none, the final query fails and prints the screen.
    return (
      screen.queryAllByRole('button', {name}).at(-1) ??
      screen.queryAllByLabelText(name).at(-1) ??
      screen.getAllByText(name).at(-1)
    );
  }
}

/**
 * Launches the app, signed in as the stand-in's user unless `signedIn` is false.
 * - `seed`: true, or changes for `seedRecords`. The app starts linked to the scale, with settled weights.
 * - `weights`: what the tanks hold. `switches`: the phone's state. `machine`: MachineOptions.
 * - `prepare(database)`: saves more records before the launch.
 * - `rig`: another app's, for a second phone on the same machine and server.
 */
export async function openApp(options = {}) {
  const {signedIn = true, seed, weights = [], switches = {}, prepare} = options;
  const rig = options.rig ?? (await openRig(options.machine));
  const phone = options.rig ? rig.addPhone() : rig.phone;
  const {keyValue, openSql, clock} = phone.devices;
  const {url: serverUrl, token, user} = rig.server;
  rig.machine.setWeights(weights);
  phone.set(switches);
  if (signedIn) {
    await remember(keyValue, 'signIn', {serverUrl, token, user});
  }
  if (seed || prepare) {
    const driver = await openSql(databaseFileName(user.id));
    const database = await Database.open(driver, clock.wallMs);
    if (seed) {
      await seedRecords(database, rig.machine, seed);
    }
    await prepare?.(database);
  }

  const app = new TestApp(rig, phone);
  afterThisTest(() => app.kill());
  await app.launch();
  if (seed) {
    await app.advance(5);
  }
  return app;
}
