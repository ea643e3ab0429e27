import type {ReactElement} from 'react';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

const Toggle = ({label, on, onChange}: Props): ReactElement => (
  <label>
    <input
      type="checkbox"
      checked={on}
      onChange={event => onChange(event.target.checked)}
    />
    {label}
  </label>
);

export default Toggle;
