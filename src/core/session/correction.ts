import type {MeasuredValues} from '../records/types';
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
