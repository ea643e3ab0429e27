import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type {IconName} from '../../components/glyphs';
import {useColors} from '../../components/theme';
import type {Draft, LoadEvent, TankAssignment} from '../../core/records/types';
import {noteWords} from '../../core/session/noteWords';
import {roundedSum} from '../../core/session/roundedSum';
import {formatIn, fromUnit} from '../../core/units';
import SumLine from './SumLine';
import type {SummaryEdit} from './SummaryEditDialog';
import type {SessionNames} from './useSessionNames';

interface Props {
  tank: Draft<TankAssignment>;
  /** All of the session's. */
  tanks: Draft<TankAssignment>[];
  loads: Draft<LoadEvent>[];
  names: SessionNames;
  delivery: boolean;
  onEdit?: (edit: SummaryEdit) => void;
  children?: ReactNode;
}

/** One tank's amount as a sum whose figures add up as they are shown. */
const TankSum = ({
  tank,
  tanks,
  loads,
  names,
  delivery,
  onEdit,
  children,
}: Props): ReactElement => {
  const {outline} = useColors();
  const {tankIndex, startKg, endKg, notes} = tank;
  const {label, product, unit} = names.tanks[tankIndex];
  const own = loads.filter(load => load.tankIndex === tankIndex);
  const stepKg = fromUnit(unit.symbol === 'bu' ? 0.1 : 1, unit);
  const sum = roundedSum(tank, tanks, loads, stepKg);
  const show = (kg: number): string => formatIn(kg, unit).text;
  const noted = (on: string, kg: number | null): string | undefined =>
    noteWords(notes, on, kg ?? 0, show);
  const action = (
    icon: IconName,
    words: string,
    edit: SummaryEdit,
  ): {icon: IconName; label: string; onPress: () => void} | undefined =>
    onEdit && {icon, label: words, onPress: () => onEdit(edit)};
  return (
    <Card testID={`tank-sum-${tankIndex}`} style={styles.card}>
      <AppText variant="heading">
        {label} · {product?.name}
      </AppText>
      <SumLine
        label="Start"
        note={noted('start', startKg)}
        amount={startKg === null ? 'Not known' : show(sum.startKg)}
        action={action('pencil', `Change ${label} start weight`, {
          kind: 'start',
          tankIndex,
        })}
      />
      {own.length === 0 && <SumLine label="+ Fills" amount={show(0)} />}
      {own.map((load, index) => (
        <SumLine
          key={load.id}
          label={load.addedKg < 0 ? '− Unload' : '+ Fill'}
          detail={
            names.lotNameOf(load.lotId) +
            (load.viaTender
              ? ` · ${delivery ? 'from a machine' : 'tender'}`
              : '')
          }
          note={noted(load.id, load.addedKg)}
          amount={show(Math.abs(sum.loadsKg[index]))}
          action={action(
            'undo',
            `Take back ${label} ${load.addedKg < 0 ? 'unload' : 'fill'}`,
            {kind: 'load', load},
          )}
        />
      ))}
      <SumLine
        label="− End"
        note={noted('end', endKg)}
        amount={endKg === null ? 'Not known' : show(sum.endKg)}
        action={action('pencil', `Change ${label} end weight`, {
          kind: 'end',
          tankIndexes: [tankIndex],
        })}
      />
      <View style={[styles.rule, {backgroundColor: outline}]} />
      <SumLine
        strong
        note={delivery ? undefined : noted('applied', 0)}
        label={delivery ? 'Delivered' : 'Applied'}
        amount={endKg === null ? 'Not known' : show(sum.appliedKg)}
      />
      {!!unit.note && <AppText variant="caption">{unit.note}</AppText>}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0},
  rule: {height: 1, marginVertical: 4},
});

export default TankSum;
