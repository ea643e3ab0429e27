import {useState, type ReactNode} from 'react';
import {useDialog, type DialogProps} from './Dialog';
import type {Action} from './useAction';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog must stay open until this ends, so that it can show a failure. */
  onConfirm: Action;
  children?: ReactNode;
}

type Props = Question & {onCancel: () => void};

const dialogOf = ({onConfirm, onCancel, ...question}: Props): DialogProps => ({
  ...question,
  onClose: onCancel,
  buttons: [
    {
      label: question.cancelLabel ?? 'Cancel',
      kind: 'outline',
      onPress: onCancel,
    },
    {
      label: question.confirmLabel,
      kind: question.danger ? 'danger' : 'primary',
      onPress: onConfirm,
    },
  ],
});

/** Gives a function that asks a question. Its dialog closes once it is answered, unless `onConfirm` fails. */
export function useConfirm(): (question: Question) => void {
  const [question, ask] = useState<Question | null>(null);
  const onCancel = (): void => ask(null);
  const onConfirm = async (): Promise<void> => {
    await question?.onConfirm();
    ask(null);
  };
  useDialog(question && dialogOf({...question, onConfirm, onCancel}));
  return ask;
}

/** For a question with a form in it. Render it only while it is wanted. */
const ConfirmDialog = (props: Props): null => useDialog(dialogOf(props));

export default ConfirmDialog;
