import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type {Statement} from '../../../src/core/ports/storage';
import {memoryEngine, type MemoryEngine} from '../../sql/memoryEngine';
import {StrictDriver} from '../../sql/StrictDriver';
import {local} from './local';
import {snapshots} from './snapshots';

/** localStorage holds about five million characters for all phones together. */
const SNAPSHOT_AT_CHARS = 300_000;
const MAX_ENTRY_CHARS = 1_000_000;

/**
 * Keeps an in-memory database across reloads. IndexedDB takes a snapshot now and then, but a reload can
 * cut it short, so each write since the last goes to a journal in localStorage at once.
 */
export class BrowserDriver extends StrictDriver {
  private journalChars = 0;
  /** The snapshot that holds a write too large for the journal. */
  private unjournalled: Promise<void> | null = null;

  private constructor(
    private readonly memory: MemoryEngine,
    private readonly fileName: string,
    private writes: number,
  ) {
    super(memory);
  }

  static async open(fileName: string): Promise<BrowserDriver> {
    const snapshot = await snapshots.get(fileName);
    const memory = await memoryEngine(snapshot?.bytes, {
      locateFile: () => wasmUrl,
    });
    const driver = new BrowserDriver(memory, fileName, snapshot?.writes ?? 0);
    driver.replayJournal();
    return driver;
  }

  static async erase(fileName: string): Promise<void> {
    local.keys(`journal/${fileName}/`).forEach(local.remove);
    await snapshots.remove(fileName);
  }

  async batch(statements: Statement[]): Promise<void> {
    this.transact(statements);
    const entry = JSON.stringify(statements);
    this.writes++;
    this.journalChars += entry.length;
    if (entry.length > MAX_ENTRY_CHARS) {
      this.unjournalled = this.takeSnapshot();
    } else {
      local.set(this.journalKey(this.writes), entry);
      if (this.journalChars > SNAPSHOT_AT_CHARS) {
        await this.takeSnapshot();
      }
    }
    await this.unjournalled;
  }

  private journalKey(write: number | ''): string {
    return `journal/${this.fileName}/${write}`;
  }

  private replayJournal(): void {
    const first = this.writes + 1;
    let entry: string | null;
    while ((entry = local.get(this.journalKey(this.writes + 1)))) {
      this.transact(JSON.parse(entry));
      this.writes++;
      this.journalChars += entry.length;
    }
    // What follows a gap was never reported as saved.
    this.dropJournal(write => write < first || write > this.writes);
  }

  private async takeSnapshot(): Promise<void> {
    const {writes} = this;
    this.journalChars = 0;
    this.freeStatements();
    await snapshots.put(this.fileName, {bytes: this.memory.toBytes(), writes});
    this.dropJournal(write => write <= writes);
  }

  private dropJournal(unwanted: (write: number) => boolean): void {
    const start = this.journalKey('');
    local
      .keys(start)
      .filter(key => unwanted(Number(key.slice(start.length))))
      .forEach(local.remove);
  }
}
