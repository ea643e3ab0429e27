import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import StepPage from '../../components/StepPage';
import {useFarm} from '../../contexts';
import {hashOf} from '../../core/harvest/savedLoads';
import {checkSize, MAX_FILE_MB, readSheet} from '../../core/harvest/sheet';
import type {ScreenProps} from '../routes';
import EarlierImports from './EarlierImports';
import type {StepProps} from './MatchStep';
import ReadingStep from './ReadingStep';

const HarvestImport = ({
  navigation,
}: ScreenProps<'HarvestImport'>): ReactElement => {
  const {devices} = useFarm();
  const [file, setFile] = useState<StepProps['file']>();
  const frame = {title: 'Import harvest', onClose: navigation.goBack};

  const pick = async (): Promise<void> => {
    const picked = await devices.files.pick();
    if (picked) {
      checkSize(picked.sizeBytes);
      const text = await picked.readText();
      setFile({name: picked.name, sheet: readSheet(text), hash: hashOf(text)});
    }
  };

  return file ? (
    <ReadingStep {...frame} onBack={() => setFile(undefined)} file={file} />
  ) : (
    <StepPage
      {...frame}
      scroll={false}
      onBack={navigation.goBack}
      question="Which file?"
      hint={`Choose the CSV from your grain cart scale, up to ${MAX_FILE_MB} MB. Loads that are already here are not counted again.`}>
      <ActionButton icon="file-delimited" label="Choose file" onPress={pick} />
      <EarlierImports />
    </StepPage>
  );
};

export default HarvestImport;
