import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {useMemo, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import NumberField from '../../components/NumberField';
import {optionsByName} from '../../components/options';
import Page from '../../components/Page';
import Picker from '../../components/Picker';
import PickerDialog from '../../components/PickerDialog';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput, withCheck} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import type {Field} from '../../core/records/types';
import {cutByArea, type Cutter} from '../../core/session/cuts';
import type {PlotSample} from '../../core/session/plot';
import type {SessionRecords} from '../../core/session/records';
import {split} from '../../core/session/split';
import {appliedKgOf, ownAreaHa} from '../../core/session/totals';
import {areaUnitOf, formatIn} from '../../core/units';
import {saveSplit} from '../../database/splits';
import {amountWords} from './amountWords';
import type {SessionNames} from './useSessionNames';
import WeightPlot, {clockOf} from './WeightPlot';

const STEPS_MIN = [1, 5, 30];
const MINUTE_MS = 60_000;
/** Each part lasts at least this long. */
const MARGIN_MS = 1000;

interface Props {
  whole: SessionRecords;
  previous: SessionRecords | null;
  cutter: Cutter;
  samples: PlotSample[];
  fields: Field[];
  names: SessionNames;
  onDone: () => void;
}

const SplitForm = ({
  whole,
  previous,
  cutter,
  samples,
  fields,
  names,
  onDone,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const {database} = useFarm();
  const units = useSettings();
  const {session} = whole;
  const [byArea, setByArea] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const [wantedAt, setAt] = useState(cutter.likelyAt);
  const [fieldIds, setFieldIds] = useState<[string, string]>([
    session.fieldId,
    '',
  ]);
  const [firstHa, secondHa] = fieldIds.map(
    id => fields.find(field => field.id === id)?.areaHa,
  );
  const wholeHa = ownAreaHa(session);
  const areaUnit = areaUnitOf(units);
  const wholeArea = wholeHa && formatIn(wholeHa, areaUnit).text;
  const fits = (areaHa = Infinity): boolean => areaHa < (wholeHa ?? Infinity);
  const form = useForm({
    areaHa: withCheck(
      numberInput(
        TABLES.fields.areaHa,
        areaUnit,
        fits(secondHa) ? secondHa : null,
      ),
      areaHa => (fits(areaHa) ? null : `Enter less than ${wholeArea}.`),
    ),
  });
  const {areaHa} = form.values;
  const at = Math.max(
    session.startedAt + MARGIN_MS,
    Math.min(session.finishedAt! - MARGIN_MS, wantedAt),
  );
  const cut = useMemo(
    () =>
      byArea
        ? areaHa && cutByArea(whole, cutter, areaHa, firstHa ?? areaHa)
        : cutter.cutAt(at),
    [byArea, areaHa, firstHa, at, cutter, whole],
  );
  const parts = cut ? split(whole, cut, fieldIds, previous) : null;
  const time = format(at, clockOf(session));
  const titles = byArea
    ? ['First field', 'Second field']
    : [`Until ${time}`, `After ${time}`];

  const save = async (): Promise<void> => {
    if (!parts) {
      form.check();
      throw new Error('Enter the area done in the second field.');
    }
    await saveSplit(database, whole, parts);
    onDone();
  };
  return (
    <Page
      title="Split session"
      onClose={navigation.goBack}
      footer={
        fieldIds[1] ? (
          <ActionButton label="Split" onPress={save} />
        ) : (
          <ActionButton
            label="Choose second field"
            onPress={() => setChoosing(true)}
          />
        )
      }>
      {!session.delivery && (
        <Segmented
          label="Split"
          options={[
            {value: false, label: 'At a time'},
            {value: true, label: 'By area'},
          ]}
          value={byArea}
          onChange={setByArea}
        />
      )}
      {byArea ? (
        <AppText color="secondaryText">
          For fields that were worked as one. Both get the same rate.
        </AppText>
      ) : (
        <>
          <WeightPlot
            records={whole}
            samples={samples}
            tankIndex={0}
            unit={names.tanks[0].unit}
            cutAt={at}
          />
          {[-1, 1].map(way => (
            <Row key={way}>
              {STEPS_MIN.map(minutes => (
                <ActionButton
                  key={minutes}
                  kind="outline"
                  label={`${way < 0 ? '−' : '+'}${minutes} min`}
                  accessibilityLabel={`${minutes} min ${way < 0 ? 'earlier' : 'later'}`}
                  onPress={() => setAt(at + way * minutes * MINUTE_MS)}
                />
              ))}
            </Row>
          ))}
        </>
      )}
      {titles.map((title, index) => (
        <Card key={index} testID={`part-${index}`}>
          <AppText variant="strong">
            {title}
            {parts &&
              `: ${amountWords(
                {
                  appliedKg: appliedKgOf(parts[index]),
                  areaHa: ownAreaHa(parts[index].session),
                },
                names.tanks.map(tank => tank.product),
                units,
              )}`}
          </AppText>
          <Picker
            label={index ? 'Second field' : 'First field'}
            prompt={index ? 'Choose the field' : names.fieldName}
            options={optionsByName(fields)}
            value={fieldIds[index]}
            onChange={id =>
              setFieldIds(index ? [fieldIds[0], id] : [id, fieldIds[1]])
            }
          />
          {byArea && index > 0 && (
            <NumberField
              label="Area done there"
              hint={wholeArea ? `Of ${wholeArea} in all.` : undefined}
              {...form.field('areaHa')}
            />
          )}
        </Card>
      ))}
      {choosing && (
        <PickerDialog
          label="Second field"
          options={optionsByName(fields)}
          value=""
          onChange={id => setFieldIds([fieldIds[0], id])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
};

export default SplitForm;
