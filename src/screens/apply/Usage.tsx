import {Fragment, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import {useSettings} from '../../contexts';
import type {ProductView} from '../../core/session/view';
import {formatArea, formatWeight, type Units} from '../../core/units';
import type {SessionNames} from '../session/useSessionNames';
import {useRecording} from './useRecording';

interface UsageWords {
  name: string;
  used: string;
  range: string | null;
  toLoad: string | null;
  uneven: string | null;
}

function usageWords(
  view: ProductView,
  names: SessionNames,
  units: Units,
): UsageWords {
  const {productId, tankIndexes, usedKg, rangeHa, toLoadKg, estimate} = view;
  const product = names.productOf(productId);
  const uneven = estimate?.uneven;
  const toLoad =
    toLoadKg &&
    `Load ${formatWeight(toLoadKg, units, product).text} more to finish the field`;
  return {
    name: product?.name ?? '',
    used: formatWeight(usedKg, units, product).text,
    range: rangeHa === null ? null : formatArea(rangeHa, units).text,
    toLoad: toLoad === 0 ? 'Enough on board to finish the field' : toLoad,
    uneven: uneven
      ? `${names.tanks[tankIndexes[uneven.fasterTank]].label} is giving ${Math.round(100 * uneven.share)}% of the flow. Check the other for a blockage.`
      : null,
  };
}

/** For each product: what has been used, how far the rest will go, and what the field still needs. */
const Usage = ({names}: {names: SessionNames}): ReactElement => {
  const units = useSettings();
  const products =
    useRecording(({view}) =>
      view.products.map(product => usageWords(product, names, units)),
    ) ?? [];
  const delivery = useRecording(({view}) => view.session.delivery);
  const several = products.length > 1;
  const verb = delivery ? 'Delivered' : 'Used';
  return (
    <>
      {products.map(({name, used, range, toLoad, uneven}, index) => (
        <Fragment key={index}>
          {!!uneven && (
            <Banner
              tone="warning"
              icon="scale-balance"
              title="Tanks are draining unevenly"
              message={uneven}
            />
          )}
          <Row>
            <StatTile
              testID="used"
              value={used}
              label={
                several
                  ? `${name} ${verb.toLowerCase()}`
                  : `${verb} this session`
              }
            />
            {range !== null && (
              <StatTile
                value={range}
                label={
                  names.tanks.length > products.length
                    ? 'Left in the tanks'
                    : 'Left in the tank'
                }
              />
            )}
          </Row>
          {!!toLoad && (
            <AppText color="secondaryText" centered>
              {toLoad}
            </AppText>
          )}
        </Fragment>
      ))}
    </>
  );
};

export default Usage;
