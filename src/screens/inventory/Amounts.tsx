import type {ReactElement} from 'react';
import Box from '../../components/Box';
import FigureLine from '../../components/FigureLine';
import {formatIn, type Unit} from '../../core/units';

interface Props {
  lines: [label: string, kg: number][];
  unit: Unit;
}

/** The lines that come to more than nothing. */
const Amounts = ({lines, unit}: Props): ReactElement => (
  <Box>
    {lines.map(([label, kg], index) => {
      const amount = {...formatIn(kg, unit), note: undefined};
      return (
        amount.number !== '0' && (
          <FigureLine key={index} label={label} amount={amount} />
        )
      );
    })}
  </Box>
);

export default Amounts;
