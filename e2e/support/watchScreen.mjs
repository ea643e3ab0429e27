// For bench/live.ts. Prints, as JSON, how soon frames are painted in Chromium and what React renders for them.
import {startDemo} from './demo.mjs';
import {startSampleField} from './sampleField.mjs';

const WATCH_MS = 10_000;
/** The tap and the fade render too, and no frame causes those. */
const TAB_CHANGE_MS = 1000;

/** Runs in the page before the app. React reports each commit to this hook, as it does to its own dev tools. */
function countRenders() {
  const PERFORMED_WORK = 1;
  const visit = (fiber, renders) => {
    for (let node = fiber; node; node = node.sibling) {
      const name = node.type?.displayName ?? node.type?.name;
      // eslint-disable-next-line no-bitwise
      if (name && node.flags & PERFORMED_WORK) {
        renders[name] = (renders[name] ?? 0) + 1;
      }
      if (node.child !== node.alternate?.child) {
        visit(node.child, renders);
      }
    }
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) =>
      window.renders && visit(root.current, window.renders),
  };
}

/** Runs in the page. A frame's time is taken as the radio hands it over. */
async function watch(demo, watchMs) {
  const {radio} = demo.phone.launch;
  const {hear} = radio;
  const seen = {frames: 0, paintMs: [], renders: (window.renders = {})};
  let heardAtMs = 0;
  radio.hear = (machine, tick, ...rest) => {
    if (machine === demo.machine && tick.frame) {
      seen.frames++;
      heardAtMs = performance.now();
    }
    hear.call(radio, machine, tick, ...rest);
  };
  const observer = new MutationObserver(() => {
    const fromMs = heardAtMs;
    // A task queued from an animation frame runs once that frame has been painted.
    requestAnimationFrame(() =>
      setTimeout(() => seen.paintMs.push(performance.now() - fromMs)),
    );
  });
  observer.observe(document.querySelector('[data-testid=tank-weight-0]'), {
    characterData: true,
    childList: true,
    subtree: true,
  });
  await new Promise(resolve => setTimeout(resolve, watchMs));
  observer.disconnect();
  radio.hear = hear;
  window.renders = null;
  return seen;
}

const demo = await startDemo();
try {
  const phone = await demo.openPhone({sample: true, calm: false});
  await phone.rig(({machine}) => Object.assign(machine.spec, {frameHz: 10}));
  await phone.page.addInitScript(countRenders);
  await phone.page.reload();
  for (const tab of ['Display', 'Inventory', 'Reports', 'Settings', 'Apply']) {
    await phone.openTab(tab);
  }
  await startSampleField(phone, ['Corn 111', 'Corn 111'], [200, 1000]);
  const scenes = {};
  scenes.standing = await phone.rig(watch, WATCH_MS);
  await phone.machine('fill', 0, 1000, 20);
  scenes.filling = await phone.rig(watch, 3 * WATCH_MS);
  await phone.advance(45);
  await phone.press('Confirm');
  await phone.press('Apply');
  await phone.machine('drive');
  await phone.advance(120);
  scenes.applying = await phone.rig(watch, WATCH_MS);
  await phone.openTab('Inventory');
  await phone.page.waitForTimeout(TAB_CHANGE_MS);
  scenes['applying, on another tab'] = await phone.rig(watch, WATCH_MS);
  await phone.close();

  const cab = await demo.openPhone({
    sample: true,
    calm: false,
    preset: 'indicator',
  });
  await cab.rig(({machine}) => Object.assign(machine.spec, {frameHz: 10}));
  await cab.page.addInitScript(countRenders);
  await cab.page.reload();
  await startSampleField(cab, ['Corn 111', 'Corn 111'], [200, 1000]);
  await cab.machine('fill', 0, 800, 30);
  scenes['filling, through an indicator'] = await cab.rig(watch, 2 * WATCH_MS);
  await cab.close();
  console.log(JSON.stringify(scenes));
} finally {
  await demo.close();
}
