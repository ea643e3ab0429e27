import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startDemo} from './support/demo.mjs';
import {startSampleField} from './support/sampleField.mjs';

const SCREENS = {
  tiny: {width: 320, height: 568},
  small: {width: 360, height: 640},
  usual: {width: 390, height: 844},
  tablet: {width: 1024, height: 600},
};
const ROOMY = ['small', 'usual', 'tablet'];
const CONTROLS = ['Load', /^(Apply|Pause)$/, 'Finish field'];

let demo;
before(async () => {
  demo = await startDemo();
});
after(() => demo.close());

/** Runs in the page. Gives the figures that are cut off or need a scroll, and the weights that are under 48. */
function faultsOf(nodes) {
  const controlsTop = document
    .querySelector('[aria-label="Pause"], [role=button][aria-label="Apply"]')
    .getBoundingClientRect().top;
  return nodes
    .filter(node => {
      let page = node;
      while (
        page !== document.documentElement &&
        getComputedStyle(page).overflowY !== 'auto'
      ) {
        page = page.parentElement;
      }
      const room = page.getBoundingClientRect();
      const {top, bottom, left, right} = node.getBoundingClientRect();
      return (
        top < room.top ||
        bottom > controlsTop ||
        bottom > room.bottom ||
        left < room.left ||
        right > room.right ||
        node.scrollWidth > node.clientWidth ||
        (node.dataset.testid.startsWith('tank-weight') &&
          parseFloat(getComputedStyle(node).fontSize) < 48)
      );
    })
    .map(node => node.textContent);
}

const EVERYTHING =
  /^(link-status|state-bar|tank-weight-\d|total-row|rate-band|used)$/;
/** What stays when there is no room for everything. */
const PINNED = /^(link-banner|rate-band|used)$/;

async function assertInSight(phone, name, ids, count, screens) {
  const figures = phone.screen.getByTestId(ids);
  for (const screen of screens) {
    await phone.page.setViewportSize(SCREENS[screen]);
    await phone.screenshot(`live-${name}-${screen}`);
    assert.equal(await figures.count(), count);
    assert.deepEqual(await figures.evaluateAll(faultsOf), [], screen);
  }
}

const placesOfControls = phone =>
  Promise.all(CONTROLS.map(name => phone.control(name).boundingBox()));

for (const [preset, products, count] of [
  ['planter', ['Corn 111', 'Corn 111'], 7],
  ['drill', ['Spring wheat', 'MAP'], 9],
  ['spreader', ['Urea'], 5],
]) {
  test(`at 130% text, a ${preset}'s figures need no scroll, up to six digits, and its controls hold still`, async () => {
    const phone = await demo.openPhone({
      ...SCREENS.tablet,
      textScale: 1.3,
      sample: true,
      preset,
    });
    await startSampleField(phone, products, [1200, 900]);
    const places = await placesOfControls(phone);
    await phone.press('Apply');
    await phone.machine('drive');
    await phone.advance(90);
    await phone.see('ON TARGET');
    await assertInSight(phone, preset, EVERYTHING, count, ROOMY);

    await phone.weigh(59_000, 48_000);
    await phone.see(/^1\d\d,\d\d\d$/);
    await assertInSight(
      phone,
      `${preset}-six-digits`,
      EVERYTHING,
      count,
      ROOMY,
    );
    await phone.set({bluetooth: 'off'});
    await phone.see('Bluetooth is off');
    assert.deepEqual(await placesOfControls(phone), places);
    const pinned = 1 + 2 * new Set(products).size;
    await assertInSight(
      phone,
      `${preset}-banner`,
      PINNED,
      pinned,
      Object.keys(SCREENS),
    );
    await phone.close();
  });
}
