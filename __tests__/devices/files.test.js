import {exists, readFile, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import SQLite from 'react-native-sqlite-storage';
import {files} from '../../src/devices/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-sqlite-storage', () => ({deleteDatabase: jest.fn()}));

const CANCELLED = {code: 'OPERATION_CANCELED'};

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([
    {uri: 'content://7', name: 'Cart 100%.csv', size: 9},
  ]);
});

test('a picked file is copied only when read, once, and the copy is removed', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///app%20data/cache/1/picked'},
  ]);
  readFile.mockResolvedValue('Field,kg\n');
  const file = await files.pick();
  expect(file).toMatchObject({name: 'Cart 100%.csv', sizeBytes: 9});
  expect(keepLocalCopy).not.toHaveBeenCalled();
  expect([await file.readText(), await file.readText()]).toEqual([
    'Field,kg\n',
    'Field,kg\n',
  ]);
  expect(readFile.mock.calls).toEqual([
    ['file:///app data/cache/1/picked', 'utf8'],
  ]);
  expect(unlink).toHaveBeenCalledWith('file:///app data/cache/1/picked');
});

test('a copy or a save that fails while resolving is an error that names the file', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No connection'},
  ]);
  saveDocuments.mockResolvedValue([{error: 'Disk full'}]);
  await expect((await files.pick()).readText()).rejects.toThrow(
    'Could not read Cart 100%.csv: No connection',
  );
  await expect(files.saveCsv('use.csv', '')).rejects.toThrow(
    'Could not save use.csv: Disk full',
  );
});

test('cancelling is no error, and any other rejection is', async () => {
  pick
    .mockRejectedValueOnce(CANCELLED)
    .mockRejectedValueOnce(new Error('No file app'));
  saveDocuments.mockRejectedValue(CANCELLED);
  Share.open.mockImplementation(async ({failOnCancel = true}) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : {success: false},
  );
  expect([
    await files.pick(),
    await files.saveCsv('a.csv', ''),
    await files.share('a.csv', ''),
  ]).toEqual([null, false, false]);
  await expect(files.pick()).rejects.toThrow('No file app');
});

test('a file is saved and shared from the caches folder, whatever its name holds', async () => {
  saveDocuments.mockResolvedValue([{error: null}]);
  Share.open.mockResolvedValue({success: true});
  const name = '../North #2.csv';
  const url = 'file:///app%20data/cache/exports/..-North-2.csv';
  expect([
    await files.saveCsv(name, 'a,b'),
    await files.share(name, 'a,b'),
  ]).toEqual([true, true]);
  expect(writeFile).toHaveBeenCalledWith(
    '/app data/cache/exports/..-North-2.csv',
    'a,b',
    'utf8',
  );
  expect(saveDocuments.mock.calls[0][0].sourceUris).toEqual([url]);
  expect(Share.open.mock.calls[0][0]).toMatchObject({url, type: 'text/csv'});
});

test('erasing a database takes the copies of its exports too', async () => {
  SQLite.deleteDatabase.mockImplementation((_, done) => done());
  exists.mockResolvedValue(true);
  await files.erase('farm.db');
  expect(SQLite.deleteDatabase.mock.calls[0][0].name).toBe('farm.db');
  expect(unlink).toHaveBeenCalledWith('/app data/cache/exports');
});
