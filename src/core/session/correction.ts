import type {MeasuredValues, Product} from '../records/types';
import type {SessionRecords} from './opening';

function measuredValues({
  session,
  tanks,
  loads,
}: SessionRecords): MeasuredValues {
  return {
    fieldId: session.fieldId,
    tanks: tanks.map(({tankIndex, productId, lotId, startKg, endKg}) => ({
      tankIndex,
      productId,
      lotId,
      startKg,
      endKg,
    })),
    loads: loads
      .filter(load => !load.deleted)
      .map(({tankIndex, lotId, addedKg}) => ({tankIndex, lotId, addedKg})),
  };
}

const fingerprint = (records: SessionRecords): string =>
  JSON.stringify([
    measuredValues(records),
    records.session.typedAreaHa,
    records.loads.map(load => load.viaTender),
  ]);

/** The edited records, with the values from before their first correction. Null when nothing differs. */
export function corrected(
  saved: SessionRecords,
  edited: SessionRecords,
): SessionRecords | null {
  return fingerprint(saved) === fingerprint(edited)
    ? null
    : {
        ...edited,
        session: {
          ...edited.session,
          measured: saved.session.measured ?? measuredValues(saved),
        },
      };
}

/** Another product brings its own target, and leaves the lots of the old one. */
export function withProduct(
  records: SessionRecords,
  tankIndex: number,
  {id, targetRateKgPerHa}: Product,
): SessionRecords {
  if (records.tanks[tankIndex].productId === id) {
    return records;
  }
  return {
    ...records,
    tanks: records.tanks.map(tank =>
      tank.tankIndex === tankIndex
        ? {...tank, productId: id, lotId: null, targetRateKgPerHa}
        : tank,
    ),
    loads: records.loads.map(load =>
      load.tankIndex === tankIndex ? {...load, lotId: null} : load,
    ),
  };
}

/** Adds an empty fill, for one that was missed. */
export function withLoad(
  records: SessionRecords,
  tankIndex: number,
  id: string,
): SessionRecords {
  const {session, tanks, loads} = records;
  const at = session.finishedAt ?? session.startedAt;
  const {lotId} = tanks[tankIndex];
  return {
    ...records,
    loads: [
      ...loads,
      {
        id,
        sessionId: session.id,
        tankIndex,
        lotId,
        addedKg: 0,
        viaTender: false,
        at,
      },
    ],
  };
}
