import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ButtonProps} from '../../components/ActionButton';
import {useStored} from '../../contexts';
import {listByName} from '../../database/catalog';

const STEPS = [
  {
    table: 'fields',
    label: 'Add a field',
    icon: 'land-fields',
    screen: 'FieldEdit',
  },
  {
    table: 'products',
    label: 'Add a product',
    icon: 'seed',
    screen: 'ProductEdit',
  },
  {
    table: 'equipment',
    label: 'Add equipment',
    icon: 'tractor',
    screen: 'EquipmentEdit',
  },
] as const;

export interface FirstSteps {
  query: UseQueryResult<number[]>;
  title: string;
  /** What is still missing before a field can be started. */
  actions: ButtonProps[];
  equipmentCount: number;
}

export function useFirstSteps(): FirstSteps {
  const navigation = useNavigation();
  const tables = STEPS.map(step => step.table);
  const query = useStored('catalogCounts', tables, database =>
    Promise.all(
      tables.map(async table => (await listByName(database, table)).length),
    ),
  );
  const counts = query.data ?? [];
  const [fieldCount, productCount, equipmentCount = 0] = counts;
  const wanted = [!fieldCount && 'a field', !productCount && 'a product']
    .filter(Boolean)
    .join(' and ');
  return {
    query,
    equipmentCount,
    title: `Add ${wanted || 'your equipment'} to begin`,
    actions: STEPS.filter((_, index) => counts[index] === 0).map(
      ({label, icon, screen}, index) => ({
        label,
        icon,
        kind: index === 0 ? 'primary' : 'outline',
        onPress: () => navigation.navigate(screen, {}),
      }),
    ),
  };
}
