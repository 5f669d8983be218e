import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DmnParseError, parseDocument, type DmnDocument } from '@terrace/dmn';

interface CorpusFile {
  /** The path below the corpus directory. */
  readonly name: string;
  readonly bytes: Uint8Array;
}

export function getDirectory(variableName: 'DMN_CORPUS_DIRECTORY' | 'DMN_SCHEMA_DIRECTORY'): string {
  const directory = process.env[variableName];
  if (!directory) throw new Error(`The environment variable ${variableName} is not set`);
  return path.resolve(directory);
}

function readCorpusFile(name: string): CorpusFile {
  return { name, bytes: new Uint8Array(readFileSync(path.join(getDirectory('DMN_CORPUS_DIRECTORY'), name))) };
}

function listCorpusFiles(): CorpusFile[] {
  const names = readdirSync(getDirectory('DMN_CORPUS_DIRECTORY'), { recursive: true, encoding: 'utf8' });
  return names
    .filter((name) => name.endsWith('.dmn'))
    .sort()
    .map(readCorpusFile);
}

/** Returns undefined for DMN 1.0 and its drafts. Any other failure is thrown. */
function parseSupportedFile({ bytes }: CorpusFile): DmnDocument | undefined {
  try {
    return parseDocument(bytes);
  } catch (error) {
    if (error instanceof DmnParseError && error.code === 'unsupportedVersion') return undefined;
    throw error;
  }
}

/** Decodes with Node's own decoder, as a reference for the text that the parsed tree must hold. */
export function decodeCorpusFile(bytes: Uint8Array): string {
  const head = Buffer.from(bytes).toString('latin1', 0, 100);
  const bomEncoding = { '\xff\xfe': 'utf-16le', '\xfe\xff': 'utf-16be' }[head.slice(0, 2)];
  const declaredEncoding = /^<\?xml[^>]*encoding=["'](?!utf-?16)([^"']+)/i.exec(head)?.[1];
  return new TextDecoder(bomEncoding ?? declaredEncoding).decode(bytes);
}

interface CorpusModel extends CorpusFile {
  readonly document: DmnDocument;
}

/** Lists the files of DMN 1.1 or later. */
export function listCorpusModels(): CorpusModel[] {
  return listCorpusFiles().flatMap((file) => {
    const document = parseSupportedFile(file);
    return document ? { ...file, document } : [];
  });
}
