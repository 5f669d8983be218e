import type { DmnDocument } from '@terrace/dmn';

import type { Random } from './random';

/** Applies one operation with random valid parameters. Returns undefined if the document offers it no target. */
export type RandomEdit = (document: DmnDocument, random: Random) => DmnDocument | undefined;

export type RandomEdits = Readonly<Record<string, RandomEdit>>;
