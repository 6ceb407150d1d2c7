// The stand-in store's signing key, made on this machine the first time it is needed.
import { type Purchase, RECEIPT_ALGORITHM, RECEIPT_AUDIENCE } from '@pupitre/backend';
import { SignJWT } from 'jose';
import { createPrivateKey, createPublicKey, generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readOrCreate } from '../server/readOrCreate';

const newKey = () =>
  generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();

export function openSigningKey(folder: string) {
  const privateKey = createPrivateKey(readOrCreate(join(folder, 'store-private.pem'), newKey));
  const publicKeyFile = join(folder, 'store-public.pem');
  writeFileSync(publicKeyFile, createPublicKey(privateKey).export({ type: 'spki', format: 'pem' }));
  return {
    publicKeyFile,
    sign: (purchase: Purchase) =>
      new SignJWT(purchase)
        .setProtectedHeader({ alg: RECEIPT_ALGORITHM })
        .setAudience(RECEIPT_AUDIENCE)
        .sign(privateKey),
  };
}
