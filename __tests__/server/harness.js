import {randomUUID} from 'crypto';
import {cpSync, mkdtempSync, rmSync} from 'fs';
import {tmpdir} from 'os';
import {join} from 'path';
import pg from 'pg';
import {buildApp} from '../../server/app';
import {fetchFrom} from '../../server/standIn';
import {openStore} from '../../server/store/openStore';
import {columnsOf} from '../../src/core/records/tables';
import {afterThisTest} from '../support/cleanups';

export const NOW = Date.parse('2026-04-20T12:00:00Z');
export const DAY_MS = 86_400_000;
export const PASSWORD = 'corn and beans';

const {TEST_DATABASE_URL} = process.env;

async function administer(sql) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Each makes a throwaway database: an empty one, or a copy of a closed one. */
const STORES = {
  async SQLite(original) {
    const dataDir = mkdtempSync(join(tmpdir(), 'planter-server-'));
    afterThisTest(() => rmSync(dataDir, {recursive: true}));
    if (original) {
      cpSync(original.dataDir, dataDir, {recursive: true});
    }
    return {dataDir};
  },
  async PostgreSQL(original) {
    const name = `planter_${randomUUID().replaceAll('-', '')}`;
    await administer(
      `CREATE DATABASE ${name} TEMPLATE ${original?.name ?? 'template0'}`,
    );
    afterThisTest(() => administer(`DROP DATABASE ${name} WITH (FORCE)`));
    const url = new URL(TEST_DATABASE_URL);
    url.pathname = name;
    return {name, databaseUrl: url.href};
  },
};

export const ENGINES = ['SQLite', ...(TEST_DATABASE_URL ? ['PostgreSQL'] : [])];

export const newLocation = (engine, original) => STORES[engine](original);

export const envFor = ({dataDir, databaseUrl = ''}) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

/** Calls that resolve to `{status, ...reply}`. */
export function clientOf(fetch, url, token, headers = {}) {
  const call = async (method, path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...headers,
        ...(body && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: body && JSON.stringify(body),
    });
    return {...(await response.json()), status: response.status};
  };
  const pull = (since = '', query = '') =>
    call('GET', `/sync/pull?since=${since}${query}`);
  return {
    token,
    call,
    pull,
    push: (records, cursor) => call('POST', '/sync/push', {records, cursor}),
    async pullAll(cursor = '', query = '') {
      const page = await pull(cursor, query);
      const rest = page.more
        ? await this.pullAll(page.cursor, query)
        : {cursor: page.cursor, records: []};
      return {...rest, records: [...page.records, ...rest.records]};
    },
    signIn: (email, password = PASSWORD) =>
      call('POST', '/auth/login', {email, password}),
    async signUp(email = 'grower@example.com') {
      const account = await call('POST', '/auth/signup', {
        email,
        password: PASSWORD,
      });
      return {...clientOf(fetch, url, account.token), user: account.user};
    },
  };
}

/** The routes on a real database of this engine, with a clock that the test sets. */
export async function openServer(engine, options = {}) {
  const server = {
    nowMs: NOW,
    logged: [],
    location: options.location ?? (await newLocation(engine)),
    fetch: (...request) => fetchFrom(server.app)(...request),
    client: (token, headers) =>
      clientOf(server.fetch, 'http://server.invalid', token, headers),
    signUp: email => server.client().signUp(email),
    /** `whileDown` may give another database to come back on. */
    async restart(whileDown) {
      await server.app.close();
      server.location = (await whileDown?.()) ?? server.location;
      await open();
    },
    async backUp() {
      let copy;
      await server.restart(async () => {
        copy = await newLocation(engine, server.location);
      });
      return copy;
    },
    restore: copy => server.restart(() => newLocation(engine, copy)),
  };
  async function open() {
    const store = await openStore(server.location);
    server.backend = {
      store,
      now: () => server.nowMs,
      passwordCost: 2,
      log: line => server.logged.push(line),
    };
    const app = buildApp(server.backend, options.trustProxy);
    server.app = app;
    afterThisTest(() => server.app === app && app.close());
  }
  await open();
  return server;
}

export const iso = ms => new Date(ms).toISOString();

const entry =
  (table, columns) =>
  (id, changes = {}, atMs = NOW) => ({
    table,
    record: {
      ...Object.fromEntries(columnsOf(table).map(([name]) => [name, null])),
      id,
      updatedAt: iso(atMs),
      deleted: false,
      ...columns,
      ...changes,
    },
  });

export const field = entry('fields', {
  name: 'North 160',
  areaHa: 64,
});

export const sample = entry('samples', {
  sessionId: 'session',
  tankIndex: 0,
  kg: 900,
  at: iso(NOW),
  mode: 'applying',
});

export const fill = entry('loadEvents', {
  sessionId: 'session',
  tankIndex: 0,
  addedKg: 500,
  viaTender: false,
  at: iso(NOW),
});

export const tank = entry('tankAssignments', {
  sessionId: 'session',
  tankIndex: 0,
  productId: 'product',
  startKg: 1000,
  unmeteredKg: 0,
});

export const session = entry('sessions', {
  equipmentId: 'equipment',
  fieldId: 'field',
  state: 'applying',
  deviceId: 'phone-1',
  delivery: false,
  startedAt: iso(NOW),
  flags: [],
  pauses: [],
});

export const many = (count, make, prefix = 'r') =>
  Array.from({length: count}, (_, n) => make(`${prefix}${n}`));

export const idsOf = ({records}) => records.map(({record}) => record.id);
