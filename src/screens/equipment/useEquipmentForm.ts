import {useState} from 'react';
import {useForm, type Form} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput, textInput, type Input} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import type {Equipment} from '../../core/records/types';
import {lengthUnitOf, plainWeightUnit} from '../../core/units';
import {saveEquipment} from '../../database/catalog';
import type {CatalogEntry} from '../catalog/useCatalogEntry';

type Build = Pick<Equipment, 'type' | 'tankCount' | 'feed'>;

interface EquipmentForm {
  build: Build;
  changeBuild(change: Partial<Build>): void;
  details: Form<Pick<Equipment, 'name' | 'widthM'>>;
  tanks: Form<{label: string; capacityKg: number | null}>[];
  dirty: boolean;
  /** False if a field is bad. */
  save(): Promise<boolean>;
}

const RULES = TABLES.equipment;
const NEW_BUILD: Build = {type: 'planter', tankCount: 2};
const usualLabels = (tankCount: number): string[] =>
  tankCount === 1 ? ['Tank'] : ['Left', 'Right'];

export function useEquipmentForm({
  id,
  saved,
  nameInput,
  reread,
}: CatalogEntry<Equipment>): EquipmentForm {
  const {database} = useFarm();
  const units = useSettings();
  const [picked, setPicked] = useState<Partial<Build>>({});
  const before = saved ?? NEW_BUILD;
  const {type, tankCount, feed} = {...before, ...picked};

  const labels =
    saved?.tankCount === tankCount ? saved.tankLabels : usualLabels(tankCount);
  const tankInputs = (
    index: number,
  ): {label: Input<string>; capacityKg: Input<number | null>} => ({
    label: textInput(RULES.tankLabels.item, labels[index]),
    capacityKg: numberInput(
      RULES.capacitiesKg.item,
      plainWeightUnit(units),
      saved?.capacitiesKg[index],
    ),
  });
  const details = useForm({
    name: nameInput,
    widthM: numberInput(RULES.widthM, lengthUnitOf(units), saved?.widthM),
  });
  const tanks = [useForm(tankInputs(0)), useForm(tankInputs(1))].slice(
    0,
    tankCount,
  );
  const forms = [details, ...tanks];
  const dirty =
    forms.some(form => form.dirty) ||
    type !== before.type ||
    tankCount !== before.tankCount ||
    feed !== before.feed;

  const save = async (): Promise<boolean> => {
    const values = details.check();
    const tankValues = tanks.flatMap(tank => tank.check() ?? []);
    if (!values || tankValues.length < tankCount) {
      return false;
    }
    if (dirty) {
      await saveEquipment(
        database,
        {
          id,
          ...values,
          type,
          tankCount,
          feed,
          tankLabels: tankValues.map(tank => tank.label),
          capacitiesKg: tankValues.map(tank => tank.capacityKg),
        },
        saved,
      );
      // The editor stays open under the scale's pages, and must show what was saved.
      await reread();
      forms.forEach(form => form.reset());
    }
    return true;
  };

  return {
    build: {type, tankCount, feed},
    changeBuild: change => setPicked({...picked, ...change}),
    details,
    tanks,
    dirty,
    save,
  };
}
