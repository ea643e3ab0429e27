import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import type {Action} from '../../components/useAction';

interface Props {
  onConfirm: Action;
  onCancel: () => void;
}

const DiscardDialog = (answers: Props): ReactElement => (
  <ConfirmDialog
    danger
    title="Discard this session?"
    message="It will count in no total. Its fills stay drawn from their lots. You can undo this."
    confirmLabel="Discard"
    {...answers}
  />
);

export default DiscardDialog;
