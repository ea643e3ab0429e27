import {useState, type ReactElement} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import ChoiceCard from '../../components/ChoiceCard';
import StepPage from '../../components/StepPage';
import TextField from '../../components/TextField';
import StepList from '../../components/StepList';

/** A longer list than this gets a search box. */
const SCROLLABLE_CHOICES = 12;

interface Props {
  question: string;
  step?: {at: number; of: number};
  choices: {id: string; name: string; detail: string}[];
  selectedId: string | undefined;
  add: ButtonProps;
  last: boolean;
  onChoose: (id: string) => Promise<void>;
  onBack: () => void;
  onClose: () => void;
}

const ChoiceStep = ({
  choices,
  selectedId,
  add,
  last,
  onChoose,
  ...page
}: Props): ReactElement => {
  const [search, setSearch] = useState('');
  const selected = choices.find(({id}) => id === selectedId);
  const found = choices.filter(({name}) =>
    name.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <StepPage
      {...page}
      title="Start a field"
      scroll={false}
      nextLabel={last ? 'Start' : 'Next'}
      nextIcon={last ? 'check' : 'arrow-right'}
      nextDisabled={!selected}
      onNext={() => selected && onChoose(selected.id)}>
      <StepList
        items={[...found, null]}
        header={
          choices.length > SCROLLABLE_CHOICES && (
            <TextField label="Search" value={search} onChangeText={setSearch} />
          )
        }
        renderItem={choice =>
          choice ? (
            <ChoiceCard
              title={choice.name}
              detail={choice.detail}
              selected={choice === selected}
              onPress={() => onChoose(choice.id)}
            />
          ) : (
            <ActionButton kind="link" icon="plus" {...add} />
          )
        }
      />
    </StepPage>
  );
};

export default ChoiceStep;
