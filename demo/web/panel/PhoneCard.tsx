import {useEffect, useState, type ReactElement} from 'react';
import type {PhoneRequest} from '../../rig/handset';
import {PHONE_NAME, RIDES_ALONG} from '../address';
import type {Demo} from '../Demo';
import Toggle from './Toggle';

const REQUEST_SHOWN_MS = 5000;
const REQUEST_TEXT: Record<PhoneRequest, string> = {
  buzz: 'The phone buzzed.',
  bluetoothSettings: 'The app opened the phone’s settings: use the boxes here.',
  appSettings: 'The app opened its permissions: use the boxes here.',
};

const OTHER_PHONE = PHONE_NAME === 'a' ? 'b' : 'a';

const openOther = (query: string): unknown =>
  window.parent.open(
    `/?phone=${OTHER_PHONE}${query}`,
    OTHER_PHONE,
    'popup,width=1220,height=900',
  );

const PhoneCard = ({demo}: {demo: Demo}): ReactElement => {
  const {phone} = demo;
  const {bluetooth, location, online, locked} = phone.switches.getState();
  const {length} = phone.requests;
  const [seenCount, setSeenCount] = useState(length);
  useEffect(() => {
    const timer = setTimeout(setSeenCount, REQUEST_SHOWN_MS, length);
    return () => clearTimeout(timer);
  }, [length]);

  return (
    <section>
      <h2>Phone {PHONE_NAME.toUpperCase()}</h2>
      <div className="switches">
        <Toggle
          label="Bluetooth on"
          on={bluetooth !== 'off'}
          onChange={on => phone.set({bluetooth: on ? 'ready' : 'off'})}
        />
        <Toggle
          label="Bluetooth allowed"
          on={bluetooth !== 'denied'}
          onChange={on => phone.set({bluetooth: on ? 'ready' : 'denied'})}
        />
        <Toggle
          label="Online"
          on={online}
          onChange={on => phone.set({online: on})}
        />
        <Toggle
          label="Location allowed"
          on={location === 'allowed'}
          onChange={on => phone.set({location: on ? 'allowed' : 'denied'})}
        />
        <Toggle
          label="Screen locked"
          on={locked}
          onChange={on => (on ? phone.lock() : phone.unlock())}
        />
      </div>
      <div className="row">
        <button onClick={() => demo.restartApp()}>Kill the app</button>
        <button onClick={() => openOther('')}>
          Open phone {OTHER_PHONE.toUpperCase()}
        </button>
        {!RIDES_ALONG && (
          <button onClick={() => openOther('&along')}>
            Phone {OTHER_PHONE.toUpperCase()} rides along
          </button>
        )}
        <button onClick={() => confirmErase() && demo.startOver()}>
          Start over
        </button>
      </div>
      {length > seenCount && (
        <p className="warning" role="status">
          {REQUEST_TEXT[phone.requests[length - 1]]}
        </p>
      )}
    </section>
  );
};

const confirmErase = (): boolean =>
  // eslint-disable-next-line no-alert -- the panel is a web page
  window.confirm(
    'Erase this phone and empty the machines? What is backed up stays on the server.',
  );

export default PhoneCard;
