import {useState, type ReactElement} from 'react';
import ChoiceCard from '../../components/ChoiceCard';
import StepPage from '../../components/StepPage';
import type {
  Answers,
  Choice,
  ChoiceQuestion,
} from '../../core/harvest/questions';
import type {StepFrame} from './stepFrame';

interface Props {
  frame: StepFrame;
  question: ChoiceQuestion;
  onAnswer: (answer: Answers) => void;
}

const ChoiceStep = ({
  frame,
  question: {kind, text, choices, guess},
  onAnswer,
}: Props): ReactElement => {
  const guessed = choices.filter(({answer}) => answer[kind] === guess?.[kind]);
  const [chosen, setChosen] = useState<Choice | undefined>(guessed[0]);
  // The guess goes first, where it is seen without scrolling.
  const ordered = [...new Set([...guessed, ...choices])];
  return (
    <StepPage
      {...frame}
      question={text}
      nextDisabled={!chosen}
      onNext={() => onAnswer(chosen!.answer)}>
      {ordered.map(choice => (
        <ChoiceCard
          key={String(choice.answer[kind])}
          title={choice.label}
          detail={choice.detail}
          selected={choice.answer[kind] === chosen?.answer[kind]}
          onPress={() => setChosen(choice)}
        />
      ))}
    </StepPage>
  );
};

export default ChoiceStep;
