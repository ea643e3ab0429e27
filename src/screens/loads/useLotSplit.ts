import {subDays} from 'date-fns/subDays';
import {useState} from 'react';
import {useFarm, useStored} from '../../contexts';
import type {LotBalance} from '../../core/inventory/lots';
import type {LoadPart} from '../../core/session/entries';
import {lotBalances} from '../../database/lots';
import {tenderLotIds} from '../../database/sessions';
import {useRecording} from '../apply/useRecording';

/** A tender filled longer ago than this has likely been emptied. */
const TENDER_HOLDS_DAYS = 7;
/** Under this, an overdraw is the scale's own error. */
const OVERDRAW_KG = 0.5;

export interface LotSplit {
  productId: string;
  /** Undefined until they have been read. */
  lots: LotBalance[] | undefined;
  /** The lots worth offering first: those with something left, in the tender or in this tank. */
  likelyLots: LotBalance[];
  lotId: string | null;
  setLotId(lotId: string | null): void;
  /** Null on a farm with no tender, and on the tender itself. */
  viaTender: boolean | null;
  setViaTender(viaTender: boolean): void;
  /** The shares already given to other lots. The chosen lot takes the rest. */
  earlier: LoadPart[];
  splitOff(kg: number): void;
  unsplit(): void;
  partsOf(totalKg: number): LoadPart[];
  overdraws(totalKg: number): {balance: LotBalance; kg: number}[];
}

/** Which lots a tank's fill comes from, or its unload goes to. */
export function useLotSplit(tankIndex: number, unloading: boolean): LotSplit {
  const {devices} = useFarm();
  const tank = useRecording(({view: {tanks, loads, session}}) => ({
    productId: tanks[tankIndex].assignment.productId,
    // Leftovers of the product before may still be coming out.
    leftoverId: unloading ? tanks[tankIndex].previousProductId : null,
    lotId:
      tanks[tankIndex].assignment.lotId ??
      loads[loads.length - 1]?.lotId ??
      null,
    viaTender: loads[loads.length - 1]?.viaTender ?? null,
    delivery: session.delivery,
  }));
  const productIds = [...new Set([tank?.productId, tank?.leftoverId])].flatMap(
    id => id ?? [],
  );
  const {data} = useStored(
    ['lotChoices', productIds],
    ['lots', 'loadEvents', 'equipment'],
    async database => ({
      lots: (
        await Promise.all(productIds.map(id => lotBalances(database, id)))
      ).flat(),
      hasTender:
        (await database.list('equipment', "type = 'tender'")).length > 0,
      inTender: await tenderLotIds(
        database,
        subDays(devices.clock.wallMs(), TENDER_HOLDS_DAYS).getTime(),
      ),
    }),
  );
  const [entryId] = useState(() => devices.newId());
  const [chosen, setChosen] = useState<{
    lotId?: string | null;
    viaTender?: boolean;
  }>({});
  const [earlier, setEarlier] = useState<LoadPart[]>([]);

  const tendered = !!data?.hasTender && !tank?.delivery;
  const inTender = (id: string | null): boolean =>
    tendered && data.inTender.includes(id ?? '');
  const likelyLots = (data?.lots ?? []).filter(
    ({lot, remainingKg}) =>
      remainingKg > 0 || inTender(lot.id) || lot.id === tank?.lotId,
  );
  const unused = likelyLots.filter(
    ({lot}) => !earlier.some(part => part.lotId === lot.id),
  );
  const suggested =
    unused.find(
      ({lot, remainingKg}) =>
        lot.id === tank?.lotId &&
        (unloading || remainingKg > 0 || inTender(lot.id)),
    ) ??
    unused.find(({lot}) => inTender(lot.id)) ??
    unused.find(({remainingKg}) => remainingKg > 0) ??
    unused[0];
  const lotId =
    chosen.lotId === undefined ? (suggested?.lot.id ?? null) : chosen.lotId;
  const viaTender = tendered
    ? (chosen.viaTender ?? (!unloading && (tank?.viaTender ?? inTender(lotId))))
    : null;

  const part = (addedKg: number): LoadPart => ({
    id: `${entryId}.${earlier.length}`,
    lotId,
    addedKg,
    viaTender: !!viaTender,
  });
  const partsOf = (totalKg: number): LoadPart[] => [
    ...earlier,
    part(earlier.reduce((kg, other) => kg - other.addedKg, totalKg)),
  ];
  return {
    productId: tank?.productId ?? '',
    lots: data?.lots,
    likelyLots,
    lotId,
    viaTender,
    earlier,
    partsOf,
    setLotId: id => setChosen({...chosen, lotId: id}),
    setViaTender: via => setChosen({...chosen, viaTender: via}),
    splitOff: kg => {
      setEarlier([...earlier, part(kg)]);
      setChosen({viaTender: chosen.viaTender});
    },
    unsplit: () => setEarlier([]),
    overdraws: totalKg =>
      (data?.lots ?? [])
        .map(balance => ({
          balance,
          kg: partsOf(totalKg).reduce(
            (kg, each) =>
              kg +
              (each.lotId === balance.lot.id && !each.viaTender
                ? each.addedKg
                : 0),
            -balance.remainingKg,
          ),
        }))
        .filter(({kg}) => kg > OVERDRAW_KG),
  };
}
