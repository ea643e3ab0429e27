import {useNavigation} from '@react-navigation/native';
import type {ButtonProps} from '../../components/ActionButton';
import type {Catalog} from '../../core/reports/report';
import {CATALOGS} from '../catalog/catalogs';

/** What is still missing before a field can be started, or null if nothing is. */
export function useFirstSteps(
  catalog?: Catalog,
): {title: string; actions: ButtonProps[]} | null {
  const navigation = useNavigation();
  const lacking = (['fields', 'products', 'equipment'] as const)
    .filter(
      table =>
        catalog && [...catalog[table].values()].every(each => each.deleted),
    )
    .map(table => CATALOGS[table]);
  const actions = lacking.map(({one, icon, editor}, index): ButtonProps => ({
    label: `Add ${one}`,
    icon,
    kind: index === 0 ? 'primary' : 'outline',
    onPress: () => navigation.navigate(editor, {}),
  }));
  const wanted = lacking.filter(each => each !== CATALOGS.equipment);
  const words = wanted.map(each => each.one).join(' and ') || 'your equipment';
  return actions.length ? {title: `Add ${words} to begin`, actions} : null;
}
