import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import TextField from '../../components/TextField';
import {TARGET} from '../../components/theme';
import Touchable from '../../components/Touchable';
import {useAction} from '../../components/useAction';
import {useForm} from '../../components/useForm';
import {useAccount, useAccountState} from '../../contexts';
import {
  emailInput,
  MIN_PASSWORD_LENGTH,
  newPasswordInput,
  passwordInput,
  serverUrlInput,
} from '../../core/forms';
import ForgottenPassword from './ForgottenPassword';
import PasswordField from './PasswordField';
import PrivacyLink from './PrivacyLink';

const SignInForm = ({refusal}: {refusal: ReactNode}): ReactElement => {
  const account = useAccount();
  const lastServerUrl = useAccountState(state => state.serverUrl);
  const [isNew, setIsNew] = useState(false);
  const [changingServer, setChangingServer] = useState(false);
  const passwordBox = useRef<TextInput>(null);
  const form = useForm({
    email: emailInput,
    password: isNew ? newPasswordInput : passwordInput,
    serverUrl: serverUrlInput(lastServerUrl, account.devices.network.httpsOnly),
  });
  const {run, busy} = useAction(
    form.submit(credentials =>
      account.signIn(isNew ? 'signup' : 'login', credentials),
    ),
  );
  const {serverUrl} = form.values;

  return (
    <>
      <TextField
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordBox.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={passwordBox}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        returnKeyType="go"
        onSubmitEditing={run}
        {...form.field('password')}
      />
      {(changingServer || !lastServerUrl) && (
        <TextField
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          hint={
            serverUrl?.startsWith('http:')
              ? `${serverUrl} is not encrypted. Use it only on your own network.`
              : serverUrl
          }
          {...form.field('serverUrl')}
        />
      )}
      {refusal}
      <ActionButton
        label={isNew ? 'Create account' : 'Sign in'}
        busy={busy}
        onPress={run}
        style={styles.submit}
      />
      <View>
        <ActionButton
          kind="link"
          label={isNew ? 'I already have an account' : 'New here? Sign up'}
          onPress={() => setIsNew(!isNew)}
        />
        {isNew ? <PrivacyLink /> : <ForgottenPassword />}
        {!changingServer && !!lastServerUrl && (
          <Touchable
            aria-label="Change server"
            onPress={() => setChangingServer(true)}
            style={styles.server}>
            <AppText variant="caption" centered>
              {`Server: ${lastServerUrl.replace(/^https?:\/\//, '')} · `}
              <AppText variant="caption" color="primary" style={styles.change}>
                Change
              </AppText>
            </AppText>
          </Touchable>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  submit: {marginTop: 8},
  server: {minHeight: TARGET, justifyContent: 'center'},
  change: {fontWeight: 'bold', textDecorationLine: 'underline'},
});

export default SignInForm;
