import {useNavigation} from '@react-navigation/native';
import type {ButtonProps} from '../../components/ActionButton';
import type {Catalog} from '../../core/reports/report';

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

interface FirstSteps {
  title: string;
  actions: ButtonProps[];
}

/** What is still missing before a field can be started, or null if nothing is. */
export function useFirstSteps(catalog?: Catalog): FirstSteps | null {
  const navigation = useNavigation();
  const lacks = (table: (typeof STEPS)[number]['table']): boolean =>
    !!catalog && [...catalog[table].values()].every(record => record.deleted);
  const actions = STEPS.filter(({table}) => lacks(table)).map(
    ({label, icon, screen}, index): ButtonProps => ({
      label,
      icon,
      kind: index === 0 ? 'primary' : 'outline',
      onPress: () => navigation.navigate(screen, {}),
    }),
  );
  const wanted = [
    lacks('fields') && 'a field',
    lacks('products') && 'a product',
  ]
    .filter(Boolean)
    .join(' and ');
  return actions.length
    ? {title: `Add ${wanted || 'your equipment'} to begin`, actions}
    : null;
}
