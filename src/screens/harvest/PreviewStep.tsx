import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import ListCard from '../../components/ListCard';
import Pending from '../../components/Pending';
import StepPage from '../../components/StepPage';
import {useFarm, useSettings, useStored} from '../../contexts';
import type {FieldMatches, PlannedName} from '../../core/harvest/plan';
import type {DatedHarvest} from '../../core/harvest/steps';
import type {Field} from '../../core/records/types';
import {formatCount, formatWeight} from '../../core/units';
import {previewImport, saveImport} from '../../database/harvest';
import LeftOutCard from './LeftOutCard';
import type {StepFrame} from './stepFrame';
import StepList from '../../components/StepList';

interface Props {
  frame: StepFrame;
  fileName: string;
  harvest: DatedHarvest;
  matches: FieldMatches;
  fields: Field[];
}

const PreviewStep = ({
  frame,
  fileName,
  harvest,
  matches,
  fields,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const {database, devices} = useFarm();
  const units = useSettings();
  const query = useStored(['importPreview', [...matches]], [], () =>
    previewImport(database, harvest.loads, matches),
  );
  const plan = query.data;
  if (!plan) {
    return (
      <StepPage {...frame} question="Checking the loads">
        <Pending query={query} />
      </StepPage>
    );
  }

  const adds = plan.loads.length > 0;
  const finish = async (): Promise<void> => {
    // The page stays on screen while it slides away, where a second tap must do nothing.
    if (adds && navigation.isFocused()) {
      await saveImport(database, plan.loads, {
        importId: devices.newId(),
        fileName,
        importedAt: devices.clock.wallMs(),
      });
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const nameCard = (planned: PlannedName): ReactElement => {
    const {name, loadCount, repeatCount, weightKg} = planned;
    const field = fields.find(({id}) => id === planned.fieldId);
    const loads = formatCount(loadCount, 'load');
    const details = [
      loadCount > 0 && (field ? loads : `${loads} skipped`),
      repeatCount > 0 && `${formatCount(repeatCount, 'load')} already imported`,
      field && field.name !== name && `"${name}" in the file`,
    ];
    return (
      <ListCard
        icon={field && loadCount > 0 ? 'check' : 'minus'}
        title={field?.name ?? name}
        detail={details.filter(Boolean).join(' · ')}
        right={
          field &&
          loadCount > 0 && (
            <AppText variant="strong">
              {formatWeight(weightKg, units, null).text}
            </AppText>
          )
        }
      />
    );
  };

  return (
    <StepPage
      {...frame}
      scroll={false}
      question={
        adds
          ? `Add ${formatCount(plan.loads.length, 'load')}?`
          : 'Nothing to add'
      }
      hint={
        adds
          ? `Season ${plan.seasons.join(', ')}, weights from ${harvest.weightsFrom}`
          : undefined
      }
      nextLabel={adds ? 'Save' : 'Done'}
      nextIcon="check"
      onNext={finish}>
      <StepList
        items={[...plan.names, ...harvest.leftOut]}
        renderItem={item =>
          'row' in item ? <LeftOutCard {...item} /> : nameCard(item)
        }
      />
    </StepPage>
  );
};

export default PreviewStep;
