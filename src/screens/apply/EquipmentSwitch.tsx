import type {ReactElement} from 'react';
import {View} from 'react-native';
import Labelled from '../../components/Labelled';
import {optionsByName} from '../../components/options';
import Picker from '../../components/Picker';
import {useFarm, useStored} from '../../contexts';
import {listByName} from '../../database/catalog';

/** Moves this phone to another machine's scale, if the farm has another. */
const EquipmentSwitch = ({
  selectedId,
}: {
  selectedId: string;
}): ReactElement | null => {
  const {scale} = useFarm();
  const all =
    useStored('equipmentByName', ['equipment'], database =>
      listByName(database, 'equipment'),
    ).data ?? [];
  return all.length > 1 ? (
    <Labelled label="Equipment">
      <View>
        <Picker
          label="Equipment"
          options={optionsByName(all)}
          value={selectedId}
          onChange={id => scale.select(id)}
        />
      </View>
    </Labelled>
  ) : null;
};

export default EquipmentSwitch;
