import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {resetPassword} from '../server/accounts/accounts';
import {email, readCredential} from '../server/accounts/credentials';
import {storeLocation} from '../server/environment';
import {openStore, sqlitePath} from '../server/store/openStore';

/** The password is made here, as one typed in a command would stay in the shell's history. */
export async function run(args: string[]): Promise<void> {
  if (args.length !== 1) {
    throw new Error('Name one account: reset-password EMAIL');
  }
  const credentials = {
    email: readCredential(email, args[0]),
    password: randomBytes(8)
      .toString('hex')
      .replace(/(.{4})(?=.)/g, '$1-'),
  };
  const location = storeLocation(process.env);
  const path = sqlitePath(location.dataDir);
  if (!location.databaseUrl && !existsSync(path)) {
    throw new Error(
      `There is no database at ${path}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  const store = await openStore(location);
  try {
    await resetPassword({store, now: Date.now}, credentials);
  } finally {
    await store.destroy();
  }
  console.log(`New password for ${credentials.email}: ${credentials.password}`);
  console.log('Each of its phones keeps its records and must sign in again.');
}
