import type {ReactElement} from 'react';
import Chips from '../../components/Chips';
import FormPage, {NOT_SAVED} from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import TextField from '../../components/TextField';
import {TABLES} from '../../core/records/tables';
import {feedOf} from '../../core/session/plan';
import {optionsOf} from '../../components/options';
import {useCatalogEntry} from '../catalog/useCatalogEntry';
import type {ScreenProps} from '../routes';
import EquipmentScale from '../scale/EquipmentScale';
import {useEquipmentForm} from './useEquipmentForm';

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
  const entry = useCatalogEntry('equipment', route.params.id);
  const {build, changeBuild, details, tanks, dirty, save} =
    useEquipmentForm(entry);

  return (
    <FormPage {...entry.page} dirty={dirty} onSave={save}>
      <TextField
        label="Name"
        autoCapitalize="words"
        {...details.field('name')}
      />
      <Chips
        label="Type"
        across={2}
        options={optionsOf(TABLES.equipment.type.values)}
        value={build.type}
        onChange={type => changeBuild({type})}
      />
      <NumberField
        label="Working width"
        hint="Optional. Without it the cab shows amounts, but no rate."
        {...details.field('widthM')}
      />
      <Labelled
        label="Tanks"
        hint="A capacity is optional. It shows how full the tank is.">
        <Segmented
          label="Tanks"
          options={TANK_COUNTS}
          value={build.tankCount}
          onChange={tankCount => changeBuild({tankCount})}
        />
      </Labelled>
      {tanks.map((tank, index) => {
        const name = tanks.length === 1 ? 'Tank' : `Tank ${index + 1}`;
        return (
          <Row key={index}>
            <TextField label={`${name} label`} {...tank.field('label')} />
            <NumberField
              label="Capacity"
              aria-label={`${name} capacity`}
              {...tank.field('capacityKg')}
            />
          </Row>
        );
      })}
      {tanks.length > 1 && build.type !== 'tender' && (
        <Labelled
          label="Rows"
          hint="Seed in one tank and fertilizer in the other always go to every row.">
          <Segmented
            label="Rows"
            options={FEEDS}
            value={feedOf(build)}
            onChange={feed => changeBuild({feed})}
          />
        </Labelled>
      )}
      <EquipmentScale
        equipment={entry.saved ?? null}
        onOpen={async page => {
          if (!(await save())) {
            throw new Error(NOT_SAVED);
          }
          navigation.navigate(page, {equipmentId: entry.id});
        }}
      />
    </FormPage>
  );
};

export default EquipmentEdit;
