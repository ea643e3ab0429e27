import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import FigureLine from '../../components/FigureLine';
import Tags from '../../components/Tags';
import {useSettings} from '../../contexts';
import {describeBalance, isLow} from '../../core/inventory/lots';
import {
  formatIn,
  formatTyped,
  plainWeightUnit,
  productWeightUnit,
  seedsPer,
} from '../../core/units';
import type {SavedLot} from '../../database/lots';

const LotFigures = ({
  balance,
  product,
}: Omit<SavedLot, 'used'>): ReactElement => {
  const units = useSettings();
  const {lot, loadedKg, remainingKg, overdrawnKg} = balance;
  const unit = productWeightUnit(units, product);
  // Whole kilograms were not typed as pounds, so their pounds have no digits to keep.
  const format = Number.isInteger(lot.purchasedKg) ? formatIn : formatTyped;
  const purchased = {...format(lot.purchasedKg, unit), note: undefined};
  const size =
    lot.seedsPerKg &&
    formatTyped(lot.seedsPerKg, seedsPer(plainWeightUnit(units)));
  const label = overdrawnKg > 0 ? 'Overdrawn' : 'Less than 10% left';
  const marked = overdrawnKg > 0 || (remainingKg > 0 && isLow(balance));
  return (
    <>
      <AppText variant="heading" color="figure">
        {describeBalance(
          balance,
          kg => (loadedKg ? formatIn(kg, unit) : purchased).text,
        )}
      </AppText>
      <Box>
        <FigureLine label="Purchased" amount={purchased} />
        <FigureLine label="Loaded" amount={formatIn(loadedKg, unit)} />
        {!!size && <FigureLine label="Seed size" amount={size} />}
      </Box>
      <Tags tags={[marked && {label, icon: 'alert', warning: true}]} />
    </>
  );
};

export default LotFigures;
