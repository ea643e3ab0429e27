import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';

/** scrypt with N = 16384, r = 8 and p = 5: 16 MB a hash. */
const COST = 2 ** 14;

const derive = (password: string, salt: string, N: number): Promise<Buffer> =>
  new Promise((resolve, reject) =>
    // Two keyboards can spell one accented letter in two ways.
    scrypt(password.normalize('NFKC'), salt, 32, {N, p: 5}, (error, key) =>
      error ? reject(error) : resolve(key),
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
