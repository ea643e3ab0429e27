import type {ReactElement, ReactNode} from 'react';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Dialog from './Dialog';
import Row from './Row';
import type {Action} from './useAction';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Close the dialog at its end, so that a failure is still shown here. */
  onConfirm: Action;
  onCancel: () => void;
  children?: ReactNode;
}

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement => (
  <Dialog
    title={title}
    onClose={onCancel}
    footer={
      <Row>
        <ActionButton kind="outline" label={cancelLabel} onPress={onCancel} />
        <ActionButton
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </Row>
    }>
    {!!message && <AppText centered>{message}</AppText>}
    {children}
  </Dialog>
);

export default ConfirmDialog;
