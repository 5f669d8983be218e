import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import type { ClipboardService } from '../clipboard';

/** Android passes the clipboard through a 1 MB Binder transaction, at up to two bytes per UTF-16 code unit. */
const MAX_ANDROID_TEXT_LENGTH = 400_000;

export function createMobileClipboard(): ClipboardService {
  return {
    readText: () => getStringAsync(),
    async writeText(text) {
      if (Platform.OS === 'android' && text.length > MAX_ANDROID_TEXT_LENGTH) {
        throw new RangeError(`text.length ${text.length} exceeds the clipboard limit of ${MAX_ANDROID_TEXT_LENGTH}`);
      }
      await setStringAsync(text);
    },
  };
}
