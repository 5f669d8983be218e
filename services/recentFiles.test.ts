import { createFakeKeyValues } from '../test/fakes/fakeStorage';
import type { RecentFile } from './files';
import { createRecentFileStore, type RecentFileStore } from './recentFiles';

function createRecentFile(name: string): RecentFile {
  const file = { uri: `memory:///${name}`, name, location: 'Documents' };
  return { file, modelName: name, modifiedAtMs: null, openedAtMs: 0, thumbnail: '' };
}

async function listNames(store: RecentFileStore): Promise<string[]> {
  return (await store.listRecentFiles()).map((recentFile) => recentFile.file.name);
}

it('moves a file that is added again to the front', async () => {
  const store = createRecentFileStore(createFakeKeyValues());

  for (const name of ['a', 'b', 'a']) await store.addRecentFile(createRecentFile(name));

  expect(await listNames(store)).toEqual(['a', 'b']);
});

it('keeps every entry of concurrent updates', async () => {
  const store = createRecentFileStore(createFakeKeyValues());

  await Promise.all(['a', 'b', 'c'].map((name) => store.addRecentFile(createRecentFile(name))));

  expect(await listNames(store)).toEqual(['c', 'b', 'a']);
});

it('releases the oldest file when a 21st is added', async () => {
  const releaseFile = jest.fn();
  const store = createRecentFileStore(createFakeKeyValues(), releaseFile);

  for (let index = 0; index < 21; index++) await store.addRecentFile(createRecentFile(String(index)));

  expect(releaseFile.mock.calls).toEqual([[{ uri: 'memory:///0', name: '0', location: 'Documents' }]]);
});

it('accepts updates after a failed write', async () => {
  const keyValues = createFakeKeyValues();
  jest.spyOn(keyValues, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  const store = createRecentFileStore(keyValues);

  await expect(store.addRecentFile(createRecentFile('a'))).rejects.toThrow('Disk full');
  await store.addRecentFile(createRecentFile('b'));

  expect(await listNames(store)).toEqual(['b']);
});

it('leaves the list of a later format version intact', async () => {
  const keyValues = createFakeKeyValues();
  keyValues.values.set('recentFiles', '{"version":2,"entries":[]}');

  await createRecentFileStore(keyValues).addRecentFile(createRecentFile('a'));

  expect(keyValues.values.get('recentFiles')).toBe('{"version":2,"entries":[]}');
});

it.each(['{"version":1,"recentF', 'null', '{"version":2,"recentFiles":[]}', '{"version":1,"recentFiles":[7]}'])(
  'reads the stored value %s as an empty list',
  async (storedText) => {
    const keyValues = createFakeKeyValues();
    await keyValues.setItem('recentFiles', storedText);

    expect(await listNames(createRecentFileStore(keyValues))).toEqual([]);
  },
);
