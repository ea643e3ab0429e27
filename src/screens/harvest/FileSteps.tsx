import {useState, type ReactElement} from 'react';
import {useFarm} from '../../contexts';
import {guessColumns} from '../../core/harvest/headings';
import type {Answers, Question} from '../../core/harvest/questions';
import {readHarvest, type Harvest} from '../../core/harvest/readHarvest';
import type {Sheet} from '../../core/harvest/sheet';
import {seasonOf} from '../../core/reports/report';
import BushelStep from './BushelStep';
import ChoiceStep from './ChoiceStep';
import ColumnsStep, {type Mapping} from './ColumnsStep';
import MatchStep from './MatchStep';
import type {StepFrame} from './stepFrame';
import UnreadableStep from './UnreadableStep';

interface Props {
  frame: StepFrame;
  name: string;
  sheet: Sheet;
}

/** Leads from a file's columns, through whatever it leaves open, to its loads. */
const FileSteps = ({frame: first, name, sheet}: Props): ReactElement => {
  const {clock} = useFarm().devices;
  const [mapping, setMapping] = useState<Mapping>(() =>
    guessColumns(sheet.headings),
  );
  // The pages since the columns, latest first, each with the answers that led to it.
  const [pages, setPages] = useState<
    {answers: Answers; step: Question | Harvest}[]
  >([]);

  const onAnswer = (answer: Answers): void => {
    const answers = {...pages[0]?.answers, ...answer};
    const step = readHarvest(sheet, mapping, answers, seasonOf(clock.wallMs()));
    setPages([{answers, step}, ...pages]);
  };

  if (pages.length === 0) {
    return (
      <ColumnsStep
        frame={first}
        sheet={sheet}
        mapping={mapping}
        onChange={setMapping}
        onNext={() => onAnswer({unit: mapping.unit})}
      />
    );
  }
  const [{answers, step}, ...earlier] = pages;
  const frame = {...first, onBack: () => setPages(earlier)};
  if (!('kind' in step)) {
    return <MatchStep frame={frame} fileName={name} harvest={step} />;
  }
  switch (step.kind) {
    case 'skipUnreadable':
      return <UnreadableStep frame={frame} {...step} onAnswer={onAnswer} />;
    case 'bushelWeightsKg':
      return (
        <BushelStep
          key={step.cropKey}
          frame={frame}
          text={step.text}
          crop={step.crop}
          onAnswer={kg =>
            onAnswer({
              bushelWeightsKg: new Map(answers.bushelWeightsKg).set(
                step.cropKey,
                kg,
              ),
            })
          }
        />
      );
    default:
      return (
        <ChoiceStep
          key={step.kind}
          frame={frame}
          {...step}
          onAnswer={onAnswer}
        />
      );
  }
};

export default FileSteps;
