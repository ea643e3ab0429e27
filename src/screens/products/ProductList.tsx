import type {ReactElement} from 'react';
import {useSettings} from '../../contexts';
import {formatTyped, plainWeightUnit, targetWords} from '../../core/units';
import CatalogList from '../catalog/CatalogList';
import {capitalised} from '../../components/options';
import type {ScreenProps} from '../routes';

const ProductList = ({
  navigation,
}: ScreenProps<'ProductList'>): ReactElement => {
  const units = useSettings();
  return (
    <CatalogList
      table="products"
      title="Products"
      icon="sprout"
      emptyMessage="Add each seed and fertilizer that you put on, with its target rate."
      detailOf={product => [
        capitalised(product.kind),
        targetWords(product, units) ?? false,
        product.bushelWeightKg !== null &&
          `${formatTyped(product.bushelWeightKg, plainWeightUnit(units)).text}/bu`,
      ]}
      onEdit={id => navigation.navigate('ProductEdit', {id})}
    />
  );
};

export default ProductList;
