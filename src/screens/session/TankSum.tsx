import {useState, type ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import Buttons from '../../components/Buttons';
import Card from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import {useFarm, useStored} from '../../contexts';
import type {Load} from '../../core/loads/draws';
import {noteWords} from '../../core/session/noteWords';
import {isOpen} from '../../core/session/records';
import {roundedSum} from '../../core/session/roundedSum';
import {formatIn, fromUnit} from '../../core/units';
import {readOverruling} from '../../database/loadSources';
import {TRACED_TABLES} from '../../database/lotTrace';
import StockDialog, {type StockEdit} from './StockDialog';
import SumLine from './SumLine';
import type {NamedSession} from './useSessionNames';
import WeightDialog from './WeightDialog';
import WeightPlot from './WeightPlot';

const TAKING_BACK = {
  fill: 'If the scale saw it, it is offered again, for another amount or lot.',
  unload: 'That weight then counts as applied.',
};

type Props = NamedSession & {tankIndex: number; editable: boolean};

/** One tank's amount as a sum whose figures add up as they are shown. */
const TankSum = (props: Props): ReactElement => {
  const {records, names, tankIndex, editable} = props;
  const {session, tanks, loads} = records;
  const tank = tanks[tankIndex];
  const {label, product, unit} = names.tanks[tankIndex];
  const open = isOpen(session);
  const own = loads.filter(load => load.tankIndex === tankIndex);
  const stepKg = fromUnit(unit.symbol === 'bu' ? 0.1 : 1, unit);
  const sum = roundedSum(tank, tanks, loads, stepKg);
  const show = (kg: number): string => formatIn(kg, unit).text;
  const noted = (on: string, kg: number | null): string | undefined =>
    noteWords(tank.notes, on, kg ?? 0, show);
  const {recorder} = useFarm();
  const confirm = useConfirm();
  const [weight, setWeight] = useState<'start' | 'end' | null>(null);
  const [stock, setStock] = useState<StockEdit | null>(null);

  const sourceOf = ({lotId, viaTender}: Load): string =>
    names.lotNameOf(lotId) +
    (viaTender ? ` · ${session.delivery ? 'from a machine' : 'tender'}` : '');
  // While the field is open, the tender's phone may well have yet to back up.
  const traced = useStored(
    ['traced', tank.id, open],
    TRACED_TABLES,
    async database => (open ? [] : readOverruling(database, tank)),
  ).data?.map(
    load =>
      `${show(Math.abs(load.addedKg))} ${load.addedKg < 0 ? 'went to' : 'came from'} ${sourceOf(load)}`,
  );
  const overruled = !!traced?.length;

  const weightLine = (kind: 'start' | 'end'): ReactElement => (
    <SumLine
      label={kind === 'start' ? 'Start' : '− End'}
      details={[noted(kind, tank[`${kind}Kg`])]}
      amount={tank[`${kind}Kg`] === null ? 'Not known' : show(sum[`${kind}Kg`])}
      action={`Change ${label} ${kind} weight`}
      onPress={editable && (() => setWeight(kind))}
    />
  );
  return (
    <Card testID={`tank-sum-${tankIndex}`} gap={0}>
      <SumLine
        variant="heading"
        label={`${label} · ${product?.name}`}
        details={[unit.note]}
        action={`Change ${label} product`}
        onPress={editable && !open && (() => setStock({kind: 'product'}))}
      />
      {weightLine('start')}
      {own.length === 0 && <SumLine label="+ Fills" amount={show(0)} />}
      {own.map((load, index) => {
        const kind = load.addedKg < 0 ? 'unload' : 'fill';
        const amount = show(Math.abs(sum.loadsKg[index]));
        const takeBack = (): void =>
          confirm({
            title: `Take back this ${kind} of ${amount}?`,
            message: TAKING_BACK[kind],
            confirmLabel: 'Take back',
            onConfirm: () => recorder.removeLoad(load.id),
          });
        return (
          <SumLine
            key={load.id}
            label={kind === 'fill' ? '+ Fill' : '− Unload'}
            details={[
              `${overruled ? 'Recorded as ' : ''}${sourceOf(load)}`,
              noted(load.id, load.addedKg),
            ]}
            amount={amount}
            icon={open ? 'undo' : 'pencil'}
            action={`${open ? 'Take back' : 'Change'} ${label} ${kind}`}
            onPress={
              editable && (open ? takeBack : () => setStock({kind, load}))
            }
          />
        );
      })}
      {weightLine('end')}
      <Divider bold />
      <SumLine
        variant="strong"
        label={session.delivery ? 'Delivered' : 'Applied'}
        details={[!session.delivery && noted('applied', 0)]}
        amount={tank.endKg === null ? 'Not known' : show(sum.appliedKg)}
      />
      {overruled && (
        <SumLine label="As Inventory counts it so far" details={traced} />
      )}
      {editable && !open && (
        <Buttons
          kind="link"
          of={(['fill', 'unload'] as const).map(kind => ({
            label: `Add ${kind}`,
            accessibilityLabel: `Add ${label} ${kind}`,
            onPress: () => setStock({kind}),
          }))}
        />
      )}
      {!open && <WeightPlot {...props} />}
      {weight && (
        <WeightDialog
          {...props}
          kind={weight}
          tankIndexes={[tankIndex]}
          onClose={() => setWeight(null)}
        />
      )}
      {stock && (
        <StockDialog {...props} {...stock} onClose={() => setStock(null)} />
      )}
    </Card>
  );
};

export default TankSum;
