import type {SqlDriver, Statement} from '../core/ports/storage';

const SYNCED =
  'id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL';

/** Notes the start of the earliest session in which one of `columns` has changed, for `lotTrace.ts`. */
function staleTriggers(table: string, columns: string): string[] {
  const [id, start] =
    table === 'sessions' ? ['id', 'NEW.startedAt'] : ['sessionId', 'staleAt'];
  const same = `id deleted ${columns}`.replace(/\w+/g, 'AND $& IS NEW.$&');
  return ['INSERT', 'UPDATE'].map(
    write => `CREATE TRIGGER ${table}_${write} BEFORE ${write} ON ${table}
      WHEN NOT EXISTS (SELECT 1 FROM ${table} WHERE 1 ${same}) BEGIN
      UPDATE traceState SET changes = changes + 1,
        staleAt = MIN(staleAt, ${start}, IFNULL((SELECT startedAt FROM sessions WHERE id = NEW.${id}), staleAt)); END`,
  );
}

/** Entry N takes a database from format N to N + 1. A released entry is never edited. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE settings (${SYNCED}, weightUnit TEXT NOT NULL, areaUnit TEXT NOT NULL,
      theme TEXT NOT NULL, shareEnabled INTEGER NOT NULL, shareCode TEXT)`,
    `CREATE TABLE scales (${SYNCED}, name TEXT NOT NULL, tareOffsetsKg TEXT NOT NULL,
      calibrationFactors TEXT NOT NULL, lastSeenAt INTEGER)`,
    `CREATE TABLE equipment (${SYNCED}, name TEXT NOT NULL, type TEXT NOT NULL, tankCount INTEGER NOT NULL,
      tankLabels TEXT NOT NULL, capacitiesKg TEXT NOT NULL, widthM REAL, scaleId TEXT)`,
    `CREATE TABLE fields (${SYNCED}, name TEXT NOT NULL, areaHa REAL NOT NULL, lat REAL, lon REAL)`,
    `CREATE TABLE products (${SYNCED}, name TEXT NOT NULL, kind TEXT NOT NULL, bushelWeightKg REAL,
      targetRateKgPerHa REAL)`,
    `CREATE TABLE lots (${SYNCED}, productId TEXT NOT NULL, source TEXT NOT NULL, sourceName TEXT NOT NULL,
      purchasedKg REAL NOT NULL, purchasedAt INTEGER NOT NULL, notes TEXT NOT NULL)`,
    `CREATE TABLE sessions (${SYNCED}, equipmentId TEXT NOT NULL, fieldId TEXT NOT NULL, state TEXT NOT NULL,
      deviceId TEXT NOT NULL, previousId TEXT, delivery INTEGER NOT NULL, startedAt INTEGER NOT NULL, finishedAt INTEGER,
      lat REAL, lon REAL, measuredAreaHa REAL, typedAreaHa REAL, flags TEXT NOT NULL, pauses TEXT NOT NULL,
      measured TEXT)`,
    `CREATE TABLE tankAssignments (${SYNCED}, sessionId TEXT NOT NULL, tankIndex INTEGER NOT NULL,
      productId TEXT NOT NULL, lotId TEXT, startKg REAL, endKg REAL, unmeteredKg REAL NOT NULL,
      targetRateKgPerHa REAL)`,
    `CREATE TABLE loadEvents (${SYNCED}, sessionId TEXT NOT NULL, tankIndex INTEGER NOT NULL, lotId TEXT,
      addedKg REAL NOT NULL, viaTender INTEGER NOT NULL, at INTEGER NOT NULL)`,
    `CREATE TABLE samples (${SYNCED}, sessionId TEXT NOT NULL, tankIndex INTEGER NOT NULL, kg REAL NOT NULL,
      at INTEGER NOT NULL, mode TEXT NOT NULL) WITHOUT ROWID`,
    `CREATE TABLE favourites (${SYNCED}, shareCode TEXT NOT NULL, label TEXT NOT NULL,
      addedAt INTEGER NOT NULL)`,
    `CREATE TABLE harvestRecords (${SYNCED}, fieldId TEXT NOT NULL, crop TEXT NOT NULL, weightKg REAL NOT NULL,
      harvestedAt INTEGER NOT NULL, importedFrom TEXT NOT NULL, importId TEXT NOT NULL)`,
    `CREATE TABLE syncMeta (tableName TEXT NOT NULL, recordId TEXT NOT NULL, dirty INTEGER NOT NULL,
      lastSyncedAt INTEGER, refusal TEXT, PRIMARY KEY (tableName, recordId)) WITHOUT ROWID`,
    'CREATE TABLE localState (name TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
    'CREATE INDEX dirtyRecords ON syncMeta (tableName, recordId) WHERE dirty = 1',
    'CREATE INDEX sessionsByState ON sessions (state, startedAt)',
    'CREATE INDEX sessionsByEquipment ON sessions (equipmentId, startedAt)',
    'CREATE INDEX sessionsByField ON sessions (fieldId)',
    'CREATE INDEX tanksBySession ON tankAssignments (sessionId, tankIndex)',
    'CREATE INDEX loadsBySession ON loadEvents (sessionId, tankIndex)',
    'CREATE INDEX loadsByLot ON loadEvents (lotId)',
    'CREATE INDEX samplesBySession ON samples (sessionId, at)',
    'CREATE INDEX harvestByImport ON harvestRecords (importId)',
    'CREATE INDEX harvestByDay ON harvestRecords (harvestedAt, fieldId, crop, weightKg, deleted)',
  ],
  [
    'DROP INDEX loadsByLot',
    'DROP INDEX loadsBySession',
    'CREATE INDEX loadsByLot ON loadEvents (lotId, deleted, viaTender, addedKg)',
    'CREATE INDEX loadsBySession ON loadEvents (sessionId, tankIndex, deleted, addedKg)',
    'CREATE INDEX refusedRecords ON syncMeta (dirty) WHERE refusal IS NOT NULL',
  ],
  [
    `CREATE TABLE recordNotes (notedTable TEXT NOT NULL, notedId TEXT NOT NULL, stamps TEXT, newer TEXT,
      PRIMARY KEY (notedTable, notedId))`,
    `CREATE TABLE logPages (${SYNCED}, equipmentId TEXT NOT NULL, deviceId TEXT NOT NULL, seq INTEGER NOT NULL,
      afterSessionId TEXT, fromAt INTEGER NOT NULL, toAt INTEGER NOT NULL, format INTEGER NOT NULL, text TEXT NOT NULL)`,
    'CREATE INDEX pagesByTime ON logPages (equipmentId, toAt)',
    'CREATE INDEX pagesByPhone ON logPages (equipmentId, deviceId, seq)',
    'CREATE INDEX pagesBySession ON logPages (afterSessionId)',
    'ALTER TABLE tankAssignments ADD COLUMN notes TEXT',
    'ALTER TABLE sessions ADD COLUMN partOf TEXT',
    'ALTER TABLE lots ADD COLUMN lotNumber TEXT',
    'ALTER TABLE sessions ADD COLUMN takeOvers INTEGER',
    'ALTER TABLE scales ADD COLUMN tankSetups TEXT',
    'ALTER TABLE scales ADD COLUMN indicator TEXT',
    'ALTER TABLE scales ADD COLUMN adapterIds TEXT',
    'ALTER TABLE loadEvents ADD COLUMN guessed TEXT',
    `CREATE TABLE lotMoves (lotId TEXT, startedAt INTEGER, sessionId TEXT, tankIndex INTEGER,
      drawnKg REAL, recordedKg REAL, handedKg REAL, appliedKg REAL,
      PRIMARY KEY (lotId, startedAt, sessionId, tankIndex)) WITHOUT ROWID`,
    'CREATE INDEX movesByStart ON lotMoves (startedAt)',
    'CREATE TABLE holdings (closedAt INTEGER PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE traceState (changes INTEGER NOT NULL, staleAt INTEGER NOT NULL)',
    'INSERT INTO traceState SELECT 0, IFNULL(MIN(startedAt), 9e15) FROM sessions',
    ...staleTriggers(
      'sessions',
      'equipmentId fieldId state delivery startedAt finishedAt',
    ),
    ...staleTriggers(
      'tankAssignments',
      'sessionId tankIndex productId lotId startKg endKg',
    ),
    ...staleTriggers(
      'loadEvents',
      'sessionId tankIndex lotId addedKg viaTender guessed at',
    ),
    'ALTER TABLE lots ADD COLUMN seedsPerKg REAL',
    'ALTER TABLE products ADD COLUMN targetSeedsPerHa REAL',
    'ALTER TABLE equipment ADD COLUMN feed TEXT',
    'ALTER TABLE tankAssignments ADD COLUMN rowShare REAL',
    'ALTER TABLE tankAssignments ADD COLUMN seedsPerKg REAL',
    'ALTER TABLE tankAssignments ADD COLUMN endSeedsPerKg REAL',
  ],
];

export async function migrate(driver: SqlDriver): Promise<void> {
  const [{user_version: format}] = await driver.select<{user_version: number}>(
    'PRAGMA user_version',
    [],
  );
  if (format > MIGRATIONS.length) {
    throw new Error(
      'These records were saved by a newer version of the app. Update the app to open them.',
    );
  }
  for (let next = format; next < MIGRATIONS.length; next++) {
    const steps = [...MIGRATIONS[next], `PRAGMA user_version = ${next + 1}`];
    await driver.batch(steps.map((sql): Statement => [sql, []]));
  }
}
