import type { KeyPress } from '@terrace/services';
import { useKeyPresses } from '../../hooks/useKeyPresses';
import { useRouteStore } from '../../navigation/navigation';
import { useOverlayStore } from '../../store/overlayStore';

/** Like `useKeyPresses`, but only while the logic screen is in front and no modal covers it. */
export function useLogicKeys(onKeyPress: (keyPress: KeyPress) => boolean): void {
  useKeyPresses(
    (keyPress) =>
      useRouteStore.getState().routeName === 'Logic' &&
      useOverlayStore.getState().modalCount === 0 &&
      onKeyPress(keyPress),
  );
}
