import type {ReactElement} from 'react';
import Choice from '../../components/Choice';
import FormPage, {NOT_SAVED} from '../../components/FormPage';
import {optionsOf} from '../../components/options';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {choiceInput, numberInput, textInput} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import {feedOf} from '../../core/session/plan';
import {lengthUnitOf, plainWeightUnit} from '../../core/units';
import {saveEquipment} from '../../database/catalog';
import type {ScreenProps} from '../routes';
import EquipmentScale from '../scale/EquipmentScale';
import {useCatalogEntry} from './useCatalogEntry';

const RULES = TABLES.equipment;

const TANK_COUNTS = [
  {value: 1, label: '1 tank'},
  {value: 2, label: '2 tanks'},
];

const FEEDS = [
  {value: 'halves', label: 'Each feeds half the rows'},
  {value: 'everyRow', label: 'Both feed every row'},
] as const;

const EquipmentEdit = ({
  route,
  navigation,
}: ScreenProps<'EquipmentEdit'>): ReactElement => {
  const {database} = useFarm();
  const units = useSettings();
  const {id, saved, name, reread, page} = useCatalogEntry(
    'equipment',
    route.params.id,
  );
  const form = useForm({
    name,
    type: choiceInput(saved?.type ?? 'planter'),
    widthM: numberInput(RULES.widthM, lengthUnitOf(units), saved?.widthM),
    tankCount: choiceInput(saved?.tankCount ?? 2),
    feed: choiceInput(saved?.feed ?? null),
  });
  const {type = 'planter', tankCount, feed} = form.values;
  const usualLabels = tankCount === 1 ? ['Tank'] : ['Left', 'Right'];
  const labels =
    saved && saved.tankCount === tankCount ? saved.tankLabels : usualLabels;
  const [first, second] = [0, 1].map(index => ({
    label: textInput(RULES.tankLabels.item, labels[index]),
    capacityKg: numberInput(
      RULES.capacitiesKg.item,
      plainWeightUnit(units),
      saved?.capacitiesKg[index],
    ),
  }));
  const tanks = [useForm(first), useForm(second)].slice(0, tankCount);
  const forms = [form, ...tanks];

  const save = async (): Promise<void> => {
    const values = form.check();
    const checked = tanks.flatMap(tank => tank.check() ?? []);
    if (!values || checked.length < tanks.length) {
      throw new Error(NOT_SAVED);
    }
    const tankLabels = checked.map(tank => tank.label);
    const capacitiesKg = checked.map(tank => tank.capacityKg);
    await saveEquipment(
      database,
      {id, ...values, tankLabels, capacitiesKg},
      saved,
    );
    // The editor stays open under the scale's pages, and must show what was saved.
    await reread();
    forms.forEach(each => each.reset());
  };

  return (
    <FormPage {...page} dirty={forms.some(each => each.dirty)} onSave={save}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      <Choice
        kind="chips"
        label="Type"
        options={optionsOf(RULES.type.values)}
        {...form.choice('type')}
      />
      <TextField
        label="Working width"
        hint="Optional. Without it the cab shows amounts, but no rate."
        {...form.field('widthM')}
      />
      <Choice
        label="Tanks"
        hint="A capacity is optional. It shows how full the tank is."
        options={TANK_COUNTS}
        {...form.choice('tankCount')}
      />
      {tanks.map((tank, index) => {
        const which = tankCount === 1 ? 'Tank' : `Tank ${index + 1}`;
        return (
          <Row key={index}>
            <TextField label={`${which} label`} {...tank.field('label')} />
            <TextField
              label="Capacity"
              aria-label={`${which} capacity`}
              {...tank.field('capacityKg')}
            />
          </Row>
        );
      })}
      {tankCount === 2 && type !== 'tender' && (
        <Choice
          label="Rows"
          hint="Seed in one tank and fertilizer in the other always go to every row."
          options={FEEDS}
          {...form.choice('feed')}
          value={feedOf({type, feed})}
        />
      )}
      <EquipmentScale
        equipment={saved}
        onOpen={async screen => {
          await save();
          navigation.navigate(screen, {equipmentId: id});
        }}
      />
    </FormPage>
  );
};

export default EquipmentEdit;
