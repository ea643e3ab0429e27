import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import ListCard from '../../components/ListCard';
import Pending from '../../components/Pending';
import List from '../../components/List';
import StepPage from '../../components/StepPage';
import {useFarm, useSettings, useStored} from '../../contexts';
import {describeDays} from '../../core/harvest/dates';
import type {FieldMatches, PlannedName} from '../../core/harvest/plan';
import type {Harvest} from '../../core/harvest/readHarvest';
import type {Field} from '../../core/records/types';
import {formatCount, formatIn, plainWeightUnit} from '../../core/units';
import {previewImport, saveImport} from '../../database/harvest';
import LeftOutCard from './LeftOutCard';
import RepeatNotes from './RepeatNotes';
import type {StepFrame} from './stepFrame';

interface Props {
  frame: StepFrame;
  fileName: string;
  harvest: Harvest;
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
  const [lookalikesAreNew, setLookalikesAreNew] = useState(false);
  const query = useStored(
    ['importPreview', [...matches], lookalikesAreNew],
    [],
    () => previewImport(database, harvest.loads, matches, lookalikesAreNew),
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
  const days = [...new Set(plan.loads.map(load => load.harvestedAt))];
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
    const field = fields.find(({id}) => id === matches.get(planned.key));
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
              {formatIn(weightKg, plainWeightUnit(units)).text}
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
          ? `${describeDays(Math.min(...days), Math.max(...days))}\nWeights from ${harvest.weightsFrom}`
          : undefined
      }
      nextLabel={adds ? 'Save' : 'Done'}
      nextIcon="check"
      onNext={finish}>
      <List
        items={[...plan.names, ...harvest.leftOut]}
        header={
          plan.lookalikeCount + plan.besideCount > 0 && (
            <RepeatNotes
              plan={plan}
              lookalikesAreNew={lookalikesAreNew}
              onChange={setLookalikesAreNew}
            />
          )
        }
        renderItem={item =>
          'row' in item ? <LeftOutCard {...item} /> : nameCard(item)
        }
      />
    </StepPage>
  );
};

export default PreviewStep;
