import { createHash, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Returns an argon2id hash. Keyboards differ in how they compose accents, hence NFKC. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

const UNMATCHABLE_HASH = await hashSecret(randomUUID());

/** Takes as long without `secretHash` as with it, so timing does not reveal a missing account. */
export function verifySecret(secretHash: string | undefined, secret: string): Promise<boolean> {
  return verify(secretHash ?? UNMATCHABLE_HASH, secret.normalize('NFKC'));
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
