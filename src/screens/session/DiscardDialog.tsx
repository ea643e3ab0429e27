import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import type {Action} from '../../components/useAction';

interface Props {
  fieldName: string;
  onConfirm: Action;
  onCancel: () => void;
}

const DiscardDialog = ({fieldName, ...answers}: Props): ReactElement => (
  <ConfirmDialog
    danger
    title={`Discard this session on ${fieldName}?`}
    message="It will count in no total. Confirmed fills stay drawn from their lots. You can undo this."
    confirmLabel="Discard"
    {...answers}
  />
);

export default DiscardDialog;
