import type {Files, PickedFile} from '../../src/core/ports/storage';
import {BrowserDriver} from './storage/BrowserDriver';

async function download(fileName: string, text: string): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: 'text/csv'}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

const picked = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  // A phone's read keeps the byte order mark, which File.text() would drop.
  readText: async () =>
    new TextDecoder('utf-8', {ignoreBOM: true}).decode(
      await file.arrayBuffer(),
    ),
});

/** A browser has no share sheet to rely on, so sharing downloads too. */
export const browserFiles: Files = {
  erase: BrowserDriver.erase,
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(picked(input.files![0]));
      input.oncancel = () => resolve(null);
      input.click();
    }),
  saveCsv: download,
  share: download,
};
