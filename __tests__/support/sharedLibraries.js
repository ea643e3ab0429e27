/* global requireOnce */
// Jest loads every module anew for each test file. These are large and keep nothing of a test, so a worker keeps them.
for (const name of [
  'better-sqlite3',
  'fastify',
  'kysely',
  'pg',
  'sql.js',
  'zod',
]) {
  jest.doMock(name, () => requireOnce(name));
}
