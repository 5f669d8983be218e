import { customAlphabet } from 'nanoid/non-secure';

const ID_RADIX = 36;

/** Phones have no `crypto`, and IDs are not secrets. */
export const createRandomText = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz');

// The random part separates runs of the app, and the counter the IDs of one run, so no document needs to be searched.
const RANDOM_PART = createRandomText(7);
let idCount = 0;

/** Returns a new XML ID such as `Decision_k3x9a0q1f`. `prefix` must be an NCName; its first letter is capitalized. */
export function createId(prefix: string): string {
  idCount += 1;
  return `${prefix.charAt(0).toUpperCase()}${prefix.slice(1)}_${RANDOM_PART}${idCount.toString(ID_RADIX)}`;
}
