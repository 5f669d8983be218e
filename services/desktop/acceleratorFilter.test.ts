import { createAcceleratorFilter } from './acceleratorFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['Delete', { key: 'Delete', code: 'Delete' }],
  ['CmdOrCtrl+S', { key: 's', code: 'KeyS' }],
  ['CmdOrCtrl+S', { key: 'і', code: 'KeyS' }],
  ['CmdOrCtrl+,', { key: ',', code: 'Comma' }],
])('takes %s for an echo directly after %j', (accelerator, key) => {
  const filter = createAcceleratorFilter();

  filter.recordKeyPress(key);

  expect(filter.isKeyPressEcho(accelerator)).toBe(true);
});

it.each(['CmdOrCtrl+O', null])('passes the item with the accelerator %s after another key', (accelerator) => {
  const filter = createAcceleratorFilter();

  filter.recordKeyPress({ key: 's', code: 'KeyS' });

  expect(filter.isKeyPressEcho(accelerator)).toBe(false);
});

it('passes an item half a second after its key', () => {
  const filter = createAcceleratorFilter();
  filter.recordKeyPress({ key: 's', code: 'KeyS' });

  jest.advanceTimersByTime(500);

  expect(filter.isKeyPressEcho('CmdOrCtrl+S')).toBe(false);
});
