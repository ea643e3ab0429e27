import type {ReactElement} from 'react';
import {useSettings} from '../../contexts';
import {areaUnitOf, formatTyped} from '../../core/units';
import CatalogList from '../catalog/CatalogList';
import type {ScreenProps} from '../routes';

const FieldList = ({navigation}: ScreenProps<'FieldList'>): ReactElement => {
  const areaUnit = areaUnitOf(useSettings());
  return (
    <CatalogList
      table="fields"
      title="Fields"
      icon="land-fields"
      emptyMessage="Add the fields that you plant or spread. A name and an area are enough."
      detailOf={field => [
        formatTyped(field.areaHa, areaUnit).text,
        field.lat !== null && 'Pinned',
      ]}
      onEdit={id => navigation.navigate('FieldEdit', {id})}
    />
  );
};

export default FieldList;
