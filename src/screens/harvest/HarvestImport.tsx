import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import StepPage from '../../components/StepPage';
import {useFarm} from '../../contexts';
import type {Answers} from '../../core/harvest/questions';
import {MAX_FILE_MB, openSheet, type Sheet} from '../../core/harvest/sheet';
import {nextStep} from '../../core/harvest/steps';
import {seasonOf} from '../../core/reports/report';
import BushelStep from './BushelStep';
import ChoiceStep from './ChoiceStep';
import MatchStep from './MatchStep';
import UnreadableStep from './UnreadableStep';

const HarvestImport = (): ReactElement => {
  const navigation = useNavigation();
  const {devices} = useFarm();
  const [file, setFile] = useState<{name: string; sheet: Sheet} | null>(null);
  // The answers as they stood after each page. Those past `at` are kept for going forward again.
  const [{trail, at}, setPlace] = useState({trail: [{}] as Answers[], at: 0});
  const answers = trail[at];
  const step = useMemo(
    () =>
      file && nextStep(file.sheet, answers, seasonOf(devices.clock.wallMs())),
    [file, answers, devices],
  );

  const pick = async (): Promise<void> => {
    const picked = await devices.files.pick();
    if (picked) {
      setFile({name: picked.name, sheet: await openSheet(picked)});
      setPlace({trail: [{}], at: 0});
    }
  };
  const onAnswer = (answer: Answers): void =>
    setPlace({
      trail: [...trail.slice(0, at + 1), {...answers, ...answer}],
      at: at + 1,
    });
  const frame = {
    title: 'Import harvest',
    onClose: navigation.goBack,
    onBack: () => (at > 0 ? setPlace({trail, at: at - 1}) : setFile(null)),
  };

  if (!file || !step) {
    return (
      <StepPage
        {...frame}
        onBack={navigation.goBack}
        question="Which file?"
        hint={`Choose the CSV from your grain cart scale, up to ${MAX_FILE_MB} MB. Loads that are already here are not added again.`}>
        <ActionButton
          icon="file-delimited"
          label="Choose file"
          onPress={pick}
        />
      </StepPage>
    );
  }
  if (!('kind' in step)) {
    return <MatchStep frame={frame} fileName={file.name} harvest={step} />;
  }
  switch (step.kind) {
    case 'skipUnreadable':
      return <UnreadableStep frame={frame} {...step} onAnswer={onAnswer} />;
    case 'bushelWeightsKg':
      return (
        <BushelStep
          key={at}
          frame={frame}
          text={step.text}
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
          key={at}
          frame={frame}
          question={{...step, guess: trail[at + 1] ?? step.guess}}
          onAnswer={onAnswer}
        />
      );
  }
};

export default HarvestImport;
