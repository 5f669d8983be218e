import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeModelFile } from './support/modelFile';
import { PACKAGE_ROOT } from './support/packageFiles';
import { runProgram } from './support/runProgram';
import { expect, test } from './support/test';

const SHARE_DIRECTORY = join(PACKAGE_ROOT, 'usr/share');

/** Runs the script of the package's thumbnailer entry, as a file browser does. */
async function runThumbnailer(inputPath: string, outputPath: string): Promise<void> {
  const entry = await readFile(join(SHARE_DIRECTORY, 'thumbnailers/terrace.thumbnailer'), 'utf8');
  const scriptPath = /^Exec=\/usr\/bin\/node (\S+) %i %o %s$/m.exec(entry)?.[1] ?? '';
  await runProgram(process.execPath, join(PACKAGE_ROOT, scriptPath), inputPath, outputPath, '256');
}

test('draws a thumbnail of the requested size', async ({ homeDirectory }) => {
  const outputPath = join(homeDirectory, 'thumbnail.png');

  await runThumbnailer(await writeModelFile(homeDirectory), outputPath);

  const png = await readFile(outputPath);
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({ width: 256, height: 175 });
});

test('draws no thumbnail of a file that is not a model', async ({ homeDirectory }) => {
  const inputPath = join(homeDirectory, 'notes.dmn');
  await writeFile(inputPath, 'Call the bank');

  await expect(runThumbnailer(inputPath, join(homeDirectory, 'thumbnail.png'))).rejects.toThrow('DmnParseError');
});

test('registers *.dmn as a MIME type with a name in each language', async ({ homeDirectory }) => {
  const mimeDirectory = join(homeDirectory, 'mime');
  await cp(join(SHARE_DIRECTORY, 'mime'), mimeDirectory, { recursive: true });

  await runProgram('update-mime-database', mimeDirectory);

  const definition = await readFile(join(mimeDirectory, 'application/dmn+xml.xml'), 'utf8');
  const languages = [...definition.matchAll(/<comment(?: xml:lang="(\w+)")?>/g)].map((match) => match[1] ?? 'en');
  expect(languages).toEqual(['en', 'de', 'es', 'fr', 'ja', 'pt', 'uk']);
  expect(await readFile(join(mimeDirectory, 'globs'), 'utf8')).toContain('application/dmn+xml:*.dmn');
});

test('offers the app for that MIME type', async () => {
  const entry = await readFile(join(SHARE_DIRECTORY, 'applications/Terrace.desktop'), 'utf8');

  expect(entry.split('\n')).toEqual(expect.arrayContaining(['MimeType=application/dmn+xml', 'Exec=terrace %F']));
});
