import type {ReactElement, ReactNode} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import ListCard from '../../components/ListCard';
import StepPage from '../../components/StepPage';
import List from '../../components/List';

interface Props {
  title: string;
  question: string;
  hint?: string;
  step?: {at: number; of: number};
  choices: {id: string; name: string; detail: string}[];
  selectedId: string | undefined;
  add: ButtonProps;
  /** Stands over the choices. */
  header: ReactNode;
  last: boolean;
  onChoose: (id: string) => Promise<void>;
  onBack: () => void;
  onClose: () => void;
}

const ChoiceStep = ({
  choices,
  selectedId,
  add,
  header,
  last,
  onChoose,
  ...page
}: Props): ReactElement => {
  const selected = choices.find(({id}) => id === selectedId);
  return (
    <StepPage
      {...page}
      scroll={false}
      nextLabel={last ? 'Start' : 'Next'}
      nextIcon={last ? 'check' : 'arrow-right'}
      nextDisabled={!selected}
      onNext={() => selected && onChoose(selected.id)}>
      {header}
      <List
        items={choices}
        nameOf={choice => choice.name}
        ending={<ActionButton kind="link" icon="plus" {...add} />}
        renderItem={choice => (
          <ListCard
            title={choice.name}
            detail={choice.detail}
            selected={choice === selected}
            onPress={() => onChoose(choice.id)}
          />
        )}
      />
    </StepPage>
  );
};

export default ChoiceStep;
