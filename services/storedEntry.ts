import { z, type ZodType } from 'zod/v3';
import type { KeyValueService } from './storage';
import { parseStoredJson } from './storedJson';

/** Describes a JSON object that is stored under `key`, with `version` as an additional property. */
export interface StoredFormat<Value> {
  readonly key: string;
  readonly version: number;
  readonly schema: ZodType<Value>;
}

interface StoredEntry<Value> {
  /** Null when nothing is stored, or the stored text is damaged. */
  readonly value: Value | null;
  writeValue(value: Value): Promise<void>;
}

const versionedSchema = z.object({ version: z.number() }).passthrough();

/**
 * Reads the entry of `format`. An entry that a later release wrote is left intact for the next upgrade, and
 * `<key>.v<version>` takes its place.
 */
export async function readStoredEntry<Value extends object>(
  keyValues: KeyValueService,
  format: StoredFormat<Value>,
): Promise<StoredEntry<Value>> {
  const { key, version, schema } = format;
  const stored = parseStoredJson(await keyValues.getItem(key), versionedSchema);
  if (stored !== null && stored.version > version) {
    return readStoredEntry(keyValues, { ...format, key: `${key}.v${version}` });
  }
  return {
    value: stored?.version === version ? (schema.safeParse(stored).data ?? null) : null,
    writeValue: (value) => keyValues.setItem(key, JSON.stringify({ version, ...value })),
  };
}
