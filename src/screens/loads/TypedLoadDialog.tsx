import {useState, type ReactElement, type ReactNode} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Chips from '../../components/Chips';
import Dialog from '../../components/Dialog';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import {useForm} from '../../components/useForm';
import {numberInput} from '../../core/forms';
import {TYPED_LOAD} from '../../core/session/entries';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import LotChoices from './LotChoices';
import SplitOverLots from './SplitOverLots';
import {useLoadRecording} from './useLoadRecording';
import {useLotSplit} from './useLotSplit';

interface Props {
  tanks: TankNames[];
  unloading: boolean;
  /** The fall that the operator says was an unload. */
  fall: {tankIndex: number; kg: number} | null;
  modes: ReactNode;
  onClose: () => void;
}

const TypedLoadDialog = ({
  tanks,
  unloading,
  fall,
  modes,
  onClose,
}: Props): ReactElement => {
  const [tankIndex, setTankIndex] = useState(fall?.tankIndex ?? 0);
  const [before, setBefore] = useState(false);
  const {unit} = tanks[tankIndex];
  const tank = useRecording(({view}) => ({
    fallenKg: view.tanks[tankIndex].fallenKg,
    started: view.tanks[tankIndex].assignment.startKg !== null,
  }));
  const split = useLotSplit(tankIndex, unloading);
  const form = useForm({
    kg: numberInput(TYPED_LOAD, unit, (unloading && tank?.fallenKg) || null),
  });
  const mayBeInStart = !unloading && !!tank?.started;
  const entry = {
    tankIndex,
    offerId: null,
    inStartWeight: mayBeInStart && before,
  };
  const {overdraw, record} = useLoadRecording(split, unit, entry, onClose);
  return (
    <Dialog
      title={unloading ? 'Unload' : 'Load'}
      onClose={onClose}
      footer={
        <>
          {!!overdraw && <Banner tone="warning" message={overdraw} />}
          <Row>
            <ActionButton kind="outline" label="Cancel" onPress={onClose} />
            <ActionButton
              label={overdraw ? 'Record anyway' : 'Record'}
              disabled={!split.lots}
              onPress={form.submit(({kg}) => record(unloading ? -kg : kg))}
            />
          </Row>
        </>
      }>
      {modes}
      {tanks.length > 1 && (
        <Segmented
          label="Tank"
          options={tanks.map(({label}, value) => ({value, label}))}
          value={tankIndex}
          onChange={setTankIndex}
        />
      )}
      <NumberField label="Amount" {...form.field('kg')} />
      {mayBeInStart && (
        <Chips
          label="When did it go in?"
          across={2}
          options={[
            {value: false, label: 'On this field'},
            {value: true, label: 'Before the start'},
          ]}
          value={before}
          onChange={setBefore}
        />
      )}
      <LotChoices split={split} unit={unit} unloading={unloading} />
      {!unloading && form.values.kg !== undefined && (
        <SplitOverLots split={split} totalKg={form.values.kg} unit={unit} />
      )}
    </Dialog>
  );
};

export default TypedLoadDialog;
