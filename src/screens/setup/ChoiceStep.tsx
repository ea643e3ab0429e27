import type {ReactElement, ReactNode} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import ListCard from '../../components/ListCard';
import StepPage from '../../components/StepPage';
import List from '../../components/List';
import {useSearch} from '../../components/useSearch';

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
  const {found, box} = useSearch(choices, choice => choice.name);
  const selected = choices.find(({id}) => id === selectedId);
  return (
    <StepPage
      {...page}
      scroll={false}
      nextLabel={last ? 'Start' : 'Next'}
      nextIcon={last ? 'check' : 'arrow-right'}
      nextDisabled={!selected}
      onNext={() => selected && onChoose(selected.id)}>
      <List
        items={[...found, null]}
        header={
          (header || box) && (
            <>
              {header}
              {box}
            </>
          )
        }
        renderItem={choice =>
          choice ? (
            <ListCard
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
