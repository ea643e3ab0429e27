import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import ListCard from '../../components/ListCard';
import {optionsByName} from '../../components/options';
import Pending from '../../components/Pending';
import Picker from '../../components/Picker';
import Row from '../../components/Row';
import List from '../../components/List';
import StepPage from '../../components/StepPage';
import {useStored} from '../../contexts';
import {
  matchFields,
  totalsByName,
  type FieldMatches,
} from '../../core/harvest/plan';
import type {Harvest} from '../../core/harvest/readHarvest';
import {formatCount} from '../../core/units';
import {listByName} from '../../database/catalog';
import PreviewStep from './PreviewStep';
import type {StepFrame} from './stepFrame';

interface Props {
  frame: StepFrame;
  fileName: string;
  harvest: Harvest;
}

/** Matches the file's names to fields, then leads on to the preview. */
const MatchStep = ({frame, fileName, harvest}: Props): ReactElement => {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<FieldMatches>(new Map());
  const [previewing, setPreviewing] = useState(false);
  const query = useStored('fieldsToMatch', ['fields'], database =>
    listByName(database, 'fields'),
  );
  const fields = query.data ?? [];
  const names = useMemo(() => totalsByName(harvest.loads), [harvest]);
  const found = matchFields(names, fields);
  const matches = new Map([...found, ...chosen]);
  const open = names.filter(({key}) => !matches.has(key));

  if (previewing) {
    return (
      <PreviewStep
        frame={{...frame, onBack: () => setPreviewing(false)}}
        fileName={fileName}
        harvest={harvest}
        matches={matches}
        fields={fields}
      />
    );
  }

  const options = [
    {value: null, label: 'Skip these loads'},
    ...optionsByName(fields),
  ];
  const skipOpen = (): void =>
    setChosen(
      new Map([...chosen, ...open.map(({key}) => [key, null] as const)]),
    );
  return (
    <StepPage
      {...frame}
      scroll={false}
      question="Which field is each name?"
      hint={
        query.data && open.length > 0
          ? `${formatCount(open.length, 'name')} still to match or skip`
          : undefined
      }
      nextDisabled={!query.data || open.length > 0}
      onNext={() => setPreviewing(true)}>
      {query.data ? (
        <List
          items={[
            ...names.filter(({key}) => !found.has(key)),
            ...names.filter(({key}) => found.has(key)),
          ]}
          header={
            open.length > 0 && (
              <Row>
                <ActionButton
                  kind="outline"
                  label="Add a field"
                  onPress={() => navigation.navigate('FieldEdit', {})}
                />
                <ActionButton
                  kind="outline"
                  label="Skip the rest"
                  onPress={skipOpen}
                />
              </Row>
            )
          }
          renderItem={({name, key, loadCount}) => (
            <ListCard
              icon={matches.has(key) ? undefined : 'help-circle-outline'}
              title={name}
              detail={formatCount(loadCount, 'load')}>
              <Picker
                label={`Field for ${name}`}
                prompt="Choose a field"
                options={options}
                value={matches.get(key)}
                onChange={id => setChosen(new Map(chosen).set(key, id))}
              />
            </ListCard>
          )}
        />
      ) : (
        <Pending query={query} />
      )}
    </StepPage>
  );
};

export default MatchStep;
