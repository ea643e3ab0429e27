import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import ActionButton from '../../components/ActionButton';
import List from '../../components/List';
import ListCard from '../../components/ListCard';
import StepPage from '../../components/StepPage';
import type {CatalogTable} from '../../database/catalog';
import {CATALOGS} from '../catalog/catalogs';

export interface Step {
  /** 'equipment', 'field', 'tank0' or 'tank1'. */
  key: string;
  /** What the link under the choices adds to. */
  table: CatalogTable;
  question: string;
  hint?: string;
  choices: {id: string; name: string; detail: string}[];
  selectedId?: string;
}

interface Props extends Omit<Step, 'key'> {
  title: string;
  step?: {at: number; of: number};
  /** Stands over the choices. */
  header?: ReactNode;
  onChoose: (id: string) => Promise<void>;
  onBack?: () => void;
}

const ChoiceStep = (props: Props): ReactElement => {
  const {table, choices, selectedId, step, onChoose} = props;
  const navigation = useNavigation();
  const {one, editor} = CATALOGS[table];
  const selected = choices.find(({id}) => id === selectedId);
  const last = step?.at === step?.of;
  return (
    <StepPage
      {...props}
      scroll={false}
      onBack={props.onBack ?? navigation.goBack}
      onClose={navigation.goBack}
      nextLabel={last ? 'Start' : 'Next'}
      nextIcon={last ? 'check' : 'arrow-right'}
      nextDisabled={!selected}
      onNext={() => selected && onChoose(selected.id)}>
      <List
        items={choices}
        nameOf={choice => choice.name}
        header={props.header}
        renderItem={choice => (
          <ListCard
            title={choice.name}
            detail={choice.detail}
            selected={choice === selected}
            onPress={() => onChoose(choice.id)}
          />
        )}
        ending={
          <ActionButton
            kind="link"
            icon="plus"
            label={`Add ${one}`}
            onPress={() => navigation.navigate(editor, {})}
          />
        }
      />
    </StepPage>
  );
};

export default ChoiceStep;
