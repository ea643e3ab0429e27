import type {Draw} from '../../core/loads/draws';
import type {OfferView} from '../../core/session/view';
import {formatIn, type Unit} from '../../core/units';
import type {SessionNames, TankNames} from '../session/useSessionNames';

export const signedAmount = (kg: number, unit: Unit): string =>
  `${kg < 0 ? '−' : '+'}${formatIn(Math.abs(kg), unit).text}`;

/** "Left +800 kg" */
export const offerWords = (
  {tankIndex, kg}: OfferView,
  tanks: TankNames[],
): string =>
  `${tanks[tankIndex].label} ${signedAmount(kg, tanks[tankIndex].unit)}`;

export const overdrawWords = (all: Draw[], names: SessionNames): string =>
  all
    .map(
      ({lot, kg}) =>
        `${names.weightOf(Math.abs(kg), lot.productId)} more than ${names.lotNameOf(lot.id)} ${kg > 0 ? 'has left' : 'gave this tank'}.`,
    )
    .join('\n');
