import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serializeToText, type DmnDocument, type DmnVersion } from '@terrace/dmn';

import { STANDARD_NAMESPACES } from '../../packages/dmn/src/document/versions';
import { getDirectory } from './corpusFiles';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

function getSchemaPath(version: DmnVersion): string {
  const directory = path.join(getDirectory('DMN_SCHEMA_DIRECTORY'), version);
  const fileName = readdirSync(directory).find((name) => /^dmn\d*\.xsd$/i.test(name));
  if (!fileName) throw new Error(`directory ${directory} has no DMN schema`);
  return path.join(directory, fileName);
}

/** A file in a variant of its version's namespace is validated as if it used the schema's own. */
function serializeForValidation(document: DmnDocument): string {
  return serializeToText(document)
    .replace(/^<\?xml[^>]*\?>/, '')
    .replaceAll(`"${document.namespaces.model}"`, `"${STANDARD_NAMESPACES[document.version].model}"`);
}

function runXmllint(version: DmnVersion, directory: string, fileNames: readonly string[]): string[] {
  const commandArguments = ['--noout', '--nonet', '--schema', getSchemaPath(version), ...fileNames];
  const { error, stderr } = spawnSync('xmllint', commandArguments, {
    cwd: directory,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) throw error;
  const lines = stderr.split('\n');
  const verdictCount = lines.filter((line) => /^\d+\.dmn (validates|fails to validate)$/.test(line)).length;
  if (verdictCount !== fileNames.length) {
    throw new Error(`xmllint gave ${verdictCount} verdicts for ${fileNames.length} files: ${stderr.slice(0, 2000)}`);
  }
  return lines;
}

/** Returns the schema violations of each document, without their position. Runs xmllint once per DMN version. */
export function listViolations(documents: readonly DmnDocument[]): Map<DmnDocument, string[]> {
  const directory = mkdtempSync(path.join(tmpdir(), 'terrace-corpus-'));
  const violations = documents.map((): string[] => []);
  try {
    documents.forEach((document, index) =>
      writeFileSync(path.join(directory, `${index}.dmn`), serializeForValidation(document)),
    );
    for (const version of new Set(documents.map((document) => document.version))) {
      const fileNames = documents.flatMap((document, index) => (document.version === version ? `${index}.dmn` : []));
      for (const line of runXmllint(version, directory, fileNames)) {
        const [, index, message] = /^(\d+)\.dmn:\d+: .*?(?:validity|namespace|parser) error : (.*)$/.exec(line) ?? [];
        if (message !== undefined) violations[Number(index)]?.push(message.replace(/ Expected is .*/, ''));
      }
    }
  } finally {
    rmSync(directory, { recursive: true });
  }
  return new Map(documents.map((document, index) => [document, violations[index] ?? []]));
}
