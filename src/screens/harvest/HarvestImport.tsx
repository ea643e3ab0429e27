import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import StepPage from '../../components/StepPage';
import {useFarm} from '../../contexts';
import {MAX_FILE_MB, openSheet, type Sheet} from '../../core/harvest/sheet';
import FileSteps from './FileSteps';

const HarvestImport = (): ReactElement => {
  const navigation = useNavigation();
  const {devices} = useFarm();
  const [file, setFile] = useState<{name: string; sheet: Sheet} | null>(null);
  const frame = {title: 'Import harvest', onClose: navigation.goBack};

  const pick = async (): Promise<void> => {
    const picked = await devices.files.pick();
    if (picked) {
      setFile({name: picked.name, sheet: await openSheet(picked)});
    }
  };

  return file ? (
    <FileSteps frame={{...frame, onBack: () => setFile(null)}} {...file} />
  ) : (
    <StepPage
      {...frame}
      onBack={navigation.goBack}
      question="Which file?"
      hint={`Choose the CSV from your grain cart scale, up to ${MAX_FILE_MB} MB. Loads that are already here are not added again.`}>
      <ActionButton icon="file-delimited" label="Choose file" onPress={pick} />
    </StepPage>
  );
};

export default HarvestImport;
