import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionButton from './ActionButton';
import {useConfirm, type Question} from './ConfirmDialog';
import Page, {type PageProps} from './Page';
import type {Action} from './useAction';

export interface FormPageProps extends PageProps {
  /** Leaving then asks first. */
  dirty: boolean;
  /** The page goes back afterwards, unless this throws or resolves to false, as `form.submit` does for a bad field. */
  onSave: Action;
  /** Adds a delete button, which asks first. `check` throws the reason if the record must stay. The page goes back after deleting. */
  deletion?: Omit<Question, 'confirmLabel'> & {label: string; check?: Action};
}

export const NOT_SAVED = 'Not saved yet. Check the entries marked in red.';

const FormPage = (props: FormPageProps): ReactElement => {
  const {dirty, onSave, deletion, ...page} = props;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const done = useRef(false);

  usePreventRemove(dirty, ({data}) =>
    done.current
      ? navigation.dispatch(data.action)
      : confirm({
          danger: true,
          title: 'Discard your changes?',
          message: 'What you entered here has not been saved.',
          cancelLabel: 'Keep editing',
          confirmLabel: 'Discard',
          onConfirm: () => navigation.dispatch(data.action),
        }),
  );

  // The page stays on screen while it slides away, where a second tap must do nothing.
  const leaveAfter = (action: Action) => async (): Promise<void> => {
    if (done.current) {
      return;
    }
    if ((await action()) === false) {
      throw new Error(NOT_SAVED);
    }
    done.current = true;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Page
      {...page}
      onClose={navigation.goBack}
      action={{
        icon: 'check',
        label: 'Save',
        onPress: leaveAfter(onSave),
        disabled: !!page.pending,
      }}
      contentStyle={styles.form}>
      {page.children}
      {deletion && (
        <ActionButton
          kind="dangerOutline"
          icon="delete-outline"
          label={deletion.label}
          onPress={async () => {
            await deletion.check?.();
            const onConfirm = leaveAfter(deletion.onConfirm);
            confirm({
              ...deletion,
              danger: true,
              confirmLabel: 'Delete',
              onConfirm,
            });
          }}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({form: {gap: 18, paddingBottom: 24}});

export default FormPage;
