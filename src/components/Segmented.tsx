import type {ReactElement} from 'react';
import Choice from './Choice';
import type {OptionsProps} from './options';

const Segmented = <Value,>(choice: OptionsProps<Value>): ReactElement => (
  <Choice bare {...choice} />
);

export default Segmented;
