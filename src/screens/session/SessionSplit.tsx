import {useMemo, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Buttons from '../../components/Buttons';
import Card from '../../components/Card';
import Choice from '../../components/Choice';
import Page from '../../components/Page';
import Picker from '../../components/Picker';
import PickerDialog from '../../components/PickerDialog';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings, useStored} from '../../contexts';
import {numberInput, withCheck} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import {cutByArea} from '../../core/session/cuts';
import {split} from '../../core/session/split';
import {appliedKgOf, ownAreaHa} from '../../core/session/totals';
import {areaUnitOf, formatIn} from '../../core/units';
import {readCutter, saveSplit} from '../../database/splits';
import {useFieldOptions, useNeighbours} from './reads';
import WeightPlot, {timeIn} from './WeightPlot';
import {withSavedSession, type SavedProps} from './withSavedSession';

const WAYS = [
  {value: false, label: 'At a time'},
  {value: true, label: 'By area'},
];
const STEPS_MIN = [-1, -5, -30, 1, 5, 30];
const MINUTE_MS = 60_000;
/** Each part lasts at least this long. */
const MARGIN_MS = 1000;

const SessionSplit = (props: SavedProps): ReactElement => {
  const {records: whole, names, navigation} = props;
  const {startedAt, finishedAt, fieldId, delivery} = whole.session;
  const {database} = useFarm();
  const query = useStored(['cutter', whole], [], () =>
    readCutter(database, whole),
  );
  const cutter = query.data;
  const [previous = null] = useNeighbours(whole).before;
  const options = useFieldOptions(whole);
  const [firstId, setFirstId] = useState(fieldId);
  const [secondId, setSecondId] = useState('');
  const [choosing, setChoosing] = useState(false);
  const [byArea, setByArea] = useState(false);

  const [movedAt, setMovedAt] = useState<number>();
  const at = Math.max(
    startedAt + MARGIN_MS,
    Math.min(finishedAt! - MARGIN_MS, movedAt ?? cutter?.likelyAt ?? 0),
  );
  const time = timeIn(whole, at);
  const steps = STEPS_MIN.map(minutes => ({
    label: `${minutes < 0 ? '−' : '+'}${Math.abs(minutes)} min`,
    accessibilityLabel: `${Math.abs(minutes)} min ${minutes < 0 ? 'earlier' : 'later'}`,
    style: {flexBasis: '30%' as const},
    onPress: () => setMovedAt(at + minutes * MINUTE_MS),
  }));

  const areaUnit = areaUnitOf(useSettings());
  const wholeHa = ownAreaHa(whole.session) ?? Infinity;
  const wholeArea = formatIn(wholeHa, areaUnit).text;
  const firstHa = names.fieldOf(firstId)?.areaHa;
  const secondHa = names.fieldOf(secondId)?.areaHa ?? Infinity;
  const likelyHa = secondHa < wholeHa ? secondHa : null;
  const form = useForm({
    ha: withCheck(numberInput(TABLES.fields.areaHa, areaUnit, likelyHa), ha =>
      ha < wholeHa ? null : `Enter less than ${wholeArea}.`,
    ),
  });
  const {ha} = form.values;

  const cut = useMemo(
    () =>
      byArea ? ha && cutByArea(whole, ha, firstHa ?? ha) : cutter?.cutAt(at),
    [byArea, ha, firstHa, at, cutter, whole],
  );
  const parts = cut ? split(whole, cut, [firstId, secondId], previous) : null;
  const [first = '', second = ''] = (parts ?? []).map(
    part =>
      `: ${names.amountsOf(part.tanks, appliedKgOf(part), ownAreaHa(part.session))}`,
  );
  const save = async (): Promise<void> => {
    if (!parts) {
      form.check();
      throw new Error('Enter the area done in the second field.');
    }
    await saveSplit(database, whole, parts);
    navigation.goBack();
  };
  const secondField = {
    label: 'Second field',
    options,
    value: secondId,
    onChange: setSecondId,
  };
  return (
    <Page
      title="Split session"
      onClose={navigation.goBack}
      pending={cutter ? undefined : query}
      footer={
        <ActionButton
          label={secondId ? 'Split' : 'Choose second field'}
          onPress={secondId ? save : () => setChoosing(true)}
        />
      }>
      {!delivery && (
        <Choice
          bare
          label="Split"
          options={WAYS}
          value={byArea}
          onChange={setByArea}
        />
      )}
      {!byArea && <WeightPlot {...props} tankIndex={0} cutAt={at} />}
      {!byArea && <Buttons kind="outline" of={steps} />}
      <Card testID="part-0">
        <AppText variant="strong">
          {(byArea ? 'First field' : `Until ${time}`) + first}
        </AppText>
        <Picker
          label="First field"
          prompt={names.fieldName}
          options={options}
          value={firstId}
          onChange={setFirstId}
        />
      </Card>
      <Card testID="part-1">
        <AppText variant="strong">
          {(byArea ? 'Second field' : `After ${time}`) + second}
        </AppText>
        <Picker {...secondField} prompt="Choose the field" />
        {byArea && (
          <TextField
            label="Area done there"
            hint={`${wholeHa < Infinity ? `Of ${wholeArea} in all. ` : ''}Both fields get the same rate.`}
            {...form.field('ha')}
          />
        )}
      </Card>
      {choosing && (
        <PickerDialog {...secondField} onClose={() => setChoosing(false)} />
      )}
    </Page>
  );
};

export default withSavedSession(SessionSplit);
