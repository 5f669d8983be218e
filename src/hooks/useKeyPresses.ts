import type { KeyPress } from '@terrace/services';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Asks `onKeyPress` before every listener that was mounted earlier. It returns true to consume the key press. */
export function useKeyPresses(onKeyPress: (keyPress: KeyPress) => boolean): void {
  const { keyboard } = useServices();
  const handleKeyPress = useEffectEvent(onKeyPress);
  useEffect(() => keyboard?.subscribeToKeyPresses((keyPress) => handleKeyPress(keyPress)), [keyboard]);
}
