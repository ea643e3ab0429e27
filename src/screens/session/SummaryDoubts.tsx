import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useFarm} from '../../contexts';
import {ageWords} from '../../core/live/link';
import type {SessionView, TankView} from '../../core/session/view';
import {formatIn} from '../../core/units';
import type {TankNames} from './useSessionNames';

interface Props {
  view: SessionView;
  names: TankNames[];
  onTypeEnds: (tankIndexes: number[]) => void;
  onUnload: () => void;
}

const indexOf = (tank: TankView): number => tank.assignment.tankIndex;

/** What stands between the summary and a total that can be trusted. */
const SummaryDoubts = ({
  view: {tanks, scaleLive},
  names,
  onTypeEnds,
  onUnload,
}: Props): ReactElement => {
  const {recorder} = useFarm();
  /** "Left 300 kg, Right 280 kg", leaving out the tanks that have no such weight. */
  const amounts = (kgOf: (tank: TankView) => number | false): string =>
    tanks
      .flatMap(tank => {
        const [kg, {label, unit}] = [kgOf(tank), names[indexOf(tank)]];
        return kg === false ? [] : `${label} ${formatIn(kg, unit).text}`;
      })
      .join(', ');
  const unsettled = tanks.filter(({end}) => !end || end.source === 'estimate');
  const estimates = amounts(({end}) => end?.source === 'estimate' && end.kg);
  const age = ageWords(Math.max(...tanks.map(({end}) => end?.ageS ?? 0)));
  const unseen = amounts(({unseenKg}) => unseenKg > 0 && unseenKg);
  const awaited = amounts(
    ({toUnloadKg}) => scaleLive && toUnloadKg > 0 && toUnloadKg,
  );
  const fallen = amounts(({fallenKg}) => fallenKg > 0 && fallenKg);

  const typing = {
    label: 'Type it',
    onPress: () => onTypeEnds(unsettled.map(indexOf)),
  };
  const accepting = {
    label: 'Use estimate',
    onPress: () =>
      Promise.all(
        unsettled.map(tank => recorder.acceptEstimate(indexOf(tank))),
      ),
  };
  return (
    <>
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
      {!!awaited && (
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
    </>
  );
};

export default SummaryDoubts;
