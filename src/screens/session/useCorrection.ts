import {useState} from 'react';
import {useForm, type Form} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput, type Input} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import type {Product} from '../../core/records/types';
import {withLoad, withProduct} from '../../core/session/correction';
import {TYPED_WEIGHT} from '../../core/session/entries';
import type {SessionRecords} from '../../core/session/opening';
import {
  areaUnitOf,
  formatIn,
  productWeightUnit,
  type Unit,
} from '../../core/units';
import {saveCorrection} from '../../database/sessions';
import type {LoadedSession} from './useSessionRecords';

export interface Correction {
  draft: SessionRecords;
  /** Its fields are named 'area', 'start0', 'end0' and so on, and by each load's id. */
  form: Form<Record<string, number | null>>;
  dirty: boolean;
  setField(fieldId: string): void;
  setProduct(tankIndex: number, product: Product): void;
  setTankLot(tankIndex: number, lotId: string | null): void;
  setLoadLot(loadId: string, lotId: string | null): void;
  addFill(tankIndex: number): void;
  save(): Promise<boolean>;
}

/** A measured weight is shown as the session's page shows it, and keeps its other digits unless retyped. */
const weightInput = (unit: Unit, storedKg: number | null): Input<number> => ({
  ...numberInput(TYPED_WEIGHT, unit, storedKg),
  show: kg => formatIn(kg, unit).number.replace(/,/g, ''),
});

export function useCorrection({records, names}: LoadedSession): Correction {
  const {database, devices} = useFarm();
  const units = useSettings();
  const [first] = useState(records);
  const [draft, setDraft] = useState(records);
  const {session, tanks, loads} = draft;
  const unitOf = (tankIndex: number): Unit =>
    productWeightUnit(units, names.productOf(tanks[tankIndex].productId));
  const form = useForm<Record<string, number | null>>(
    Object.fromEntries([
      [
        'area',
        numberInput(
          TABLES.sessions.typedAreaHa,
          areaUnitOf(units),
          session.typedAreaHa,
        ),
      ],
      ...tanks.flatMap(({tankIndex, startKg, endKg}) => [
        [`start${tankIndex}`, weightInput(unitOf(tankIndex), startKg)],
        [`end${tankIndex}`, weightInput(unitOf(tankIndex), endKg)],
      ]),
      ...loads.map(({id, tankIndex, addedKg}) => [
        id,
        weightInput(unitOf(tankIndex), Math.abs(addedKg) || null),
      ]),
    ]),
  );
  return {
    draft,
    form,
    dirty: form.dirty || draft !== first,
    setField: fieldId => setDraft({...draft, session: {...session, fieldId}}),
    setProduct: (tankIndex, product) =>
      setDraft(withProduct(draft, tankIndex, product)),
    setTankLot: (tankIndex, lotId) =>
      setDraft({
        ...draft,
        tanks: tanks.map(tank =>
          tank.tankIndex === tankIndex ? {...tank, lotId} : tank,
        ),
      }),
    setLoadLot: (id, lotId) =>
      setDraft({
        ...draft,
        loads: loads.map(load => (load.id === id ? {...load, lotId} : load)),
      }),
    addFill: tankIndex => setDraft(withLoad(draft, tankIndex, devices.newId())),
    save: form.submit(values =>
      saveCorrection(database, {
        session: {...session, typedAreaHa: values.area},
        tanks: tanks.map(tank => ({
          ...tank,
          startKg: values[`start${tank.tankIndex}`],
          endKg: values[`end${tank.tankIndex}`],
        })),
        loads: loads.map(load => {
          const kg = values[load.id] ?? 0;
          return {
            ...load,
            addedKg: load.addedKg < 0 ? -kg : kg,
            deleted: kg === 0,
          };
        }),
      }),
    ),
  };
}
