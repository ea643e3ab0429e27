import type {ReactElement} from 'react';
import type {Machine} from '../../rig/Machine';
import type {Demo} from '../Demo';
import Choices from './Choices';
import {areaText, rateText, weightText} from './figures';

type Motion = 'stopped' | 'working' | 'travelling';

const SPEEDS = [1, 10, 60];
const KMH_PER_MPS = 3.6;

function motionOf({tractor, metering}: Machine): Motion {
  if (!tractor.wantedMps) {
    return 'stopped';
  }
  return metering && !tractor.boundFor ? 'working' : 'travelling';
}

function statusOf({tractor, metering, tanks}: Machine): string {
  if (!tractor.speedMps) {
    return tractor.leftOff && !tractor.boundFor ? 'In the yard' : 'Standing';
  }
  if (tractor.boundFor) {
    return 'On the road';
  }
  if (tractor.turning) {
    return 'Turning on the headland';
  }
  return metering && tanks.every(tank => !tank.contentKg)
    ? 'Running empty'
    : `Pass ${tractor.passesDone + 1}, ${(tractor.speedMps * KMH_PER_MPS).toFixed(0)} km/h`;
}

const DrivingCard = ({demo}: {demo: Demo}): ReactElement => {
  const {machine} = demo;
  const {appliedKg, areaHa} = machine.truth;
  const percent = Math.round(machine.meter * 100);
  return (
    <section>
      <div className="row spread">
        <h2>Driving</h2>
        <small>{statusOf(machine)}</small>
      </div>
      <Choices<Motion>
        label="Driving"
        options={[
          ['Stop', 'stopped'],
          ['Drive', 'working'],
          ['Drive lifted', 'travelling'],
        ]}
        value={motionOf(machine)}
        onChange={motion =>
          motion === 'stopped'
            ? machine.stop()
            : machine.drive({metering: motion === 'working'})
        }
      />
      <div className="row">
        <button onClick={() => machine.driveToField()}>To another field</button>
        {machine.tractor.leftOff ? (
          <button onClick={() => machine.driveBack()}>Back to the field</button>
        ) : (
          <button onClick={() => machine.driveToYard()}>To the yard</button>
        )}
      </div>
      <Choices
        label="Speed of time"
        options={SPEEDS.map(speed => [`Time ${speed}×`, speed])}
        value={demo.speed}
        onChange={speed => (demo.speed = speed)}
      />
      <label>
        Meter
        <input
          type="range"
          aria-label="Meter"
          min={50}
          max={150}
          step={5}
          value={percent}
          onChange={event => (machine.meter = Number(event.target.value) / 100)}
        />
        <output aria-live="off">{percent}%</output>
      </label>
      <small>
        {machine.spec.tanks
          .map(tank => rateText(tank.rateKgPerHa * machine.meter))
          .join(' + ')}
      </small>
      <div className="row spread">
        <div>
          Truly applied{' '}
          <output aria-live="off" aria-label="Truly applied">
            {weightText(appliedKg.reduce((sum, kg) => sum + kg))}
          </output>
          <br />
          <small>on {areaText(areaHa)}</small>
        </div>
        <button onClick={() => machine.resetTruth()}>Reset</button>
      </div>
    </section>
  );
};

export default DrivingCard;
