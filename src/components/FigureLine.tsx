import type {ReactElement} from 'react';
import type {Quantity} from '../core/units';
import AppText from './AppText';
import Box from './Box';
import {GAP} from './theme';

interface Props {
  label: string;
  amount: Quantity;
}

/** A line of a card: what it is, how much, and any note on its unit. */
const FigureLine = ({label, amount}: Props): ReactElement => (
  <Box>
    <Box row spread gap={GAP}>
      <AppText shrink>{label}</AppText>
      <AppText variant="strong">{amount.text}</AppText>
    </Box>
    {!!amount.note && <AppText variant="caption">{amount.note}</AppText>}
  </Box>
);

export default FigureLine;
