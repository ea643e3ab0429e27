import {useState, type ReactElement} from 'react';
import {messageOf} from '../../../src/core/forms';
import {sampleCartCsv} from '../../sample/sampleFarm';
import {browserFiles} from '../browserFiles';
import type {Demo} from '../Demo';

const GuideCard = ({demo}: {demo: Demo}): ReactElement => {
  const [loading, setLoading] = useState(false);
  const [problem, setProblem] = useState('');
  const load = (): void => {
    setLoading(true);
    demo.loadSampleFarm().catch(error => {
      setProblem(messageOf(error));
      setLoading(false);
    });
  };

  return (
    <section className="wide">
      <div className="row spread">
        <div>
          <h1>Planter Tracker demo</h1>
          <small>
            The phone runs the real app. The other controls work a simulated
            machine.
          </small>
        </div>
        <button className="main" disabled={loading} onClick={load}>
          {loading ? 'Loading…' : 'Load sample farm'}
        </button>
      </div>
      {problem && (
        <p className="warning" role="alert">
          {problem}
        </p>
      )}
      <details open>
        <summary>What to try</summary>
        <ol>
          <li>
            Load the sample farm. Or sign up on the phone, add a field, a
            product and a planter, and pair it with “
            {demo.machine.spec.scaleName}”.
          </li>
          <li>
            Start a field on the phone, <b>Fill</b> the tanks here, and confirm
            each fill on the phone.
          </li>
          <li>
            Tap Apply, then <b>Drive</b> at <b>60×</b>. Move the meter, or
            switch the scale off.
          </li>
          <li>
            <b>Stop</b>, tap Finish field, and compare the summary with “Truly
            applied”.
          </li>
          <li>
            In Reports, see last season’s harvest, or import{' '}
            <button
              className="link"
              onClick={() =>
                browserFiles.saveCsv(
                  'grain-cart.csv',
                  sampleCartCsv(demo.rig.wallMs),
                )
              }>
              a grain cart’s CSV
            </button>
            .
          </li>
        </ol>
      </details>
    </section>
  );
};

export default GuideCard;
