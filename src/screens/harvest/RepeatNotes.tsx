import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import Labelled from '../../components/Labelled';
import Segmented from '../../components/Segmented';
import type {ImportPlan} from '../../core/harvest/plan';
import {formatCount} from '../../core/units';

interface Props {
  plan: ImportPlan;
  lookalikesAreNew: boolean;
  onChange: (lookalikesAreNew: boolean) => void;
}

const OPTIONS = [
  {value: false, label: 'Same loads'},
  {value: true, label: 'Other loads'},
];

/** What the file cannot settle about the loads that are here already. */
const RepeatNotes = ({
  plan,
  lookalikesAreNew,
  onChange,
}: Props): ReactElement => (
  <>
    {plan.lookalikeCount > 0 && (
      <Labelled
        label={`${formatCount(plan.lookalikeCount, 'load')} matched by weight alone`}
        hint="There is no time or ticket to compare with the earlier import.">
        <Segmented
          label="Loads matched by weight"
          options={OPTIONS}
          value={lookalikesAreNew}
          onChange={onChange}
        />
      </Labelled>
    )}
    {plan.besideCount > 0 && (
      <Banner
        tone="warning"
        message="An earlier import has other loads for the same field and days. If these are the same grain, such as dry weights for wet, remove that import first."
      />
    )}
  </>
);

export default RepeatNotes;
