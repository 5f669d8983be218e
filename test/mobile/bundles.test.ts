import path from 'node:path';
import { findPackageDirectories, listBundledSources } from '../../scripts/bundledSources';
import licenses from '../../src/screens/settings/licenses.json';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/dist/_expo/static/js');

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const sources = listBundledSources(path.join(BUNDLE_DIRECTORY, platform));

  it('mounts the interface with the phone adapters', () => {
    expect(sources).toEqual(expect.arrayContaining(['src/App.tsx', 'services/mobile/createMobileServices.ts']));
  });

  it('contains nothing from dev/ or test/', () => {
    expect(sources.filter((source) => /^(dev|test)\/|\.test\.tsx?$/.test(source))).toEqual([]);
  });

  it('contains no adapter of the desktop app', () => {
    expect(sources.filter((source) => /^services\/(desktop|webview)\/|@tauri-apps/.test(source))).toEqual([]);
  });

  it('contains only packages whose license is listed (else run `npm run generate:licenses`)', () => {
    const listedNames = new Set(licenses.packages.map(({ name }) => name));

    expect([...findPackageDirectories(sources).keys()].filter((name) => !listedNames.has(name))).toEqual([]);
  });
});
