import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Choice from '../../components/Choice';

interface Props {
  /** The machine is itself a tender. */
  delivery: boolean;
  unloading: boolean;
  viaTender: boolean;
  onPick: (pick: {viaTender: boolean}) => void;
}

/** Whether a load changes its lot's stock, or only passes between a tender and another machine. */
const TenderChoice = (props: Props): ReactElement => {
  const {delivery, unloading} = props;
  const way = unloading ? 'To' : 'From';
  return delivery && unloading ? (
    <AppText variant="caption" centered>
      Do not record here what goes into another machine. That is delivered.
    </AppText>
  ) : (
    <Choice
      bare
      label={`${way} where`}
      value={props.viaTender}
      onChange={viaTender => props.onPick({viaTender})}
      options={[
        {value: false, label: `${way} stock`},
        {value: true, label: `${way} ${delivery ? 'a machine' : 'the tender'}`},
      ]}
    />
  );
};

export default TenderChoice;
