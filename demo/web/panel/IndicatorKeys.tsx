import type {ReactElement} from 'react';
import {KEYS} from '../../rig/Indicator';
import type {Machine} from '../../rig/Machine';
import Toggle from './Toggle';

const IndicatorKeys = ({machine}: {machine: Machine}): ReactElement => {
  const {indicator, scale} = machine;
  const {amounts, unit, net} = indicator.showing;
  return (
    <>
      <div className="row spread">
        <strong data-testid="indicator-display">
          {scale.on
            ? amounts
                .map((amount, at) => `${'AB'[at]} ${amount} ${unit}`)
                .join(' · ')
            : 'Off'}
        </strong>
        <small>{net ? 'Net' : 'Gross'}</small>
      </div>
      <div className="row">
        {KEYS.map(key => (
          <button key={key} onClick={() => indicator.press(key)}>
            {key}
          </button>
        ))}
      </div>
      <Toggle
        label="Zero at power-on"
        on={indicator.zeroesAtPowerOn}
        onChange={on => (indicator.zeroesAtPowerOn = on)}
      />
    </>
  );
};

export default IndicatorKeys;
