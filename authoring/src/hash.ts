// Versions are short hashes of content.
import { createHash } from 'node:crypto';

export const hashOf = (content: string | Uint8Array): string =>
  createHash('sha256').update(content).digest('hex').slice(0, 16);

export const versioned = <T extends object>(part: T): T & { version: string } => ({
  ...part,
  version: hashOf(JSON.stringify(part)),
});
