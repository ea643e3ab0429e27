import type {ReactElement} from 'react';
import {useSettings} from '../../contexts';
import {formatCount, formatTyped, lengthUnitOf} from '../../core/units';
import CatalogList from '../catalog/CatalogList';
import {capitalised} from '../../components/options';
import type {ScreenProps} from '../routes';

const EquipmentList = ({
  navigation,
}: ScreenProps<'EquipmentList'>): ReactElement => {
  const lengthUnit = lengthUnitOf(useSettings());
  return (
    <CatalogList
      table="equipment"
      title="Equipment"
      icon="tractor-variant"
      emptyMessage="Add a planter, drill, tender or spreader, then pair its scale."
      detailOf={({type, tankCount, widthM, scaleId}) => [
        capitalised(type),
        formatCount(tankCount, 'tank'),
        widthM !== null && formatTyped(widthM, lengthUnit).text,
        scaleId === null && 'No scale',
      ]}
      onEdit={id => navigation.navigate('EquipmentEdit', {id})}
    />
  );
};

export default EquipmentList;
