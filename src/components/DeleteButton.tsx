import {useState, type ReactElement} from 'react';
import ActionButton from './ActionButton';
import ConfirmDialog from './ConfirmDialog';
import type {Action} from './useAction';

export interface DeleteProps {
  /** "Delete field" */
  label: string;
  /** "Delete North 160?" */
  question: string;
  message?: string;
  /** Runs before the question. It throws the reason if the record must stay. */
  check?: Action;
  onDelete: Action;
}

/** Asks, then deletes. */
const DeleteButton = ({
  label,
  question,
  message,
  check,
  onDelete,
}: DeleteProps): ReactElement => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        kind="dangerOutline"
        icon="delete-outline"
        label={label}
        onPress={async () => {
          await check?.();
          setAsking(true);
        }}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={question}
          message={message}
          confirmLabel="Delete"
          onCancel={() => setAsking(false)}
          onConfirm={async () => {
            await onDelete();
            setAsking(false);
          }}
        />
      )}
    </>
  );
};

export default DeleteButton;
