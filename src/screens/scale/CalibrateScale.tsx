import {useState, type ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import {useFarm, useSettings, useStored} from '../../contexts';
import {MIN_KNOWN_KG, type Claim} from '../../core/live/calibration';
import {formatDate, formatIn, plainWeightUnit} from '../../core/units';
import {lastWeighedFill, linkToAdjust} from '../../tasks/scale/adjusting';
import ClaimStep from './ClaimStep';
import {gated, type FlowProps} from './gated';
import {useWeighedTanks} from './useWeighedTanks';

/** Asks which tank, and what the known weight is the weight of: a fill's ticket taken for the whole tank would spoil the scale. */
const Calibrate = ({equipment, navigation, route}: FlowProps): ReactElement => {
  const feed = useFarm().scale;
  const unit = plainWeightUnit(useSettings());
  const tanks = useWeighedTanks(equipment);
  const [chosen, setChosen] = useState<number | null>(null);
  const [claim, setClaim] = useState<Omit<Claim, 'kg'> | null>(null);
  const tank = tanks[chosen ?? 0] ?? tanks[0];
  const {tankIndex, label} = tank;
  const risenKg = useLive(() => Math.round(10 * feed.risenKg(tankIndex)) / 10);
  const settled = useLive(state => state.settled[tankIndex]);
  const {data: recorded} = useStored(
    ['lastWeighedFill', equipment.id, tankIndex],
    ['loadEvents', 'scales'],
    database => lastWeighedFill(database, equipment, tankIndex),
  );
  const startAgain = (): void => {
    setClaim(null);
    setChosen(null);
  };
  const onBack = chosen === null ? navigation.goBack : startAgain;
  const page = {title: 'Calibrate', onBack};

  if (chosen === null && tanks.length > 1) {
    return (
      <StepPage {...page} question="Which tank?">
        {tanks.map((each, at) => (
          <ListCard key={at} title={each.label} onPress={() => setChosen(at)} />
        ))}
      </StepPage>
    );
  }
  if (claim) {
    return (
      <ClaimStep
        tank={tank}
        claim={claim}
        onBack={() => setClaim(null)}
        onNext={navigation.goBack}
        onUndone={startAgain}
      />
    );
  }
  if (!tank.zeroed) {
    return (
      <StepPage
        {...page}
        question={`Tare ${label} first`}
        hint="Until then its weight includes the tank itself, and calibrating would spoil every total."
        onNext={() => navigation.replace('TareScale', route.params)}
        nextLabel="Tare"
      />
    );
  }
  const fill = risenKg >= MIN_KNOWN_KG ? {kg: risenKg, at: null} : recorded;
  const hint =
    fill === null
      ? 'To go by the ticket for one fill, let the scale weigh it in first.'
      : undefined;
  return (
    <StepPage {...page} question="Which weight do you know?" hint={hint}>
      {fill && (
        <ListCard
          title="The ticket for that fill says…"
          detail={`The scale weighed ${formatIn(fill.kg, unit).text} into ${label} ${fill.at === null ? 'since the last field' : `on ${formatDate(fill.at)}`}`}
          onPress={() => {
            if (fill.at === null && !settled) {
              throw new Error('Wait for the weight to settle.');
            }
            setClaim({kind: 'ticket', weighedKg: fill.kg});
          }}
        />
      )}
      <ListCard
        title={`All that is in ${label} weighs…`}
        detail="It was empty before a weighed load went in"
        onPress={() => setClaim({kind: 'weighs'})}
      />
    </StepPage>
  );
};

export default gated('Calibrate', linkToAdjust, Calibrate);
