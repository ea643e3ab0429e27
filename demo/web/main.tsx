import {createRoot} from 'react-dom/client';
import App from '../../src/App';
import {Demo} from './Demo';
import Panel from './panel/Panel';
import {claimPhone} from './storage/local';

const demo = new Demo();
const {body} = document;
// The app has a frame to itself, so that its window is a phone's. Opened alone, it has no panel.
const panelSlot = window.parent.document.getElementById('panel');
const panel = document.createElement('div');

claimPhone(() => {
  demo.stop();
  body.dataset.cover =
    'This phone is now open in another window. Reload to bring it back here.';
  panel.remove();
});
demo.phone.switches.subscribe(({locked}) => {
  body.dataset.cover = locked ? 'The screen is locked' : '';
});
demo.start();

createRoot(document.getElementById('app')!).render(
  <App
    devices={demo.phone.devices}
    defaultServerUrl={window.location.origin}
  />,
);
if (panelSlot) {
  panelSlot.replaceChildren(panel);
  createRoot(panel).render(<Panel demo={demo} />);
}

// For browser tests, and for the console.
Object.assign(window.parent, {demo});
