import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import List from '../../components/List';
import StepPage from '../../components/StepPage';
import {useFarm, useStored} from '../../contexts';
import {hashOf} from '../../core/harvest/savedLoads';
import {checkSize, MAX_FILE_MB, readSheet} from '../../core/harvest/sheet';
import {listImports} from '../../database/harvest';
import type {ScreenProps} from '../routes';
import ImportCard from './ImportCard';
import type {StepProps} from './MatchStep';
import ReadingStep from './ReadingStep';

const HarvestImport = ({
  navigation,
}: ScreenProps<'HarvestImport'>): ReactElement => {
  const {devices} = useFarm();
  const [file, setFile] = useState<StepProps['file']>();
  const imports =
    useStored('imports', ['harvestRecords'], listImports).data ?? [];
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
      <List
        header={
          <>
            <ActionButton
              icon="file-delimited"
              label="Choose file"
              onPress={pick}
            />
            {imports.length > 0 && (
              <AppText variant="strong">Earlier imports</AppText>
            )}
          </>
        }
        items={imports}
        keyOf={saved => saved.importId}
        renderItem={saved => <ImportCard {...saved} />}
      />
    </StepPage>
  );
};

export default HarvestImport;
