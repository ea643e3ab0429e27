import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Icon from '../../components/Icon';
import {useColors} from '../../components/theme';
import {useStored} from '../../contexts';
import {PLOT_COLUMNS, plotColumns} from '../../core/session/plot';
import type {SessionRecords} from '../../core/session/records';
import {formatIn} from '../../core/units';
import {readSpacedSamples} from '../../database/sessions';
import type {NamedSession} from './useSessionNames';

const HEIGHT = 96;
const MARK_SIZE = 16;

interface Props extends NamedSession {
  tankIndex: number;
  /** Drawn as a line. */
  cutAt?: number;
}

/** A time within a saved session, with its day if the session has several. */
export const timeIn = ({session}: SessionRecords, at: number): string =>
  isSameDay(session.startedAt, session.finishedAt!)
    ? format(at, 'HH:mm')
    : format(at, 'd MMM, HH:mm');

/** A tank's weight over a saved session. A step up with no arrow over it is a fill that was not recorded. */
const WeightPlot = (props: Props): ReactElement | null => {
  const {records, names, tankIndex, cutAt} = props;
  const {id, startedAt, finishedAt} = records.session;
  const {unit} = names.tanks[tankIndex];
  const {surface, trough, outline, primary, text} = useColors();
  const samples = useStored(
    ['samples', id, startedAt, finishedAt],
    ['samples'],
    database => readSpacedSamples(database, records.session, PLOT_COLUMNS),
  ).data;
  const columns = plotColumns(records, samples ?? [], tankIndex);
  const weightsKg = columns.flatMap(column => column.kg ?? []);
  const topKg = Math.max(...weightsKg);
  if (topKg <= 0) {
    return null;
  }
  // A road shows as a flat stretch only once the weight that stayed is left out.
  const lowKg = cutAt ? Math.min(...weightsKg) : 0;
  const baseKg = Math.max(0, lowKg - 0.1 * (topKg - lowKg) - 1);
  const heightOf = (kg: number): number =>
    (HEIGHT * Math.max(0, kg - baseKg)) / (topKg - baseKg);
  const columnMs = (finishedAt! - startedAt) / columns.length;
  const cutColumn = cutAt && Math.floor((cutAt - startedAt) / columnMs);
  const range = `${formatIn(baseKg, unit).number} to ${formatIn(topKg, unit).text}`;
  return (
    <View
      testID="weight-plot"
      accessible
      role="img"
      aria-label={`Weight over time, ${range}`}>
      <Box row wrap spread style={styles.legend}>
        <AppText variant="caption">{range}</AppText>
        <AppText variant="caption">Arrow: fill · Grey: paused</AppText>
      </Box>
      <View style={[styles.columns, {backgroundColor: surface}]}>
        {columns.map(({kg, paused, loadedKg}, index) => (
          <View
            key={index}
            style={[
              styles.column,
              paused && {backgroundColor: trough},
              {
                borderBottomWidth: heightOf(kg ?? 0),
                borderBottomColor: paused ? outline : primary,
              },
              index === cutColumn && [styles.cut, {backgroundColor: text}],
            ]}>
            {loadedKg !== 0 && (
              <Icon
                name={loadedKg > 0 ? 'arrow-down-bold' : 'arrow-up-bold'}
                size={MARK_SIZE}
                color="text"
                style={styles.mark}
              />
            )}
          </View>
        ))}
      </View>
      <Box row wrap spread>
        <AppText variant="caption">{timeIn(records, startedAt)}</AppText>
        <AppText variant="caption">{timeIn(records, finishedAt!)}</AppText>
      </Box>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {marginTop: 8},
  columns: {flexDirection: 'row', paddingTop: MARK_SIZE + 4},
  column: {flex: 1, height: HEIGHT, alignItems: 'center'},
  mark: {position: 'absolute', top: -MARK_SIZE - 2, width: MARK_SIZE},
  cut: {borderBottomWidth: 0, marginHorizontal: 3},
});

export default WeightPlot;
