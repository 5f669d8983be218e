import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the source files of the bundles that `expo export --source-maps` wrote, as paths from the repository root. */
export function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath): string[] => JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')).sources)
    .map((source) => source.replace(/^\//, ''));
}

/** Returns the directories of the npm packages that `sources` belong to, by package name. */
export function findPackageDirectories(sources: readonly string[]): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  for (const source of sources) {
    const [, directory, name] = /^(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//.exec(source) ?? [];
    if (directory !== undefined && name !== undefined) {
      directoriesByName.set(name, directory);
    }
  }
  return directoriesByName;
}
