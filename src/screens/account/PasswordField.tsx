import {useState, type ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import TextField, {type FieldProps} from '../../components/TextField';
import {MIN_PASSWORD_LENGTH} from '../../core/forms';

type Props = FieldProps & {isNew?: boolean};

const PasswordField = ({isNew, ...field}: Props): ReactElement => {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      right={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
};

export default PasswordField;
