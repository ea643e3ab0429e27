import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {Turns} from '../Turns';

/** scrypt with N = 16384, r = 8 and p = 5: 16 MB a hash. */
const COST = 2 ** 14;

/** Node has four threads for hashes, and needs the same ones to look up the database's host name. */
const THREADS = 2;
const threads = new Turns(50, 'people are signing in');
let hashCount = 0;

const derive = (password: string, salt: string, N: number): Promise<Buffer> =>
  threads.take(
    String(hashCount++ % THREADS),
    () =>
      new Promise((resolve, reject) =>
        // Two keyboards can spell one accented letter in two ways.
        scrypt(password.normalize('NFKC'), salt, 32, {N, p: 5}, (error, key) =>
          error ? reject(error) : resolve(key),
        ),
      ),
  );

export async function hashPassword(
  password: string,
  cost = COST,
): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('hex')].join('$');
}

export async function matchesPassword(
  password: string,
  passwordHash: string,
): Promise<boolean> {
  const [, cost, salt, key] = passwordHash.split('$');
  return timingSafeEqual(
    await derive(password, salt, Number(cost)),
    Buffer.from(key, 'hex'),
  );
}
