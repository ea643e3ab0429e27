import {useMemo, useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import Labelled from '../../components/Labelled';
import List from '../../components/List';
import Picker from '../../components/Picker';
import StepPage from '../../components/StepPage';
import {useFarm} from '../../contexts';
import {messageOf} from '../../core/forms';
import type {Question} from '../../core/harvest/questions';
import {readHarvest, type Harvest} from '../../core/harvest/readHarvest';
import type {Sheet} from '../../core/harvest/sheet';
import {bushelKgOfCrop} from '../../core/reports/fieldTotals';
import {seasonOf} from '../../core/reports/report';
import LeftOutCard from './LeftOutCard';
import MatchStep, {type StepProps} from './MatchStep';

interface Reading {
  /** By their text, up to the first that has no answer. */
  asked: Map<string, Question & {value: unknown}>;
  harvest?: Harvest;
  fault?: string;
}

function read(
  sheet: Sheet,
  season: number,
  answers: Record<string, unknown>,
): Reading {
  const asked: Reading['asked'] = new Map();
  try {
    const harvest = readHarvest(sheet, season, question => {
      const {text, guess, crop} = question;
      const value =
        answers[text] ?? guess ?? (crop ? bushelKgOfCrop(crop, []) : null);
      asked.set(text, {...question, value});
      if (value === null) {
        throw new Error('');
      }
      return value as never;
    });
    return {asked, harvest};
  } catch (error) {
    return {asked, fault: messageOf(error)};
  }
}

/** Shows how the file is read, and asks what it leaves open. */
const ReadingStep = ({file, ...frame}: StepProps): ReactElement => {
  const season = seasonOf(useFarm().devices.clock.wallMs());
  const [answers, setAnswers] = useState({});
  const [matching, setMatching] = useState(false);
  const {asked, harvest, fault} = useMemo(
    () => read(file.sheet, season, answers),
    [file, season, answers],
  );
  const questions = [...asked.values()];

  return matching && harvest ? (
    <MatchStep
      {...frame}
      onBack={() => setMatching(false)}
      file={file}
      harvest={harvest}
    />
  ) : (
    <StepPage
      {...frame}
      scroll={false}
      question="Is the file read right?"
      hint={harvest ? undefined : 'See the end of the list to go on.'}
      nextDisabled={!harvest}
      onNext={() => setMatching(true)}>
      <List
        header={questions.map(({label, text, options, value}) => (
          <Labelled key={text} label={text}>
            <Picker
              label={label}
              prompt="Choose"
              options={options}
              value={value}
              onChange={answer => setAnswers({...answers, [text]: answer})}
            />
          </Labelled>
        ))}
        items={questions.flatMap(({rows = []}) => rows)}
        renderItem={row => <LeftOutCard {...row} />}
        ending={fault ? <Banner tone="error" message={fault} /> : null}
      />
    </StepPage>
  );
};

export default ReadingStep;
