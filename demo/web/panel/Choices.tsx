import type {ReactElement} from 'react';

interface Props<Value> {
  label: string;
  options: [label: string, value: Value][];
  value: Value;
  onChange(value: Value): void;
}

const Choices = <Value,>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => (
  <div className="choices" role="group" aria-label={label}>
    {options.map(([text, option]) => (
      <button
        key={text}
        aria-pressed={option === value}
        onClick={() => onChange(option)}>
        {text}
      </button>
    ))}
  </div>
);

export default Choices;
