import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type {Files} from '../core/ports/storage';
import {deleteSql} from './sql';

const CSV_TYPE = 'text/csv';
/** The share sheet may read from the caches folder only. */
const EXPORTS = `${CachesDirectoryPath}/exports`;

/** The picker rejects when the user cancels. */
function noneIfCancelled(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

/** Gives the file's URI. */
async function writeToCache(fileName: string, text: string): Promise<string> {
  const safeName = fileName.replace(/[^\w.-]+/g, '-');
  const path = `${EXPORTS}/${safeName}`;
  await mkdir(EXPORTS);
  await writeFile(path, text, 'utf8');
  return `file://${encodeURI(path)}`;
}

/** A picked file may be in another app's storage or in the cloud, so it is read from a copy. */
async function readPicked(uri: string, name: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not read ${name}: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    return await readFile(path, 'utf8');
  } finally {
    await unlink(path);
  }
}

export const files: Files = {
  async pick() {
    // Any type: a CSV file goes by half a dozen, depending on where it came from.
    const [file] = await pick().catch(noneIfCancelled);
    if (!file) {
      return null;
    }
    const name = file.name ?? 'Unnamed file';
    let text: Promise<string> | undefined;
    return {
      name,
      sizeBytes: file.size ?? 0,
      // On iOS making the copy moves the picked file, so it can be done only once.
      readText: () => (text ??= readPicked(file.uri, name)),
    };
  },

  async saveCsv(fileName, text) {
    const sourceUris = [await writeToCache(fileName, text)];
    const request = {sourceUris, fileName, mimeType: CSV_TYPE, copy: true};
    const [saved] = await saveDocuments(request).catch(noneIfCancelled);
    if (saved?.error) {
      throw new Error(`Could not save ${fileName}: ${saved.error}`);
    }
    return saved !== undefined;
  },

  async share(fileName, text) {
    const url = await writeToCache(fileName, text);
    const type = fileName.endsWith('.csv') ? CSV_TYPE : 'text/plain';
    return (await Share.open({url, type, failOnCancel: false})).success;
  },

  async erase(databaseName) {
    await deleteSql(databaseName);
    if (await exists(EXPORTS)) {
      await unlink(EXPORTS);
    }
  },
};
