import { buf as computeCrc32 } from 'crc-32';

/** Identifies a file's content. Modification times cannot: cloud drives change them when they synchronize. */
export function computeChecksum(bytes: Uint8Array): string {
  return `${bytes.length}:${computeCrc32(bytes)}`;
}
