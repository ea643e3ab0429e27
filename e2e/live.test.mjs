import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startDemo} from './support/demo.mjs';
import {startSampleField} from './support/sampleField.mjs';

const SMALL = {width: 360, height: 640};
const SCREENS = {
  small: SMALL,
  'small-large-text': {...SMALL, textScale: 1.3, colorScheme: 'dark'},
  usual: {},
  'tablet-on-its-side': {width: 1024, height: 600},
};

let demo;
before(async () => {
  demo = await startDemo();
});
after(() => demo.close());

async function assertWeightsReadable(phone) {
  const weights = await phone.screen
    .getByTestId(/^tank-weight-/)
    .evaluateAll(nodes =>
      nodes.map(node => {
        const card = node
          .closest('[data-testid^=tank-card-]')
          .getBoundingClientRect();
        const {left, right} = node.getBoundingClientRect();
        return {
          text: node.textContent,
          size: parseFloat(getComputedStyle(node).fontSize),
          whole:
            node.scrollWidth <= node.clientWidth &&
            left >= card.left &&
            right <= card.right &&
            card.right <= window.innerWidth,
        };
      }),
    );
  assert.notDeepEqual(weights, []);
  assert.deepEqual(
    weights.filter(({size, whole}) => size < 48 || !whole),
    [],
  );
}

for (const [name, screen] of Object.entries(SCREENS)) {
  for (const [preset, products] of [
    ['drill', ['Spring wheat', 'MAP']],
    ['spreader', ['Urea']],
  ]) {
    test(`a ${preset}'s weights are whole and 48 or larger, up to six digits: ${name}`, async () => {
      const phone = await demo.openPhone({...screen, sample: true, preset});
      await startSampleField(phone, products, [2400, 1900]);
      await phone.press('Apply');
      await phone.machine('drive');
      await phone.advance(90);
      await assertWeightsReadable(phone);
      await phone.screenshot(`live-${preset}-${name}`);

      await phone.weigh(59_000, 48_000);
      await phone.press('Dismiss');
      await phone.see(/^1\d\d,\d\d\d$/);
      await assertWeightsReadable(phone);
      await phone.screenshot(`live-${preset}-${name}-six-digits`);
      await phone.close();
    });
  }
}
