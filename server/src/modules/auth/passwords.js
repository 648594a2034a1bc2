import { hash, verify } from '@node-rs/argon2';
import { generateToken } from '../../utils/tokens.js';

const DUMMY_HASH = await hash(generateToken());

// Keyboards differ in whether they produce composed or decomposed accented characters.
const normalizePassword = (password) => password.normalize('NFKC');

/** Returns an Argon2id hash with the library's default cost: 19 MiB, 2 iterations. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** Returns true if `password` matches. A missing `passwordHash` takes as long as a mismatch. */
export function verifyPassword(passwordHash, password) {
  return verify(passwordHash ?? DUMMY_HASH, normalizePassword(password));
}
