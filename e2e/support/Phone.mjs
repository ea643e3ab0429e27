import assert from 'node:assert/strict';
import {join} from 'node:path';

const SCREENSHOTS =
  process.env.SCREENSHOTS ?? join(import.meta.dirname, '../screenshots');
const DESKTOP = {width: 1280, height: 900};
/** Long enough for a fade to end. */
const ANIMATION_MS = 400;

/** One phone in the browser, with storage and machines of its own. */
export class Phone {
  /**
   * - `width`, `height`, `pixelRatio`, `colorScheme` and `textScale` (1.3 for 130%) are the phone's.
   * - `panel`: the whole demo page, in place of the phone alone.
   * - `sample`: starts on the sample farm. `preset`: the machine that it rides.
   * - `calm`: false for bounce, slopes and glitches.
   */
  static async open(browser, url, options = {}) {
    const {width = 390, height = 844, colorScheme = 'light'} = options;
    const {textScale = 1, panel, sample, preset, calm = true} = options;
    const context = await browser.newContext({
      viewport: panel ? DESKTOP : {width, height},
      deviceScaleFactor: options.pixelRatio ?? 1,
      colorScheme,
      locale: 'en-US',
    });
    const phone = new Phone(await context.newPage(), panel);
    await phone.page.goto(
      `${url}/${panel ? '' : 'phone.html'}?text=${textScale}`,
    );
    await phone.rig(
      (demo, chosen) => {
        const {machines} = demo.rig;
        machines.forEach(machine => (machine.calm = chosen.calm));
        demo.ride(
          machines.find(
            ({spec}) =>
              (spec.indicator ? 'indicator' : spec.type) === chosen.preset,
          ) ?? machines[0],
        );
      },
      {preset, calm},
    );
    if (sample) {
      await phone.loadSampleFarm();
    }
    return phone;
  }

  constructor(page, panel) {
    this.page = page;
    /** Playwright's locators, within the phone's screen. */
    this.screen = panel ? page.frameLocator('#phone') : page;
    this.panel = page.locator('#panel');
    this.errors = [];
    page.on('pageerror', error => this.errors.push(error.stack));
  }

  /** Runs `work(demo, argument)` in the page; see demo/web/Demo.ts. It cannot see the test's variables. */
  async rig(work, argument) {
    const demo = await this.page.waitForFunction(() => window.demo);
    return demo.evaluate(work, argument);
  }

  advance(seconds) {
    return this.rig((demo, s) => demo.advance(s), seconds);
  }

  /** Calls one of Machine's methods: `machine('fill', 0, 500)`, `machine('drive')`. */
  machine(method, ...args) {
    return this.rig(
      (demo, [name, ...rest]) => demo.machine[name](...rest),
      [method, ...args],
    );
  }

  truth() {
    return this.rig(demo => demo.machine.truth);
  }

  /** Puts exact contents in the tanks, and waits for the scale to settle on them. */
  async weigh(...contentsKg) {
    await this.machine('setWeights', contentsKg);
    await this.advance(10);
  }

  /** Flips the phone's switches: `{online: false}`, `{bluetooth: 'off'}`, `{location: 'denied'}`. */
  set(switches) {
    return this.rig((demo, change) => demo.phone.set(change), switches);
  }

  async loadSampleFarm() {
    const restarted = this.page.waitForEvent('framenavigated');
    await this.rig(demo => {
      void demo.loadSampleFarm();
    });
    await restarted;
    await this.screen.getByRole('tab', {name: 'Apply'}).waitFor();
    await this.advance(5);
  }

  /** The topmost control of that name, given exactly or as a pattern. */
  control(name) {
    return ['button', 'radio', 'switch', 'checkbox']
      .map(role => this.screen.getByRole(role, {name, exact: true}))
      .reduce((any, control) => any.or(control))
      .last();
  }

  press(name) {
    return this.control(name).click();
  }

  openTab(name) {
    return this.screen.getByRole('tab', {name}).click();
  }

  type(label, text) {
    return this.screen
      .getByRole('textbox', {name: label, exact: true})
      .last()
      .fill(text);
  }

  /** Waits until the text is on the screen. */
  see(text) {
    return this.screen
      .getByText(text)
      .filter({visible: true})
      .first()
      .waitFor();
  }

  /** Saves NAME.png in e2e/screenshots, or in the folder that SCREENSHOTS names, and returns its path. */
  async screenshot(name) {
    const path = join(SCREENSHOTS, `${name}.png`);
    await this.page.waitForTimeout(ANIMATION_MS);
    await this.page.screenshot({path});
    return path;
  }

  /** Fails if the page has thrown an error that nothing caught. */
  async close() {
    await this.page.context().close();
    assert.deepEqual(this.errors, []);
  }
}
