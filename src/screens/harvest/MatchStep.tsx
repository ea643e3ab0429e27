import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Buttons from '../../components/Buttons';
import Choice from '../../components/Choice';
import List from '../../components/List';
import ListCard from '../../components/ListCard';
import {optionsByName} from '../../components/options';
import type {HeaderProps} from '../../components/PageHeader';
import Picker from '../../components/Picker';
import StepPage from '../../components/StepPage';
import {useFarm, useSettings, useStored} from '../../contexts';
import {describeDays} from '../../core/harvest/dates';
import {
  outcomesOf,
  planImport,
  type ImportChoices,
  type PlannedName,
} from '../../core/harvest/plan';
import type {Harvest} from '../../core/harvest/readHarvest';
import type {Sheet} from '../../core/harvest/sheet';
import {seasonOf} from '../../core/reports/report';
import {formatCount, formatIn, plainWeightUnit} from '../../core/units';
import {listByName} from '../../database/catalog';
import {savedLoads, saveImport} from '../../database/harvest';
import LeftOutCard from './LeftOutCard';

/** What each step after the first is handed. */
export interface StepProps extends Pick<HeaderProps, 'title' | 'onClose'> {
  onBack: () => void;
  file: {name: string; sheet: Sheet; hash: string};
}

const LOOKALIKE_OPTIONS = [
  {value: false, label: 'Same loads'},
  {value: true, label: 'Other loads'},
];

/** Matches the file's names to fields, shows what saving will do, and saves. */
const MatchStep = (props: StepProps & {harvest: Harvest}): ReactElement => {
  const {file, harvest, ...frame} = props;
  const navigation = useNavigation();
  const {database, devices} = useFarm();
  const unit = plainWeightUnit(useSettings());
  const show = (kg: number): string => formatIn(kg, unit).text;
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    importId: devices.newId(),
    file: file.hash,
    matches: new Map(),
  }));
  const {from, to} = harvest;
  const query = useStored('harvestToMatch', ['fields'], async () => ({
    fields: await listByName(database, 'fields'),
    // Last season's matches are remembered too.
    saved: await savedLoads(database, seasonOf(from) - 1, seasonOf(to)),
  }));
  const {data} = query;
  const plan = useMemo(
    () => data && planImport(harvest, data, choices),
    [harvest, data, choices],
  );
  if (!data || !plan) {
    return (
      <StepPage {...frame} question="Checking the loads" pending={query} />
    );
  }

  const byWeight = plan.loads.filter(load => load.doubt === 'byWeight');
  const open = plan.names.filter(({fieldId}) => fieldId === undefined);
  const options = [
    {value: null, label: 'Skip these loads'},
    ...optionsByName(data.fields),
  ];
  const match = (names: PlannedName[], fieldId: string | null): void => {
    const matches = new Map(choices.matches);
    names.forEach(({name}) => matches.set(name, fieldId));
    setChoices({...choices, matches});
  };
  const addField = (): void => navigation.navigate('FieldEdit', {});
  const skipRest = (): void => match(open, null);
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
        <Buttons
          of={[
            {kind: 'outline', label: 'Add a field', onPress: addField},
            {kind: 'outline', label: 'Skip the rest', onPress: skipRest},
          ]}
        />
      )}
      {byWeight.length > 0 && (
        <Choice
          label={`${formatCount(byWeight.length, 'load')} matched by weight alone`}
          hint="There is no time or ticket to compare with the earlier import."
          options={LOOKALIKE_OPTIONS}
          value={byWeight[0].otherCart}
          onChange={otherCart => setChoices({...choices, otherCart})}
        />
      )}
      {plan.loads.some(load => load.doubt === 'beside') && (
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
      detail={outcomesOf(planned)
        .map(([words, count]) => `${formatCount(count, 'load')} ${words}`)
        .join('\n')}
      right={<AppText variant="strong">{show(planned.weightKg)}</AppText>}>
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
