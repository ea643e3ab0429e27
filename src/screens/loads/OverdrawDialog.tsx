import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import type {Action} from '../../components/useAction';
import {useSettings} from '../../contexts';
import {lotTitle} from '../../core/inventory/lots';
import type {Overdraw} from '../../core/loads/overdraws';
import {formatWeight} from '../../core/units';
import {useCatalog} from '../session/useSessionNames';

interface Props {
  overdraws: Overdraw[];
  onConfirm: Action;
  onCancel: () => void;
}

const OverdrawDialog = ({overdraws, ...answers}: Props): ReactElement => {
  const units = useSettings();
  const products = useCatalog().data?.products;
  const lines = overdraws.map(({lot, kg}) => {
    const product = products?.get(lot.productId);
    const amount = formatWeight(Math.abs(kg), units, product).text;
    return `${amount} more than ${lotTitle(lot)} ${kg > 0 ? 'has left' : 'gave this tank'}.`;
  });
  return (
    <ConfirmDialog
      title={overdraws[0].kg > 0 ? 'Overdraw the lot?' : 'Add it to this lot?'}
      message={lines.join('\n')}
      cancelLabel="Go back"
      confirmLabel="Record anyway"
      {...answers}
    />
  );
};

export default OverdrawDialog;
