import type {ReactElement} from 'react';
import TextField, {type FieldProps} from './TextField';

const NumberField = (props: FieldProps): ReactElement => (
  <TextField
    inputMode="decimal"
    returnKeyType="done"
    selectTextOnFocus
    {...props}
  />
);

export default NumberField;
