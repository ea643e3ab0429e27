import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useColors} from '../../components/theme';
import type {SessionRecords} from '../../core/session/records';
import {plotColumns, type PlotSample} from '../../core/session/plot';
import {formatIn, type Unit} from '../../core/units';

const COLUMNS = 72;
const HEIGHT = 96;
const MARK_SIZE = 16;

interface Props {
  records: SessionRecords;
  samples: PlotSample[];
  tankIndex: number;
  unit: Unit;
  /** Drawn as a line. */
  cutAt?: number;
}

/** The pattern for a time within a session. */
export const clockOf = ({
  startedAt,
  finishedAt,
}: SessionRecords['session']): string =>
  isSameDay(startedAt, finishedAt ?? startedAt) ? 'HH:mm' : 'd MMM, HH:mm';

/** A tank's weight over time. A step up with no arrow over it is a fill that was not recorded. */
const WeightPlot = ({
  records,
  samples,
  tankIndex,
  unit,
  cutAt,
}: Props): ReactElement | null => {
  const colors = useColors();
  const columns = plotColumns(records, samples, tankIndex, COLUMNS);
  const topKg = Math.max(...columns.map(column => column.kg ?? 0));
  if (topKg <= 0) {
    return null;
  }
  const {startedAt, finishedAt} = records.session;
  const clock = clockOf(records.session);
  // A road shows as a flat stretch only once the weight that stayed is left out.
  const lowKg =
    cutAt === undefined
      ? 0
      : Math.min(...columns.map(column => column.kg ?? topKg));
  const baseKg = Math.max(0, lowKg - 0.1 * (topKg - lowKg) - 1);
  const top = formatIn(topKg, unit).text;
  return (
    <View
      testID="weight-plot"
      accessible
      role="img"
      aria-label={`Weight over time, up to ${top}`}
      style={styles.plot}>
      <View style={styles.legend}>
        <AppText variant="caption" style={styles.top}>
          {formatIn(baseKg, unit).number} to {top}
        </AppText>
        <Icon name="arrow-down-bold" size={MARK_SIZE} color={colors.text} />
        <AppText variant="caption">Fill</AppText>
        <View style={[styles.swatch, {backgroundColor: colors.outline}]} />
        <AppText variant="caption">Paused</AppText>
      </View>
      <View style={[styles.columns, {backgroundColor: colors.surface}]}>
        {columns.map(({kg, paused}, index) => (
          <View
            key={index}
            style={[styles.column, paused && {backgroundColor: colors.trough}]}>
            <View
              style={{
                height:
                  (HEIGHT * Math.max(0, (kg ?? 0) - baseKg)) / (topKg - baseKg),
                backgroundColor: paused ? colors.outline : colors.primary,
              }}
            />
          </View>
        ))}
        {columns.map(
          ({loadedKg}, index) =>
            loadedKg !== 0 && (
              <Icon
                key={index}
                name={loadedKg > 0 ? 'arrow-down-bold' : 'arrow-up-bold'}
                size={MARK_SIZE}
                color={colors.text}
                style={[
                  styles.mark,
                  {left: `${(100 * (index + 0.5)) / COLUMNS}%`},
                ]}
              />
            ),
        )}
        {cutAt !== undefined && (
          <View
            style={[
              styles.cut,
              {
                left: `${(100 * (cutAt - startedAt)) / (finishedAt! - startedAt)}%`,
                backgroundColor: colors.text,
                borderColor: colors.surface,
              },
            ]}
          />
        )}
      </View>
      <View style={styles.times}>
        <AppText variant="caption">{format(startedAt, clock)}</AppText>
        <AppText variant="caption">
          {finishedAt === null ? '' : format(finishedAt, clock)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: {marginTop: 10, gap: 2},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
  top: {flexGrow: 1},
  swatch: {width: 12, height: 12, marginLeft: 8},
  columns: {flexDirection: 'row', height: HEIGHT + MARK_SIZE + 4},
  column: {flex: 1, justifyContent: 'flex-end'},
  mark: {position: 'absolute', top: 1, marginLeft: -MARK_SIZE / 2},
  cut: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 8,
    marginLeft: -4,
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
  times: {flexDirection: 'row', justifyContent: 'space-between'},
});

export default WeightPlot;
