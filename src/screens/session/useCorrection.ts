import {useState} from 'react';
import {useForm, type Form} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput, type Input} from '../../core/forms';
import type {LotBalance} from '../../core/inventory/lots';
import {TABLES} from '../../core/records/tables';
import type {LoadEvent} from '../../core/records/types';
import {
  followerOf,
  followers,
  type Follower,
  type Side,
} from '../../core/session/boundaries';
import {
  withLoad,
  withProduct,
  withSavedProduct,
} from '../../core/session/correction';
import {TYPED_WEIGHT} from '../../core/session/entries';
import type {SessionRecords} from '../../core/session/records';
import {areaUnitOf, productWeightUnit} from '../../core/units';
import type {LoadedSession} from './useSessionRecords';
import {weightInput} from './weightInput';

const SIDES: Side[] = ['before', 'after'];

type Source = Partial<Pick<LoadEvent, 'lotId' | 'viaTender'>>;

export interface Correction {
  opened: SessionRecords;
  draft: SessionRecords;
  /** The fields on each side whose weights move with those typed so far. */
  followers: (Follower & {follows: boolean})[];
  toggleFollower(side: Side): void;
  /** Its fields are named 'area', 'start0', 'end0' and so on, and by each load's id. */
  form: Form<Record<string, number | null>>;
  dirty: boolean;
  isUnload(loadId: string): boolean;
  setField(fieldId: string): void;
  setProduct(tankIndex: number, productId: string): void;
  setTankLot(tankIndex: number, lotId: string | null): void;
  setSource(loadId: string, source: Source): void;
  addLoad(tankIndex: number, unload: boolean): void;
  /** The draft with the typed numbers in it, and then its followers. Null after marking the bad numbers. */
  check(): SessionRecords[] | null;
}

const withTankLot = (
  records: SessionRecords,
  tankIndex: number,
  lotId: string | null,
): SessionRecords => ({
  ...records,
  tanks: records.tanks.map(tank =>
    tank.tankIndex === tankIndex ? {...tank, lotId} : tank,
  ),
});

export function useCorrection(
  {records, neighbours, names}: LoadedSession,
  lots: LotBalance[],
): Correction {
  const {devices} = useFarm();
  const units = useSettings();
  const [opened] = useState(records);
  const [draft, setDraft] = useState(records);
  const {session, tanks, loads} = draft;
  // The fields hold no sign, and a load that has just been added has no amount to tell it by.
  const [unloadIds, setUnloadIds] = useState(
    loads.filter(load => load.addedKg < 0).map(load => load.id),
  );
  const isUnload = (id: string): boolean => unloadIds.includes(id);
  const weight = (tankIndex: number, kg: number | null): Input<number> => {
    const product = names.productOf(tanks[tankIndex].productId);
    return weightInput(TYPED_WEIGHT, productWeightUnit(units, product), kg);
  };
  const form = useForm<Record<string, number | null>>({
    area: numberInput(
      TABLES.sessions.typedAreaHa,
      areaUnitOf(units),
      session.typedAreaHa,
    ),
    ...Object.fromEntries([
      ...tanks.flatMap(({tankIndex, startKg, endKg}) => [
        [`start${tankIndex}`, weight(tankIndex, startKg)],
        [`end${tankIndex}`, weight(tankIndex, endKg)],
      ]),
      ...loads.map(({id, tankIndex, addedKg}) => [
        id,
        weight(tankIndex, Math.abs(addedKg) || null),
      ]),
    ]),
  });
  const [staying, setStaying] = useState<Side[]>([]);
  const {values} = form;
  const edited: SessionRecords = {
    session: {...session, typedAreaHa: values.area ?? null},
    tanks: tanks.map(tank => ({
      ...tank,
      startKg: values[`start${tank.tankIndex}`] ?? tank.startKg,
      endKg: values[`end${tank.tankIndex}`] ?? tank.endKg,
    })),
    loads: loads.map(load => {
      const kg = values[load.id] ?? 0;
      return {
        ...load,
        addedKg: isUnload(load.id) ? -kg : kg,
        deleted: kg === 0,
      };
    }),
  };
  const sides = SIDES.map(side => ({
    side,
    follows: !staying.includes(side),
    moves: followers(opened, edited, neighbours, side),
  }));
  return {
    opened,
    draft,
    followers: sides.flatMap(({side, follows, moves}) => {
      const follower = followerOf(moves, neighbours, side);
      return follower ? {...follower, follows} : [];
    }),
    toggleFollower: side =>
      setStaying(
        staying.includes(side)
          ? staying.filter(other => other !== side)
          : [...staying, side],
      ),
    form,
    dirty: form.dirty || draft !== opened,
    isUnload,
    setField: fieldId => setDraft({...draft, session: {...session, fieldId}}),
    setProduct: (tankIndex, id) => {
      const product = names.productOf(id);
      if (product && id !== tanks[tankIndex].productId) {
        setDraft(
          id === opened.tanks[tankIndex].productId
            ? withSavedProduct(draft, tankIndex, opened)
            : withProduct(draft, tankIndex, product, lots),
        );
      }
    },
    setTankLot: (tankIndex, lotId) =>
      setDraft(withTankLot(draft, tankIndex, lotId)),
    setSource: (id, source) => {
      const next = {
        ...draft,
        loads: loads.map(load =>
          load.id === id ? {...load, guessed: null, ...source} : load,
        ),
      };
      // A tank holds the lot of its last fill.
      const fills = next.loads.filter(load => !isUnload(load.id)).reverse();
      setDraft(
        tanks.reduce((all, {tankIndex}) => {
          const last = fills.find(fill => fill.tankIndex === tankIndex);
          return last ? withTankLot(all, tankIndex, last.lotId) : all;
        }, next),
      );
    },
    addLoad: (tankIndex, unload) => {
      const id = devices.newId();
      setDraft(withLoad(draft, tankIndex, id));
      setUnloadIds(unload ? [...unloadIds, id] : unloadIds);
    },
    check: () =>
      form.check() && [
        edited,
        ...sides.flatMap(({follows, moves}) => (follows ? moves : [])),
      ],
  };
}
