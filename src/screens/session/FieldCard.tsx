import {useState, type ReactElement} from 'react';
import Card from '../../components/Card';
import Choice from '../../components/Choice';
import {useFarm, useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import type {Session} from '../../core/records/types';
import {isOpen} from '../../core/session/records';
import type {AreaUsed} from '../../core/session/totals';
import {areaUnitOf, formatIn, formatTyped} from '../../core/units';
import {saveCorrections} from '../../database/sessions';
import NumberDialog from './NumberDialog';
import {useFieldOptions} from './reads';
import SumLine from './SumLine';
import type {NamedSession} from './useSessionNames';

const AREA_WORDS = {
  measured: 'As measured',
  typed: 'As typed',
  field: 'The whole field',
};

type Props = NamedSession & {area: AreaUsed; editable: boolean};

/** The area that a session's rate is over, and the means to change that or its field. */
const FieldCard = ({records, names, area, editable}: Props): ReactElement => {
  const {session, tanks} = records;
  const {database, recorder} = useFarm();
  const unit = areaUnitOf(useSettings());
  const options = useFieldOptions(records);
  const [typing, setTyping] = useState(false);
  const open = isOpen(session);
  const correct = (change: Partial<Session>): Promise<void> => {
    const edited = {...records, session: {...session, ...change}};
    return saveCorrections(database, [edited], [records]);
  };
  const measured = area.basis === 'measured';
  const leftOut =
    measured &&
    tanks.some(tank => tank.unmeteredKg > 1) &&
    'The rate leaves out what went on ground that was not measured.';
  return (
    <>
      {!session.delivery && Number.isFinite(area.areaHa) && (
        <Card>
          <SumLine
            label="Area for the rate"
            details={[AREA_WORDS[area.basis], leftOut]}
            amount={(measured ? formatIn : formatTyped)(area.areaHa, unit).text}
            action="Change area"
            onPress={editable && (() => setTyping(true))}
          />
        </Card>
      )}
      {editable && (
        <Choice
          kind="list"
          label="Field"
          prompt={names.fieldName}
          options={options}
          value={session.fieldId}
          onChange={id => (open ? recorder.moveTo(id) : correct({fieldId: id}))}
        />
      )}
      {typing && (
        <NumberDialog
          title="Area covered"
          message="Leave it empty to go by the measured area."
          confirmLabel="Set"
          label="Area"
          input={numberInput(
            TABLES.sessions.typedAreaHa,
            unit,
            session.typedAreaHa,
          )}
          onSave={ha =>
            open ? recorder.typeArea(ha) : correct({typedAreaHa: ha})
          }
          onCancel={() => setTyping(false)}
        />
      )}
    </>
  );
};

export default FieldCard;
