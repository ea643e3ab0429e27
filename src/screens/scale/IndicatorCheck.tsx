import {useState, type ReactElement} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import ListCard from '../../components/ListCard';
import StepPage from '../../components/StepPage';
import {useFarm} from '../../contexts';
import type {IndicatorUnit} from '../../core/indicators/keys';
import type {NearbyScale} from '../../core/ports/bluetooth';
import type {Equipment} from '../../core/records/types';
import {formatNumber} from '../../core/units';
import {pairAdapter} from '../../tasks/scale/pairing';
import {useAdapter} from './useAdapter';

interface Props {
  equipment: Equipment;
  adapter: NearbyScale;
  onBack: () => void;
  /** `found`: it is the indicator that the equipment had already. */
  onPaired: (found: boolean) => void;
}

/** Has the operator vouch for an adapter, since nothing that it sends says whose it is. */
const IndicatorCheck = (props: Props): ReactElement => {
  const {equipment, adapter, onBack, onPaired} = props;
  const farm = useFarm();
  const {line, trouble} = useAdapter(adapter);
  const [unit, setUnit] = useState<IndicatorUnit | null>(null);
  const [chosen, setChosen] = useState<number[]>([]);
  const startAgain = (): void => {
    setUnit(null);
    setChosen([]);
  };
  const answered = unit || chosen.length;
  const page = {title: 'Pair scale', onBack: answered ? startAgain : onBack};

  if (!line) {
    return (
      <StepPage {...page} question={`Listening to ${adapter.name}`}>
        {trouble && (
          <Banner tone="warning" title="No weight yet" message={trouble} />
        )}
        <ActivityIndicator aria-label="Listening" />
      </StepPage>
    );
  }
  const {format, scales} = line;
  const shownUnit = scales[0].unit ?? unit;
  if (!shownUnit) {
    return (
      <StepPage
        {...page}
        question="Which unit is the indicator in?"
        hint="It does not send one. Look at its display.">
        <ListCard title="Pounds" onPress={() => setUnit('lb')} />
        <ListCard title="Kilograms" onPress={() => setUnit('kg')} />
      </StepPage>
    );
  }

  const weightOf = (at: number): string =>
    `${formatNumber(scales[at].amount, 3)}\u00a0${scales[at].unit ?? shownUnit}`;
  const scaleOfTank =
    scales.length > 1 ? chosen.filter(at => at < scales.length) : [0];
  if (scaleOfTank.length < Math.min(equipment.tankCount, scales.length)) {
    return (
      <StepPage
        {...page}
        question={`Which scale weighs ${equipment.tankLabels[scaleOfTank.length]}?`}
        hint="Lean on the tank and see which one moves.">
        {scales.map(
          (_, at) =>
            !chosen.includes(at) && (
              <ListCard
                key={at}
                title={`Scale ${'ABC'[at]}`}
                detail={weightOf(at)}
                onPress={() => setChosen([...scaleOfTank, at])}
              />
            ),
        )}
      </StepPage>
    );
  }

  const checked = {format, unit: shownUnit, scaleOfTank, scales};
  const pair = (): Promise<void> =>
    pairAdapter(farm, equipment.id, adapter, checked).then(onPaired);
  return (
    <StepPage
      {...page}
      question={`Does the indicator show ${scaleOfTank.map(weightOf).join(' and ')}?`}
      hint={`Lean on ${equipment.name} to be sure that this is its weight, and not another machine's. Format: ${format}.`}>
      <ActionButton icon="check" label="Yes, pair it" onPress={pair} />
      <ActionButton
        kind="outline"
        label="No, choose another"
        onPress={onBack}
      />
    </StepPage>
  );
};

export default IndicatorCheck;
