import {
  describeBalance,
  isLow,
  lotTitle,
  type LotBalance,
} from '../core/inventory/lots';
import type {Stop} from '../core/ports/common';
import {DEFAULT_SETTINGS} from '../core/records/settings';
import {nameOf} from '../core/reports/report';
import {formatWeight} from '../core/units';
import type {Database} from '../database/Database';
import {lotBalances, lotsChangedSince} from '../database/lots';
import {updateTrace} from '../database/lotTrace';
import {localStateStatement} from '../database/statements';
import {oneAtATime} from './oneAtATime';
import type {Workspace} from './Workspace';

const KNOWN_LOW = 'lowLots';

/** A lot that ran low longer ago than this is no news. A restore brings years of them. */
const NEWS_MS = 12 * 3_600_000;

async function noticeOf(
  database: Database,
  balances: LotBalance[],
): Promise<[title: string, body: string]> {
  if (balances.length > 1) {
    return [
      `${balances.length} lots are running low`,
      'Each has less than 10% left. See Inventory.',
    ];
  }
  const [balance] = balances;
  const product = await database.get('products', balance.lot.productId);
  const units =
    (await database.get('settings', DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
  const left = describeBalance(
    balance,
    kg => formatWeight(kg, units, product).text,
  );
  const plight = balance.remainingKg > 0 ? 'running low' : 'used up';
  return [
    `Lot ${plight}: ${lotTitle(balance.lot)}`,
    `${nameOf(product)}: ${left}.`,
  ];
}

/** Warns once each time that a lot falls below 10%. */
export function watchStock({database, devices, notifier}: Workspace): Stop {
  const checking = oneAtATime(async () => {
    const known = new Set(await database.localState<string[]>(KNOWN_LOW));
    const low = (await lotBalances(database)).filter(isLow);
    const crossed = low.filter(({lot}) => !known.has(lot.id));
    if (crossed.length === 0 && low.length === known.size) {
      return;
    }
    const recent = await lotsChangedSince(
      database,
      devices.clock.wallMs() - NEWS_MS,
    );
    const news = crossed.filter(({lot}) => recent.has(lot.id));
    const notice = news.length > 0 && (await noticeOf(database, news));
    const ids = low.map(({lot}) => lot.id);
    await database.save([], [localStateStatement(KNOWN_LOW, ids)]);
    if (notice) {
      notifier.notify(...notice);
    }
  });

  // After an upgrade this traces every season, which the first fill should not have to wait for.
  updateTrace(database).catch(() => {});
  return database.subscribe(({tables}) => {
    if (tables.includes('lots') || tables.includes('loadEvents')) {
      // A check that fails has marked nothing as known, so the next one makes up for it.
      checking.request().catch(() => {});
    }
  });
}
