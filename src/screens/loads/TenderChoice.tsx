import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Segmented from '../../components/Segmented';

interface Props {
  /** The machine is itself a tender. */
  delivery: boolean;
  unloading: boolean;
  viaTender: boolean;
  onChange: (viaTender: boolean) => void;
}

/** Whether a load changes its lot's stock, or only passes between a tender and another machine. */
const TenderChoice = ({
  delivery,
  unloading,
  viaTender,
  onChange,
}: Props): ReactElement => {
  const way = unloading ? 'To' : 'From';
  return delivery && unloading ? (
    <AppText variant="caption" centered>
      What goes into another machine is delivered by itself. Do not record it
      here.
    </AppText>
  ) : (
    <Segmented
      label={`${way} where`}
      value={viaTender}
      onChange={onChange}
      options={[
        {value: false, label: `${way} stock`},
        {value: true, label: `${way} ${delivery ? 'a machine' : 'the tender'}`},
      ]}
    />
  );
};

export default TenderChoice;
