import type {ReactElement} from 'react';
import type {Machine} from '../../rig/Machine';
import type {Demo} from '../Demo';
import Choices from './Choices';
import TankControls from './TankControls';

const MachineCard = ({demo}: {demo: Demo}): ReactElement => {
  const {machine, linkedMachine} = demo;
  return (
    <section>
      <div className="row spread">
        <h2>Machine</h2>
        <small>{machine.spec.name}</small>
      </div>
      <Choices<Machine>
        label="Machine"
        options={demo.rig.machines.map(each => [
          each.spec.indicator
            ? 'Indicator'
            : each.spec.type[0].toUpperCase() + each.spec.type.slice(1),
          each,
        ])}
        value={machine}
        onChange={chosen => demo.ride(chosen)}
      />
      {linkedMachine && linkedMachine !== machine && (
        <p className="warning">
          The phone is reading “{linkedMachine.spec.scaleName}”. To weigh this
          machine, choose equipment paired with “{machine.spec.scaleName}”.
        </p>
      )}
      {machine.tanks.map((_, index) => (
        <TankControls key={index} machine={machine} index={index} />
      ))}
    </section>
  );
};

export default MachineCard;
