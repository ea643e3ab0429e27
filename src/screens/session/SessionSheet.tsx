import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useStored} from '../../contexts';
import {FLAG_WORDS, shownFlags} from '../../core/session/flags';
import {sessionTotals, withAddedKg} from '../../core/session/totals';
import {overdrawingSessionIds} from '../../database/lots';
import {TRACED_TABLES} from '../../database/lotTrace';
import FieldCard from './FieldCard';
import ProductTiles from './ProductTiles';
import TankSum from './TankSum';
import type {NamedSession} from './useSessionNames';

/** A session's amounts, sums, area and flags, on the summary and once it is saved. While `editable`, a tap on a line changes it. */
const SessionSheet = (
  props: NamedSession & {editable: boolean},
): ReactElement => {
  const {session, tanks, loads} = props.records;
  const {products, area, negative} = sessionTotals(
    session,
    withAddedKg(tanks, loads),
    props.names.fieldOf(session.fieldId)?.areaHa ?? Infinity,
  );
  const overdrawing = useStored(
    ['overdrawing', session.startedAt],
    [...TRACED_TABLES, 'lots'],
    database => overdrawingSessionIds(database, session.startedAt),
  ).data?.has(session.id);
  const flags = shownFlags(session, negative, overdrawing).map(flag => (
    <Banner
      key={flag}
      tone={flag === 'negative' ? 'error' : 'warning'}
      icon="flag"
      title={FLAG_WORDS[flag].label}
      message={FLAG_WORDS[flag].meaning}
    />
  ));
  return (
    <>
      {negative && flags}
      {tanks.every(tank => tank.endKg !== null) &&
        products.map(total => (
          <ProductTiles key={total.productId} {...props} total={total} />
        ))}
      {tanks.map(tank => (
        <TankSum key={tank.id} {...props} tankIndex={tank.tankIndex} />
      ))}
      <FieldCard {...props} area={area} />
      {!negative && flags}
    </>
  );
};

export default SessionSheet;
