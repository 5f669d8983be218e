import { z } from 'zod/v3';
import { createFakeKeyValues } from '../test/fakes/fakeStorage';
import { readStoredEntry } from './storedEntry';

const FORMAT = { key: 'settings', version: 1, schema: z.object({ theme: z.string() }) };
const LATER_TEXT = '{"version":2,"theme":"sepia"}';

async function writeDarkThemeOver(storedText: string) {
  const keyValues = createFakeKeyValues();
  keyValues.values.set('settings', storedText);
  await (await readStoredEntry(keyValues, FORMAT)).writeValue({ theme: 'dark' });
  return keyValues;
}

it.each(['{"version":1,"theme":"light"}', '{"version":1,"the', '{"version":1,"theme":7}'])(
  'replaces the stored text %s',
  async (storedText) => {
    const keyValues = await writeDarkThemeOver(storedText);

    expect([...keyValues.values]).toEqual([['settings', '{"version":1,"theme":"dark"}']]);
  },
);

it('leaves the entry of a later format version intact', async () => {
  const keyValues = await writeDarkThemeOver(LATER_TEXT);

  expect(keyValues.values.get('settings')).toBe(LATER_TEXT);
});

it('reads back what it wrote beside the entry of a later format version', async () => {
  const keyValues = await writeDarkThemeOver(LATER_TEXT);

  expect((await readStoredEntry(keyValues, FORMAT)).value).toEqual({ theme: 'dark' });
});
