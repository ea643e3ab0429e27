import type {ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import {useFarm, useSettings, useStored} from '../../contexts';
import {hasZero, MIN_KNOWN_KG, type Claim} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import {formatDate, formatIn, plainWeightUnit} from '../../core/units';
import {lastWeighedFill} from '../../tasks/scale/adjusting';

interface Props {
  equipment: Equipment;
  tankIndex: number;
  onBack: () => void;
  onTare: () => void;
  onChoose: (claim: Claim) => void;
}

/** Asks what the known weight is the weight of, since a fill's ticket taken for the whole tank would spoil the scale. */
const CalibrateBasis = ({
  equipment,
  tankIndex,
  onBack,
  onTare,
  onChoose,
}: Props): ReactElement => {
  const unit = plainWeightUnit(useSettings());
  const zeroed = useLive(({scale}) => !!scale && hasZero(scale, tankIndex));
  const feed = useFarm().scale;
  const risenKg = useLive(() => Math.round(10 * feed.risenKg(tankIndex)) / 10);
  const settled = useLive(state => state.settled[tankIndex]);
  const {data: recorded} = useStored(
    ['lastWeighedFill', equipment.id, tankIndex],
    ['loadEvents', 'scales'],
    database => lastWeighedFill(database, equipment, tankIndex),
  );
  const fill = risenKg >= MIN_KNOWN_KG ? {kg: risenKg, at: null} : recorded;
  const label = equipment.tankLabels[tankIndex];
  if (!zeroed) {
    return (
      <StepPage
        title="Calibrate"
        question={`Tare ${label} first`}
        hint="Until then its weight includes the tank itself, and calibrating would spoil every total."
        onBack={onBack}
        onNext={onTare}
        nextLabel="Tare"
      />
    );
  }
  return (
    <StepPage
      title="Calibrate"
      question="Which weight do you know?"
      hint={
        fill === null
          ? 'To go by the ticket for one fill, let the scale weigh it in first.'
          : undefined
      }
      onBack={onBack}>
      {fill && (
        <ListCard
          title="The ticket for that fill says…"
          detail={`The scale weighed ${formatIn(fill.kg, unit).text} into ${label} ${fill.at === null ? 'since the last field' : `on ${formatDate(fill.at)}`}`}
          onPress={() => {
            if (fill.at === null && !settled) {
              throw new Error('Wait for the weight to settle.');
            }
            onChoose({kind: 'ticket', kg: 0, weighedKg: fill.kg});
          }}
        />
      )}
      <ListCard
        title={`All that is in ${label} weighs…`}
        detail="It was empty before a weighed load went in"
        onPress={() => onChoose({kind: 'weighs', kg: 0})}
      />
    </StepPage>
  );
};

export default CalibrateBasis;
