import {useState} from 'react';
import type {PendingQuery} from '../../components/Pending';
import {useFarm, useStored} from '../../contexts';
import {sumOf} from '../../core/collections';
import {
  leftoverProductId,
  suggestLoad,
  type SourcePicks,
  type LoadSources,
  type LotOption,
} from '../../core/loads/suggestion';
import type {LoadPart} from '../../core/session/entries';
import {loadSources} from '../../database/loadSources';
import {TRACED_TABLES} from '../../database/lotTrace';
import {useRecording} from '../apply/useRecording';

interface Picks extends SourcePicks {
  /** The shares already given to other lots. The chosen lot takes the rest. */
  earlier: LoadPart[];
}

export interface LotSplit extends Required<Picks> {
  query: PendingQuery;
  productId: string;
  delivery: boolean;
  /** The farm has a tender. */
  tendered: boolean;
  /** Undefined until they have been read. */
  lots: LotOption[] | undefined;
  /** Likeliest first, without those that have had their share. */
  likely: LotOption[];
  /** What the chosen lot takes. */
  restKg: number;
  parts: LoadPart[];
  pick(picks: Partial<Picks>): void;
  splitOff(kg: number): void;
}

const UNREAD: LoadSources = {
  lots: [],
  recentLotIds: [],
  saidViaTender: null,
  tendered: false,
};

/** Which lots a tank's fill comes from, or its unload goes to. */
export function useLotSplit(
  tankIndex: number,
  unloading: boolean,
  kg: number,
): LotSplit {
  const {devices} = useFarm();
  const tank = useRecording(({view}) => {
    const {productId} = view.tanks[tankIndex].assignment;
    const {equipmentId, delivery} = view.session;
    const leftoverId = unloading && leftoverProductId(view, tankIndex);
    const productIds = leftoverId ? [leftoverId, productId] : [productId];
    return {productIds, equipmentId, delivery};
  });
  const {productIds = [], equipmentId = '', delivery = false} = tank ?? {};
  const [productId = ''] = productIds;
  const [entryId] = useState(() => devices.newId());
  const loaded = {equipmentId, delivery, tankIndex, productIds};
  const query = useStored(
    ['loadSources', loaded, entryId],
    [...TRACED_TABLES, 'lots', 'equipment'],
    database => loadSources(database, loaded, devices.clock.wallMs()),
  );
  const sources = query.data ?? UNREAD;
  const {lots, tendered} = sources;
  // A lot picked for one tank must not follow the form to the other, or from a fill to an unload.
  const [picksByUse, setPicksByUse] = useState<Record<string, Picks>>({});
  const use = `${tankIndex} ${unloading}`;
  const picks = picksByUse[use] ?? {earlier: []};
  const pick = (change: Partial<Picks>): void =>
    setPicksByUse({...picksByUse, [use]: {...picks, ...change}});

  const {earlier} = picks;
  const restKg = earlier.reduce((rest, {addedKg}) => rest - addedKg, kg);
  const unshared = lots.filter(
    ({lot}) => !earlier.some(part => part.lotId === lot.id),
  );
  const {likely, ...source} = suggestLoad(
    {...sources, lots: unshared},
    restKg,
    unloading,
    picks,
  );
  const part = (addedKg: number): LoadPart => ({
    id: `${entryId}.${earlier.length}`,
    addedKg,
    ...source,
  });
  // A guessed unload goes back to whichever lots the tank holds.
  const heldKg = sumOf(lots, option => option.heldKg);
  return {
    query,
    productId,
    delivery,
    tendered,
    lots: query.data?.lots.map(option => ({
      ...option,
      returnableKg: picks.lotId === undefined ? heldKg : option.heldKg,
    })),
    likely,
    lotId: source.lotId,
    viaTender: source.viaTender,
    earlier,
    pick,
    splitOff: shareKg =>
      pick({earlier: [...earlier, part(shareKg)], lotId: undefined}),
    restKg,
    parts: [...earlier, part(unloading ? -restKg : restKg)],
  };
}
