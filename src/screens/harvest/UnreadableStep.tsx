import type {ReactElement} from 'react';
import List from '../../components/List';
import StepPage from '../../components/StepPage';
import type {LeftOutRow} from '../../core/harvest/entries';
import type {Answers} from '../../core/harvest/questions';
import LeftOutCard from './LeftOutCard';
import type {StepFrame} from './stepFrame';

interface Props {
  frame: StepFrame;
  text: string;
  rows: LeftOutRow[];
  onAnswer: (answer: Answers) => void;
}

const UnreadableStep = ({frame, text, rows, onAnswer}: Props): ReactElement => (
  <StepPage
    {...frame}
    scroll={false}
    question={text}
    hint="You can mend the file later and import it again."
    nextLabel="Leave out"
    onNext={() => onAnswer({skipUnreadable: true})}>
    <List items={rows} renderItem={row => <LeftOutCard {...row} />} />
  </StepPage>
);

export default UnreadableStep;
