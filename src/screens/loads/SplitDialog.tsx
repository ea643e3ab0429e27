import type {ReactElement} from 'react';
import {withCheck} from '../../core/forms';
import {lotTitle} from '../../core/inventory/lots';
import {TYPED_LOAD} from '../../core/session/entries';
import {formatIn, type Unit} from '../../core/units';
import NumberDialog from '../session/NumberDialog';
import {weightInput} from '../session/weightInput';
import type {LotSplit} from './useLotSplit';

interface Props {
  split: LotSplit;
  unit: Unit;
  onClose: () => void;
}

/** Asks for the chosen lot's share of a fill. A lot that ran out gave what it had left. */
const SplitDialog = ({split, unit, onClose}: Props): ReactElement => {
  const {restKg} = split;
  const chosen = split.lots?.find(({lot}) => lot.id === split.lotId);
  const leftKg = chosen?.[split.viaTender ? 'onTenderKg' : 'remainingKg'] ?? 0;
  const rest = formatIn(restKg, unit).text;
  return (
    <NumberDialog
      title={`Split ${rest}`}
      hint="You choose a lot for the rest next."
      confirmLabel="Split"
      entries={[
        {
          label: `From ${chosen ? lotTitle(chosen.lot) : 'no lot'}`,
          input: withCheck(
            weightInput(
              TYPED_LOAD,
              unit,
              leftKg > 0 && leftKg < restKg ? leftKg : null,
            ),
            kg => (kg < restKg ? null : `Enter less than ${rest}.`),
          ),
          save: split.splitOff,
        },
      ]}
      onClose={onClose}
    />
  );
};

export default SplitDialog;
