import {useState, type ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import TextField, {type FieldProps} from '../../components/TextField';

const PasswordField = (
  props: Omit<FieldProps, 'label'> & {label?: string},
): ReactElement => {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoComplete="current-password"
      right={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
