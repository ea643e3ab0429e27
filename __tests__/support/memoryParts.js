import {memoryEngine} from '../../demo/sql/memoryEngine';
import {StrictDriver} from '../../demo/sql/StrictDriver';
import {afterThisTest} from './cleanups';

function memoryFiles(engines) {
  const keep = list => async (name, text) => list.push({name, text}) > 0;
  const files = {
    /** What the next pick gives, as `{name, text}`; null is a cancel. */
    toPick: null,
    saved: [],
    shared: [],
    async erase(fileName) {
      engines.get(fileName).close();
      engines.delete(fileName);
    },
    pick: async () => {
      const file = files.toPick;
      return (
        file && {
          name: file.name,
          sizeBytes: file.sizeBytes ?? Buffer.byteLength(file.text),
          readText: async () => file.text,
        }
      );
    },
  };
  files.saveCsv = keep(files.saved);
  files.share = keep(files.shared);
  return files;
}

/** A phone's storage and files. They outlive a launch of the app, and end with the test. */
export function memoryParts() {
  const values = new Map();
  const engines = new Map();
  afterThisTest(() => engines.forEach(engine => engine.close()));
  const parts = {
    files: memoryFiles(engines),
    keyValue: {
      values,
      get: async key => values.get(key) ?? null,
      set: async (key, value) => {
        values.set(key, value);
      },
      remove: async key => {
        values.delete(key);
      },
    },
    /** The database that was opened last. */
    driver: null,
    engines,
    async openSql(fileName) {
      if (!engines.has(fileName)) {
        engines.set(fileName, await memoryEngine());
      }
      parts.driver = new StrictDriver({...engines.get(fileName), close() {}});
      return parts.driver;
    },
  };
  return parts;
}
