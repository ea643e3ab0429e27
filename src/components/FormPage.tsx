import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import ConfirmDialog from './ConfirmDialog';
import DeleteButton, {type DeleteProps} from './DeleteButton';
import Page from './Page';
import Pending, {type PendingQuery} from './Pending';
import type {Action} from './useAction';

interface Props {
  title: string;
  /** Leaving then asks first. */
  dirty: boolean;
  /** The page goes back afterwards, unless this throws or resolves to false, as `form.submit` does for a bad field. */
  onSave: Action;
  /** Adds a delete button at the end. The page goes back after deleting. */
  deletion?: DeleteProps;
  /** A query that has not brought the record yet. It is shown in place of the form. */
  pending?: PendingQuery;
  children: ReactNode;
}

export const NOT_SAVED = 'Not saved yet. Check the entries marked in red.';

const FormPage = ({
  title,
  dirty,
  onSave,
  deletion,
  pending,
  children,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const done = useRef(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty, ({data}) =>
    done.current ? navigation.dispatch(data.action) : setHeldExit(data.action),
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
      title={title}
      onClose={navigation.goBack}
      action={{
        icon: 'check',
        label: 'Save',
        onPress: leaveAfter(onSave),
        disabled: !!pending,
      }}
      contentStyle={styles.form}>
      {pending ? <Pending query={pending} /> : children}
      {deletion && (
        <DeleteButton {...deletion} onDelete={leaveAfter(deletion.onDelete)} />
      )}
      {heldExit && (
        <ConfirmDialog
          danger
          title="Discard your changes?"
          message="What you entered here has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={() => setHeldExit(null)}
          onConfirm={() => {
            setHeldExit(null);
            navigation.dispatch(heldExit);
          }}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  form: {gap: 18, paddingBottom: 24},
});

export default FormPage;
