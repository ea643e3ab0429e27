import type {ReactElement} from 'react';
import TextField, {type FieldProps} from './TextField';

const DateField = (props: FieldProps): ReactElement => (
  <TextField hint="Such as 12 Mar 2027 or 2027-03-12" {...props} />
);

export default DateField;
