import { fileReferenceSchema, parseStoredJson, type PrivateFileService } from '@terrace/services';
import { z } from 'zod/v3';

/** A recovery copy is one private file: a line of JSON, then the bytes that Save would have written. */
const FORMAT_VERSION = 1;
const NAME_PREFIX = 'recovery-';
const LINE_FEED = 0x0a;

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  modelName: z.string(),
  thumbnail: z.string(),
  editedAtMs: z.number(),
  file: fileReferenceSchema.nullable(),
  fileChecksum: z.string().nullable(),
});

export interface RecoveryCopy extends Omit<z.infer<typeof headerSchema>, 'version'> {
  /** The name of the private file. */
  readonly name: string;
}

export function createRecoveryName(): string {
  return `${NAME_PREFIX}${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

export function writeRecoveryCopy(
  privateFiles: PrivateFileService,
  { name, ...header }: RecoveryCopy,
  modelBytes: Uint8Array,
): Promise<void> {
  const headerBytes = new TextEncoder().encode(`${JSON.stringify({ version: FORMAT_VERSION, ...header })}\n`);
  const bytes = new Uint8Array(headerBytes.length + modelBytes.length);
  bytes.set(headerBytes);
  bytes.set(modelBytes, headerBytes.length);
  return privateFiles.writeFile(name, bytes);
}

export async function readRecoveredModel(privateFiles: PrivateFileService, name: string): Promise<Uint8Array> {
  const bytes = await privateFiles.readFile(name);
  return bytes.slice(bytes.indexOf(LINE_FEED) + 1);
}

async function readRecoveryCopy(privateFiles: PrivateFileService, name: string): Promise<RecoveryCopy | null> {
  const bytes = await privateFiles.readFile(name);
  const header = parseStoredJson(
    new TextDecoder().decode(bytes.subarray(0, bytes.indexOf(LINE_FEED) + 1)),
    headerSchema,
  );
  return header && { ...header, name };
}

/** Newest first. A copy that is damaged or has another format version is left out, and is not deleted. */
export async function listRecoveryCopies(privateFiles: PrivateFileService): Promise<RecoveryCopy[]> {
  const names = (await privateFiles.listFileNames().catch(() => [])).filter((name) => name.startsWith(NAME_PREFIX));
  const copies = await Promise.all(names.map((name) => readRecoveryCopy(privateFiles, name).catch(() => null)));
  return copies.filter((copy) => copy !== null).sort((first, second) => second.editedAtMs - first.editedAtMs);
}
