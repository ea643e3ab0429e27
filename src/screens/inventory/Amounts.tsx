import type {ReactElement} from 'react';
import {View} from 'react-native';
import FigureLine from '../../components/FigureLine';
import {formatIn, type Unit} from '../../core/units';

interface Props {
  lines: [label: string, kg: number][];
  unit: Unit;
}

/** The lines that come to more than nothing. */
const Amounts = ({lines, unit}: Props): ReactElement => (
  <View>
    {lines.map(([label, kg], index) => {
      const amount = {...formatIn(kg, unit), note: undefined};
      return (
        amount.text !== formatIn(0, unit).text && (
          <FigureLine key={index} label={label} amount={amount} />
        )
      );
    })}
  </View>
);

export default Amounts;
