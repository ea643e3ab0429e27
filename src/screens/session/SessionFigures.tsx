import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import {useSettings} from '../../contexts';
import {FLAG_WORDS, shownFlags} from '../../core/session/flags';
import type {SessionRecords} from '../../core/session/records';
import {sessionTotals, withAddedKg} from '../../core/session/totals';
import {areaUnitOf, formatIn, formatTyped} from '../../core/units';
import {useOverdrawing} from '../inventory/useOverdrawing';
import ProductTiles from './ProductTiles';
import SumLine from './SumLine';
import type {SummaryEdit} from './SummaryEditDialog';
import TankSum from './TankSum';
import type {SessionNames} from './useSessionNames';

const AREA_WORDS = {
  measured: 'As measured',
  typed: 'As typed',
  field: 'The whole field',
};

interface Props {
  records: SessionRecords;
  names: SessionNames;
  onEdit?: (edit: SummaryEdit) => void;
  /** Shown under a tank's sum. */
  renderUnderTank?: (tankIndex: number) => ReactNode;
}

/** A session's amounts, sums, area and flags, as the summary and the saved session both show them. */
const SessionFigures = ({
  records: {session, tanks, loads},
  names,
  onEdit,
  renderUnderTank,
}: Props): ReactElement => {
  const units = useSettings();
  const {delivery} = session;
  const {products, area, negative} = sessionTotals(
    session,
    withAddedKg(tanks, loads),
    names.field?.areaHa ?? Infinity,
  );
  const leavesOut =
    area.basis === 'measured' && tanks.some(tank => tank.unmeteredKg > 1);
  const flags = shownFlags(session, false, useOverdrawing(session));
  return (
    <>
      {negative && (
        <Banner
          tone="error"
          title={FLAG_WORDS.negative.label}
          message={FLAG_WORDS.negative.meaning}
        />
      )}
      {tanks.every(tank => tank.endKg !== null) && (
        <ProductTiles products={products} names={names} delivery={delivery} />
      )}
      {tanks.map(tank => (
        <TankSum
          key={tank.id}
          tank={tank}
          tanks={tanks}
          loads={loads}
          names={names}
          delivery={delivery}
          onEdit={onEdit}>
          {renderUnderTank?.(tank.tankIndex)}
        </TankSum>
      ))}
      {!delivery && Number.isFinite(area.areaHa) && (
        <Card style={styles.area}>
          <SumLine
            label="Area for the rate"
            detail={AREA_WORDS[area.basis]}
            amount={
              (area.basis === 'measured' ? formatIn : formatTyped)(
                area.areaHa,
                areaUnitOf(units),
              ).text
            }
            action={
              onEdit && {
                icon: 'pencil',
                label: 'Change area',
                onPress: () =>
                  onEdit({kind: 'area', typedHa: session.typedAreaHa}),
              }
            }
          />
          {leavesOut && (
            <AppText variant="caption">
              The rate leaves out what went on ground that was not measured.
            </AppText>
          )}
        </Card>
      )}
      {flags.map(flag => (
        <Banner
          key={flag}
          tone="warning"
          icon="flag"
          title={FLAG_WORDS[flag].label}
          message={FLAG_WORDS[flag].meaning}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({area: {gap: 0, paddingVertical: 8}});

export default SessionFigures;
