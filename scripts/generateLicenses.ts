/** Exports the phone and desktop bundles, and writes the licenses of the packages in them for the Settings screen. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findPackageDirectories, listBundledSources } from './bundledSources';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/settings/licenses.json');

/** Shipped outside the bundles: the source of the code font, and the renderer of the desktop thumbnailer. */
const UNBUNDLED_SOURCES = ['node_modules/@expo-google-fonts/jetbrains-mono/', 'node_modules/@resvg/resvg-wasm/'];

function runNpmScript(command: string): void {
  execSync(`npm run ${command}`, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

function readLicenseText(packageDirectory: string): string {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => readFileSync(path.join(packageDirectory, entry.name), 'utf8').replaceAll('\r', '').trim())
    .join('\n\n');
}

function describePackages(sources: readonly string[]): object {
  const texts: string[] = [];
  const packages = [...findPackageDirectories(sources)]
    .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, 'en'))
    .map(([name, directory]) => {
      const packageDirectory = path.join(ROOT_DIRECTORY, directory);
      const { license } = JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
      if (typeof license !== 'string') {
        throw new Error(`${directory}/package.json has no license field`);
      }
      const text = readLicenseText(packageDirectory);
      if (!texts.includes(text)) {
        texts.push(text);
      }
      return { name, license, textIndex: texts.indexOf(text) };
    });
  return { packages, texts };
}

runNpmScript('build:bundles --workspace apps/mobile');
runNpmScript('build:page --workspace apps/desktop -- --source-maps');
const sources = [
  ...listBundledSources(path.join(ROOT_DIRECTORY, 'apps/desktop/dist/page')),
  ...listBundledSources(path.join(ROOT_DIRECTORY, 'apps/mobile/dist')),
  ...UNBUNDLED_SOURCES,
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(describePackages(sources), null, 2)}\n`);
