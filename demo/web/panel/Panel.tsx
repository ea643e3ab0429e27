import {useEffect, useReducer, type ReactElement} from 'react';
import type {Demo} from '../Demo';
import DrivingCard from './DrivingCard';
import GuideCard from './GuideCard';
import MachineCard from './MachineCard';
import PhoneCard from './PhoneCard';
import ScaleCard from './ScaleCard';

const REDRAW_MS = 250;

/** The rig changes in place, so the cards are drawn afresh on a timer and after each input. */
const Panel = ({demo}: {demo: Demo}): ReactElement => {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="cards" onClick={redraw} onChange={redraw}>
      <GuideCard demo={demo} />
      <MachineCard demo={demo} />
      <DrivingCard demo={demo} />
      <ScaleCard machine={demo.machine} phone={demo.phone} />
      <PhoneCard demo={demo} />
    </div>
  );
};

export default Panel;
