import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useFarm} from '../../contexts';
import {ageWords} from '../../core/live/link';
import type {SessionView, TankView} from '../../core/session/view';
import {formatIn} from '../../core/units';
import type {NamedSession} from './useSessionNames';
import WeightDialog from './WeightDialog';

interface Props extends NamedSession {
  view: SessionView;
  onUnload: () => void;
}

/** What stands between the summary and a total that can be trusted. */
const SummaryDoubts = ({view, onUnload, ...named}: Props): ReactElement => {
  const {records, names} = named;
  const {tanks, scaleLive, move} = view;
  const navigation = useNavigation();
  const {recorder} = useFarm();
  /** "Left 300 kg, Right 280 kg", leaving out the tanks that have no such weight. */
  const amounts = (kgOf: (tank: TankView) => number | false): string =>
    names.tanks
      .flatMap(({label, unit}, index) => {
        const kg = kgOf(tanks[index]);
        return kg === false ? [] : `${label} ${formatIn(kg, unit).text}`;
      })
      .join(', ');
  const estimates = amounts(({end}) => end?.source === 'estimate' && end.kg);
  const unseen = amounts(tank => tank.unseenKg > 0 && tank.unseenKg);
  const awaited = amounts(tank => tank.toUnloadKg > 0 && tank.toUnloadKg);
  const fallen = amounts(tank => tank.fallenKg > 0 && tank.fallenKg);
  const age = ageWords(Math.max(...tanks.map(({end}) => end?.ageS ?? 0)));
  const unsettled = tanks.flatMap(({end}, index) =>
    !end || end.source === 'estimate' ? index : [],
  );
  const [typed, setTyped] = useState<number[] | null>(null);
  const typing = {label: 'Type it', onPress: () => setTyped(unsettled)};
  const accepting = {
    label: 'Use estimate',
    onPress: () =>
      Promise.all(unsettled.map(index => recorder.acceptEstimate(index))),
  };
  const [before, after] = (move?.parts ?? []).map(({appliedKg, areaHa}) =>
    names.amountsOf(records.tanks, appliedKg, areaHa),
  );
  const split = (): void =>
    navigation.navigate('SessionSetup', {splitting: true});
  return (
    <>
      {move && (
        <Banner
          tone="warning"
          icon="map-marker"
          title="This looks like two fields"
          message={
            before &&
            `${names.fieldName}, until ${format(move.at, 'HH:mm')}: ${before}\nAfter that: ${after}`
          }
          actions={[
            {label: 'It is one field', onPress: () => recorder.stayInField()},
            {label: 'Split', onPress: split},
          ]}
        />
      )}
      {unsettled.length > 0 && (
        <Banner
          tone="warning"
          icon="timer-sand"
          title={scaleLive ? 'Stop to let the weight settle' : 'No end weight'}
          message={
            estimates
              ? `Estimate from ${age}: ${estimates}.${scaleLive ? '' : ' What went out since then is not in it.'}`
              : 'The scale has given none.'
          }
          actions={estimates ? [accepting, typing] : [typing]}
        />
      )}
      {!!unseen && (
        <Banner
          tone="warning"
          title="The scale did not see a typed fill"
          message={`${unseen}. If it never went in, take it back below.`}
        />
      )}
      {!!awaited && scaleLive && (
        <Banner
          icon="tray-arrow-up"
          title="Still to come out"
          message={`${awaited}. The end weight allows for it.`}
        />
      )}
      {!!fallen && (
        <Banner
          tone="warning"
          icon="trending-down"
          title="Weight has left since Finish"
          message={`${fallen}, not in this total. If it went on the field, go back and finish again.`}
          actions={[{label: 'It was unloaded', onPress: onUnload}]}
        />
      )}
      {typed && (
        <WeightDialog
          {...named}
          kind="end"
          tankIndexes={typed}
          onClose={() => setTyped(null)}
        />
      )}
    </>
  );
};

export default SummaryDoubts;
