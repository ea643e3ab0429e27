import type {ReactElement} from 'react';
import Choice from './Choice';
import type {OptionsProps} from './options';

const Chips = <Value,>(
  choice: OptionsProps<Value> & {across?: number},
): ReactElement => <Choice kind="chips" {...choice} />;

export default Chips;
