import type {ReactElement} from 'react';
import {View} from 'react-native';
import Labelled from '../../components/Labelled';
import {useFarm, useStored} from '../../contexts';
import {listByName} from '../../database/catalog';
import Picker from '../../components/Picker';

/** Moves this phone to another machine's scale. */
const EquipmentSwitch = ({selectedId}: {selectedId: string}): ReactElement => {
  const {scale} = useFarm();
  const all =
    useStored('equipmentByName', ['equipment'], database =>
      listByName(database, 'equipment'),
    ).data ?? [];
  return (
    <Labelled label="Equipment">
      <View>
        <Picker
          label="Equipment"
          options={all.map(({id, name}) => ({value: id, label: name}))}
          value={selectedId}
          onChange={id => scale.select(id)}
        />
      </View>
    </Labelled>
  );
};

export default EquipmentSwitch;
