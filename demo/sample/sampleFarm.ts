import {
  addDays,
  format,
  getDayOfYear,
  setHours,
  startOfDay,
  startOfYear,
} from 'date-fns';
import {TABLES} from '../../src/core/records/tables';
import type {Change, EpochMs} from '../../src/core/records/types';
import {LB_PER_KG} from '../../src/core/units';
import {Machine} from '../rig/Machine';
import {FIELDS, JOBS, LOTS, PRODUCTS, YIELDS} from './catalog';
import {equipmentFor, taredScaleFor} from './machineRecords';
import {sampleEquipmentId, workJob} from './workJob';

const WORK_STARTS_HOUR = 8;
const BOUGHT_DAYS_AHEAD = 30;
const CART_LOAD_KG = 24_000;
const LATEST_JOBS = JOBS.filter(({lots}) => !lots[0].seasonsAgo).length;

/** This season's work ended yesterday, or on 31 December if it would straddle New Year. Last season's began on 20 April. */
function seasonDay(nowMs: EpochMs, seasonsAgo: number, day: number): EpochMs {
  const end =
    getDayOfYear(nowMs) > LATEST_JOBS ? startOfDay(nowMs) : startOfYear(nowMs);
  const first = seasonsAgo
    ? new Date(addDays(end, -1).getFullYear() - seasonsAgo, 3, 20)
    : addDays(end, -JOBS.length);
  return setHours(addDays(first, day), WORK_STARTS_HOUR).getTime();
}

/** Cart loads that add up to a field's harvest, no two alike. */
function cartLoadsKg(totalKg: number): number[] {
  const count = Math.ceil(totalKg / CART_LOAD_KG);
  return Array.from({length: count}, (_, load) =>
    Math.round(totalKg / count + 130 * (load - (count - 1) / 2)),
  );
}

const harvestDay = (nowMs: EpochMs, day: number): EpochMs =>
  seasonDay(nowMs, 1, 175 + day);

function harvest(nowMs: EpochMs): Change[] {
  return YIELDS.flatMap(({field, kgPerHa}, day) =>
    cartLoadsKg(field.areaHa * kgPerHa).map((weightKg, load): Change => ({
      table: 'harvestRecords',
      record: {
        id: `${field.id}.harvest.${load}`,
        fieldId: field.id,
        crop: 'Corn',
        weightKg,
        harvestedAt: harvestDay(nowMs, day),
        importedFrom: 'corn-harvest.csv',
        importId: 'sample-harvest',
      },
    })),
  );
}

function sessions(machines: Machine[], nowMs: EpochMs): Change[] {
  const lastIds = new Map<string, string>();
  return JOBS.flatMap((job, day) => {
    const session = {
      id: `sample-session-${day}`,
      startedAt: seasonDay(nowMs, job.lots[0].seasonsAgo, day),
      previousId: lastIds.get(job.machine) ?? null,
    };
    lastIds.set(job.machine, session.id);
    return workJob(
      job,
      machines[TABLES.equipment.type.values.indexOf(job.machine)],
      session,
    );
  });
}

/** Two seasons of a small farm whose equipment is the rig's. Every machine ends with empty tanks, as the rig's begin. */
export function sampleFarm(nowMs: EpochMs): Change[] {
  const machines = [...TABLES.equipment.type.values, 'indicator' as const].map(
    preset => new Machine({preset, calm: true, frameHz: 1}),
  );
  return [
    ...machines.flatMap((machine): Change[] => [
      {table: 'scales', record: taredScaleFor(machine.spec)},
      {
        table: 'equipment',
        record: equipmentFor(machine.spec, sampleEquipmentId(machine)),
      },
    ]),
    ...Object.values(FIELDS).map((record): Change => ({
      table: 'fields',
      record,
    })),
    ...Object.values(PRODUCTS).map((record): Change => ({
      table: 'products',
      record,
    })),
    ...Object.values(LOTS).map(({product, seasonsAgo, ...lot}): Change => ({
      table: 'lots',
      record: {
        ...lot,
        productId: product.id,
        purchasedAt: seasonDay(nowMs, seasonsAgo, -BOUGHT_DAYS_AHEAD),
        notes: '',
        lotNumber: null,
      },
    })),
    ...sessions(machines, nowMs),
    ...harvest(nowMs),
  ];
}

/** This season's export from a grain cart, for trying the import on the sample farm's fields. */
export function sampleCartCsv(nowMs: EpochMs): string {
  const rows = [
    {field: FIELDS.creek, crop: 'Wheat', kgPerHa: 4100},
    {field: FIELDS.river, crop: 'Corn', kgPerHa: 12_200},
  ].flatMap(({field, crop, kgPerHa}) =>
    cartLoadsKg(field.areaHa * kgPerHa).map(kg => [
      format(seasonDay(nowMs, 0, JOBS.length - 1), 'yyyy-MM-dd'),
      field.name,
      crop,
      Math.round(kg * LB_PER_KG),
    ]),
  );
  return [['Date', 'Field', 'Crop', 'Weight (lb)'], ...rows].join('\r\n');
}
