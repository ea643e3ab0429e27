import type {ReactElement} from 'react';
import type {Machine} from '../../rig/Machine';
import type {SimulatedPhone} from '../../rig/SimulatedPhone';
import IndicatorKeys from './IndicatorKeys';
import Toggle from './Toggle';

const ZERO_JUMP_KG = 40;
/** The share of the first tank's contents that a prop takes off its cells. */
const PROPPED_SHARE = 0.6;

interface Props {
  machine: Machine;
  phone: SimulatedPhone;
}

const ScaleCard = ({machine, phone}: Props): ReactElement => {
  const {scale, spec, tanks} = machine;
  const riderKg = machine.rider?.kg ?? 0;
  return (
    <section>
      <div className="row spread">
        <h2>Scale</h2>
        <small>
          {spec.scaleName}, {spec.serial}
        </small>
      </div>
      {spec.indicator && <IndicatorKeys machine={machine} />}
      <div className="switches">
        <Toggle
          label="Scale on"
          on={scale.on}
          onChange={on =>
            on ? machine.switchScaleOn() : machine.switchScaleOff()
          }
        />
        <Toggle
          label="Step on the frame"
          on={riderKg > 0}
          onChange={on => (on ? machine.stepOn() : machine.stepOff())}
        />
        <Toggle
          label="Prop up the tank"
          on={riderKg < 0}
          onChange={on =>
            on
              ? machine.stepOn(0, -PROPPED_SHARE * tanks[0].contentKg)
              : machine.stepOff()
          }
        />
        <Toggle
          label="Linked but silent"
          on={phone.switches.getState().silent}
          onChange={silent => phone.set({silent})}
        />
        <Toggle
          label="Smooth ground"
          on={machine.calm}
          onChange={calm => (machine.calm = calm)}
        />
      </div>
      <div className="row">
        <button
          onClick={() =>
            machine.switchScaleOn(-scale.zeroShiftKg || ZERO_JUMP_KG)
          }>
          {scale.zeroShiftKg
            ? 'Reboot with its old zero'
            : `Reboot with its zero ${ZERO_JUMP_KG} kg out`}
        </button>
      </div>
    </section>
  );
};

export default ScaleCard;
