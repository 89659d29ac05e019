import { hash, verify } from '@node-rs/argon2';
import { Semaphore } from 'async-mutex';

/** OWASP's figures for argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Hashes share libuv's thread pool with token signing and file reads. Excess hashes wait here and
// not in the pool's queue, so a burst of logins does not delay every other request.
const THREAD_POOL_SIZE = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const hashSemaphore = new Semaphore(THREAD_POOL_SIZE);

// Keyboards encode an accented letter in different ways, so both functions normalise first.

export function hashPassword(password: string): Promise<string> {
  return hashSemaphore.runExclusive(() => hash(password.normalize('NFKC'), COST));
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return hashSemaphore.runExclusive(() => verify(passwordHash, password.normalize('NFKC')));
  }
  await hashPassword(password);
  return false;
}
