import type {ReactElement} from 'react';
import {BAG, type Machine} from '../../rig/Machine';
import {weightText} from './figures';

const FILL_SHARE = 0.4;

interface Props {
  machine: Machine;
  index: number;
}

const TankControls = ({machine, index}: Props): ReactElement => {
  const {label, capacityKg} = machine.spec.tanks[index];
  const {contentKg, expectedKg} = machine.tanks[index];
  const roomKg = capacityKg - expectedKg;
  const fillKg = Math.min(roomKg, FILL_SHARE * capacityKg);
  const unloadKg = Math.min(expectedKg, FILL_SHARE * capacityKg);
  return (
    <div className="tank" role="group" aria-label={`${label} tank`}>
      <div className="row spread">
        {label}
        <output aria-live="off">{weightText(contentKg)}</output>
      </div>
      <div className="bar">
        <div style={{width: `${(100 * contentKg) / capacityKg}%`}} />
      </div>
      <div className="row">
        <button
          className="main"
          title={`Auger in ${weightText(fillKg)}`}
          disabled={fillKg < 1}
          onClick={() => machine.fill(index, fillKg)}>
          Fill
        </button>
        <button
          title={`Tip in ${weightText(BAG.kg)}`}
          disabled={roomKg < BAG.kg}
          onClick={() => machine.fillBags(index, 1)}>
          Add a bag
        </button>
        <button
          title={`Auger out ${weightText(unloadKg)}`}
          disabled={unloadKg < 0.01}
          onClick={() => machine.unload(index, unloadKg)}>
          Unload
        </button>
      </div>
    </div>
  );
};

export default TankControls;
