import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {View, type TextInput} from 'react-native';
import ActionButton from '../../components/ActionButton';
import TextField from '../../components/TextField';
import {useAction} from '../../components/useAction';
import {useForm} from '../../components/useForm';
import {useAccount, useAccountState} from '../../contexts';
import {
  emailInput,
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
  const [changingServer, setChangingServer] = useState(!lastServerUrl);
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
        label="Password"
        isNew={isNew}
        returnKeyType="go"
        onSubmitEditing={run}
        {...form.field('password')}
      />
      {changingServer && (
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
      />
      <View>
        <ActionButton
          kind="link"
          label={isNew ? 'I already have an account' : 'New here? Sign up'}
          onPress={() => setIsNew(!isNew)}
        />
        {isNew ? <PrivacyLink /> : <ForgottenPassword />}
        {!changingServer && (
          <ActionButton
            kind="link"
            label={`Server: ${lastServerUrl.replace(/^https?:\/\//, '')} · Change`}
            accessibilityLabel="Change server"
            onPress={() => setChangingServer(true)}
          />
        )}
      </View>
    </>
  );
};

export default SignInForm;
