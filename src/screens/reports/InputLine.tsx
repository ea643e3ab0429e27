import type {ReactElement} from 'react';
import {useSettings} from '../../contexts';
import type {Product} from '../../core/records/types';
import {nameOf} from '../../core/reports/report';
import {formatRate, formatWeight} from '../../core/units';
import FigureLine from '../../components/FigureLine';

interface Props {
  product: Product | undefined;
  kg: number;
  /** NaN where there is no area to divide by. */
  rateKgPerHa: number;
  targetRateKgPerHa: number | null;
  remark?: string | false;
}

/** A product's amount, with its rate beside its target. */
const InputLine = ({
  product,
  kg,
  rateKgPerHa,
  targetRateKgPerHa,
  remark = false,
}: Props): ReactElement => {
  const units = useSettings();
  const rates = [
    formatRate(rateKgPerHa, units, product).text,
    targetRateKgPerHa !== null &&
      `target ${formatRate(targetRateKgPerHa, units, product).number}`,
  ];
  return (
    <FigureLine
      label={nameOf(product)}
      amount={formatWeight(kg, units, product)}
      details={[...(isNaN(rateKgPerHa) ? [] : rates), remark]}
    />
  );
};

export default InputLine;
