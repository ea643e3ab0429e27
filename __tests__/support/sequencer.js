const Sequencer = require('@jest/test-sequencer').default;

/** With no timings of an earlier run, Jest takes a short file for a quick one. These would keep one core busy at the end. */
const SHORT_BUT_SLOW =
  /\b(accuracy|convergence|crew|figures|indicatorField|processes|properties)\.test/;

module.exports = class extends Sequencer {
  sort(tests) {
    const rank = ({path}) => (SHORT_BUT_SLOW.test(path) ? 0 : 1);
    return super.sort(tests).sort((a, b) => rank(a) - rank(b));
  }
};
