/** Too short for a person to press a key and then pick the same item from a menu. */
const ECHO_WINDOW_MS = 500;

type RecordedKey = Pick<KeyboardEvent, 'key' | 'code'>;

interface AcceleratorFilter {
  recordKeyPress(key: RecordedKey): void;
  /** Returns whether the selection of an item with `accelerator` repeats a key press that the page has just seen. */
  isKeyPressEcho(accelerator: string | null): boolean;
}

/**
 * The page alone decides what a key does. macOS passes each key that the page leaves unconsumed on to the menu bar,
 * where Delete at the end of a text field would delete the selected element.
 */
export function createAcceleratorFilter(): AcceleratorFilter {
  const pressTimesMs = new Map<string, number>();
  return {
    recordKeyPress({ key, code }) {
      for (const keyName of [key, code.replace(/^(Key|Digit)/, '')]) {
        pressTimesMs.set(keyName.toUpperCase(), Date.now());
      }
    },
    isKeyPressEcho(accelerator) {
      const keyName = accelerator?.split('+').at(-1)?.toUpperCase();
      const pressTimeMs = keyName === undefined ? undefined : pressTimesMs.get(keyName);
      return pressTimeMs !== undefined && Date.now() - pressTimeMs < ECHO_WINDOW_MS;
    },
  };
}
