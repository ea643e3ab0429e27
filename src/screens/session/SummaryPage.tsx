import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Labelled from '../../components/Labelled';
import {optionsByName} from '../../components/options';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import Picker from '../../components/Picker';
import Row from '../../components/Row';
import {useFarm, useStored} from '../../contexts';
import type {SessionView} from '../../core/session/view';
import {listByName} from '../../database/catalog';
import WriteFailureBanner from '../apply/WriteFailureBanner';
import LoadDialogs, {type LoadRequest} from '../loads/LoadDialogs';
import OfferBanner from '../loads/OfferBanner';
import DiscardDialog from './DiscardDialog';
import SessionFigures from './SessionFigures';
import SplitProposal from './SplitProposal';
import SummaryDoubts from './SummaryDoubts';
import SummaryEditDialog, {type SummaryEdit} from './SummaryEditDialog';
import {useCatalog, useSessionNames} from './useSessionNames';

interface Props {
  view: SessionView;
  onBack: () => void;
  /** With `change`, it goes on to open the next session. */
  onSave: (change?: 'field' | 'product') => Promise<void>;
  onDiscard: () => Promise<void>;
}

const SummaryPage = ({
  view,
  onBack,
  onSave,
  onDiscard,
}: Props): ReactElement => {
  const {session, loads, saveBlock} = view;
  const tanks = view.tanks.map(({assignment, end}) => ({
    ...assignment,
    endKg: end?.kg ?? null,
  }));
  const {recorder} = useFarm();
  const fields = useStored('fieldChoices', ['fields'], database =>
    listByName(database, 'fields'),
  ).data;
  const catalog = useCatalog();
  const names = useSessionNames(
    session,
    tanks.map(tank => tank.productId),
  );
  const [edit, setEdit] = useState<SummaryEdit | null>(null);
  const [request, setRequest] = useState<LoadRequest | null>(null);
  const [discarding, setDiscarding] = useState(false);
  if (!names) {
    return (
      <Page onBack={onBack}>
        <Pending query={catalog} />
      </Page>
    );
  }
  const blocked = saveBlock !== null;
  return (
    <Page
      title={names.fieldName}
      subtitle={names.equipmentName}
      onBack={onBack}
      footer={
        <Row>
          <ActionButton
            kind="outline"
            label="Next field"
            disabled={blocked}
            onPress={() => onSave('field')}
          />
          <ActionButton
            label="Save"
            disabled={blocked}
            onPress={() => onSave()}
          />
        </Row>
      }>
      <WriteFailureBanner />
      <OfferBanner
        tanks={names.tanks}
        onPress={() => setRequest({kind: 'answer'})}
      />
      {view.move && <SplitProposal move={view.move} names={names} />}
      <SummaryDoubts
        view={view}
        names={names.tanks}
        onTypeEnds={tankIndexes => setEdit({kind: 'end', tankIndexes})}
        onUnload={() => setRequest({kind: 'unload'})}
      />
      <SessionFigures
        records={{session, tanks, loads}}
        names={names}
        onEdit={setEdit}
      />
      <Labelled label="Field">
        <Picker
          label="Field"
          prompt={names.fieldName}
          options={optionsByName(fields ?? [])}
          value={session.fieldId}
          onChange={fieldId => recorder.moveTo(fieldId)}
        />
      </Labelled>
      <Row>
        <ActionButton
          kind="outline"
          label="Fill or unload"
          onPress={() => setRequest({kind: 'fill'})}
        />
        <ActionButton
          kind="outline"
          label="Change product"
          disabled={blocked}
          onPress={() => onSave('product')}
        />
      </Row>
      <ActionButton
        kind="dangerOutline"
        label="Discard"
        onPress={() => setDiscarding(true)}
      />
      <LoadDialogs
        tanks={names.tanks}
        request={request}
        onRequest={setRequest}
        unasked={!edit && !discarding}
      />
      {edit && (
        <SummaryEditDialog
          edit={edit}
          records={{session, tanks, loads}}
          names={names}
          onClose={() => setEdit(null)}
        />
      )}
      {discarding && (
        <DiscardDialog
          onConfirm={onDiscard}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
};

export default SummaryPage;
