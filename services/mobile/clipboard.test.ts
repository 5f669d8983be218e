import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { createMobileClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const LONG_TEXT = 'x'.repeat(400_001);

afterEach(() => jest.restoreAllMocks());

it('refuses text that exceeds the limit of Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await expect(createMobileClipboard().writeText(LONG_TEXT)).rejects.toThrow('text.length 400001 exceeds');
});

it('copies the same text on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createMobileClipboard().writeText(LONG_TEXT);

  expect(setStringAsync).toHaveBeenCalledWith(LONG_TEXT);
});
