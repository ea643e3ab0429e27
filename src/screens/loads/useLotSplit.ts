import {useState} from 'react';
import type {PendingQuery} from '../../components/Pending';
import {useFarm, useStored} from '../../contexts';
import {
  leftoverProductId,
  likelyLots,
  likelyViaTender,
  type LotOption,
} from '../../core/loads/suggestion';
import type {LoadPart} from '../../core/session/entries';
import {hasTender, lastFillOf, lotOptions} from '../../database/loadSources';
import {useRecording} from '../apply/useRecording';

interface Picks {
  /** These two follow the suggestion until the operator picks. */
  lotId?: string | null;
  viaTender?: boolean;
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

/** Which lots a tank's fill comes from, or its unload goes to. */
export function useLotSplit(
  tankIndex: number,
  unloading: boolean,
  kg: number,
): LotSplit {
  const {devices} = useFarm();
  const tank = useRecording(({view}) => {
    const {productId, lotId} = view.tanks[tankIndex].assignment;
    const {equipmentId, delivery} = view.session;
    const leftoverId = unloading && leftoverProductId(view, tankIndex);
    const productIds = leftoverId ? [leftoverId, productId] : [productId];
    return {productIds, lotId, equipmentId, delivery};
  });
  const {productIds = [], equipmentId = '', delivery = false} = tank ?? {};
  const [productId = ''] = productIds;
  const query = useStored(
    ['lotChoices', equipmentId, productIds],
    ['lots', 'loadEvents', 'sessions', 'equipment'],
    async database => {
      const now = devices.clock.wallMs();
      const lots = productIds.map(id => lotOptions(database, id, now));
      return {
        lots: (await Promise.all(lots)).flat(),
        lastFill: await lastFillOf(database, equipmentId, productId, now),
        tendered: await hasTender(database),
      };
    },
  );
  const {lots, lastFill = null, tendered = false} = query.data ?? {};
  const [entryId] = useState(() => devices.newId());
  // A lot picked for one tank must not follow the form to the other, or from a fill to an unload.
  const [picksByUse, setPicksByUse] = useState<Record<string, Picks>>({});
  const use = `${tankIndex} ${unloading}`;
  const picks = picksByUse[use] ?? {earlier: []};
  const pick = (change: Partial<Picks>): void =>
    setPicksByUse({...picksByUse, [use]: {...picks, ...change}});

  const {earlier} = picks;
  const restKg = earlier.reduce((rest, {addedKg}) => rest - addedKg, kg);
  const history = {productId, lotId: tank?.lotId ?? null, lastFill};
  const likely = likelyLots(lots ?? [], history, {
    unloading,
    kg: restKg,
  }).filter(({lot}) => !earlier.some(part => part.lotId === lot.id));
  const {lotId = likely[0]?.lot.id ?? null} = picks;
  const chosen = lots?.find(({lot}) => lot.id === lotId);
  const {
    viaTender = tendered &&
      !delivery &&
      !unloading &&
      likelyViaTender(chosen, history),
  } = picks;
  const part = (addedKg: number): LoadPart => ({
    id: `${entryId}.${earlier.length}`,
    lotId,
    addedKg,
    viaTender,
  });
  return {
    query,
    productId,
    delivery,
    tendered,
    lots,
    likely,
    lotId,
    viaTender,
    earlier,
    pick,
    splitOff: shareKg =>
      pick({earlier: [...earlier, part(shareKg)], lotId: undefined}),
    restKg,
    parts: [...earlier, part(unloading ? -restKg : restKg)],
  };
}
