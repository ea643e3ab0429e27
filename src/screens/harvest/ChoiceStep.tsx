import {useState, type ReactElement} from 'react';
import ChoiceCard from '../../components/ChoiceCard';
import StepPage from '../../components/StepPage';
import type {Answers, ChoiceQuestion} from '../../core/harvest/questions';
import type {StepFrame} from './stepFrame';

interface Props extends ChoiceQuestion {
  frame: StepFrame;
  onAnswer: (answer: Answers) => void;
}

const ChoiceStep = ({
  frame,
  kind,
  text,
  choices,
  onAnswer,
}: Props): ReactElement => {
  const [chosen, setChosen] = useState<string | number>();
  return (
    <StepPage
      {...frame}
      question={text}
      nextDisabled={!chosen}
      onNext={() => onAnswer({[kind]: chosen})}>
      {choices.map(({value, label, detail}) => (
        <ChoiceCard
          key={value}
          title={label}
          detail={detail}
          selected={value === chosen}
          onPress={() => setChosen(value)}
        />
      ))}
    </StepPage>
  );
};

export default ChoiceStep;
