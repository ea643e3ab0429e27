import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Labelled from '../../components/Labelled';
import List from '../../components/List';
import ListCard from '../../components/ListCard';
import {optionsByName} from '../../components/options';
import Pending from '../../components/Pending';
import Picker from '../../components/Picker';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import StepPage from '../../components/StepPage';
import {useFarm, useSettings, useStored} from '../../contexts';
import {describeDays} from '../../core/harvest/dates';
import {
  planImport,
  type FieldMatches,
  type PlannedName,
} from '../../core/harvest/plan';
import type {Harvest} from '../../core/harvest/readHarvest';
import type {Sheet} from '../../core/harvest/sheet';
import {seasonOf} from '../../core/reports/report';
import {formatCount, formatIn, plainWeightUnit} from '../../core/units';
import {listByName} from '../../database/catalog';
import {savedLoads, saveImport} from '../../database/harvest';
import LeftOutCard from './LeftOutCard';

export interface CartFile {
  name: string;
  sheet: Sheet;
  hash: string;
}

export interface StepProps {
  title: string;
  onClose: () => void;
  onBack: () => void;
  file: CartFile;
}

const LOOKALIKE_OPTIONS = [
  {value: false, label: 'Same loads'},
  {value: true, label: 'Other loads'},
];

/** Matches the file's names to fields, shows what saving will do, and saves. */
const MatchStep = ({
  file,
  harvest,
  ...frame
}: StepProps & {harvest: Harvest}): ReactElement => {
  const navigation = useNavigation();
  const {database, devices} = useFarm();
  const unit = plainWeightUnit(useSettings());
  const [importId] = useState(devices.newId);
  const [matches, setMatches] = useState<FieldMatches>(new Map());
  const [otherCart, setOtherCart] = useState<boolean>();
  const {from, to} = harvest;
  const query = useStored('harvestToMatch', ['fields'], async () => ({
    fields: await listByName(database, 'fields'),
    // Last season's matches are remembered too.
    saved: await savedLoads(database, seasonOf(from) - 1, seasonOf(to)),
  }));
  const {data} = query;
  const plan = useMemo(
    () =>
      data &&
      planImport(harvest, data, {
        importId,
        file: file.hash,
        matches,
        otherCart,
      }),
    [harvest, data, importId, file, matches, otherCart],
  );
  if (!data || !plan) {
    return (
      <StepPage {...frame} question="Checking the loads">
        <Pending query={query} />
      </StepPage>
    );
  }

  const open = plan.names.filter(({fieldId}) => fieldId === undefined);
  const options = [
    {value: null, label: 'Skip these loads'},
    ...optionsByName(data.fields),
  ];
  const match = (names: PlannedName[], fieldId: string | null): void =>
    setMatches(
      new Map([...matches, ...names.map(({name}) => [name, fieldId] as const)]),
    );
  const finish = async (): Promise<void> => {
    // The page stays on screen while it slides away, where a second tap must do nothing.
    if (plan.newsCount > 0 && navigation.isFocused()) {
      await saveImport(database, plan.loads, file.name, devices.clock.wallMs());
    }
    navigation.navigate(
      'Tabs',
      {screen: 'Reports', params: {season: seasonOf(to)}},
      {pop: true},
    );
  };

  const header = (
    <>
      {open.length > 0 && (
        <Row>
          <ActionButton
            kind="outline"
            label="Add a field"
            onPress={() => navigation.navigate('FieldEdit', {})}
          />
          <ActionButton
            kind="outline"
            label="Skip the rest"
            onPress={() => match(open, null)}
          />
        </Row>
      )}
      {plan.byWeightCount > 0 && (
        <Labelled
          label={`${formatCount(plan.byWeightCount, 'load')} matched by weight alone`}
          hint="There is no time or ticket to compare with the earlier import.">
          <Segmented
            label="Loads matched by weight"
            options={LOOKALIKE_OPTIONS}
            value={plan.otherCart}
            onChange={setOtherCart}
          />
        </Labelled>
      )}
      {plan.besideOthers && (
        <Banner
          tone="warning"
          message="An earlier import has other loads for the same field and days. If these are the same grain, such as dry weights for wet, remove that import first."
        />
      )}
    </>
  );
  const nameCard = (planned: PlannedName): ReactElement => (
    <ListCard
      icon={open.includes(planned) ? 'help-circle-outline' : undefined}
      title={planned.name}
      detail={planned.counts
        .map(([outcome, count]) => `${formatCount(count, 'load')} ${outcome}`)
        .join('\n')}
      right={
        <AppText variant="strong">
          {formatIn(planned.weightKg, unit).text}
        </AppText>
      }>
      <Picker
        label={`Field for ${planned.name}`}
        prompt="Choose a field"
        options={options}
        value={planned.fieldId}
        onChange={id => match([planned], id)}
      />
    </ListCard>
  );

  const summary = plan.newsCount
    ? `Save ${formatCount(plan.newsCount, 'load')}?`
    : 'Nothing to add';
  return (
    <StepPage
      {...frame}
      scroll={false}
      question={open.length ? 'Which field is each name?' : summary}
      hint={`${describeDays(from, to)}\nWeights from ${harvest.weightsFrom}`}
      nextLabel={plan.newsCount || open.length ? 'Save' : 'Done'}
      nextIcon="check"
      nextDisabled={open.length > 0}
      onNext={finish}>
      <List
        header={header}
        items={[...plan.names, ...harvest.leftOut]}
        renderItem={item =>
          'row' in item ? <LeftOutCard {...item} /> : nameCard(item)
        }
      />
    </StepPage>
  );
};

export default MatchStep;
