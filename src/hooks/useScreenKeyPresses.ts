import type { KeyPress } from '@terrace/services';
import { useRouteStore } from '../navigation/navigation';
import type { RouteName } from '../navigation/routes';
import { useOverlayStore } from '../store/overlayStore';
import { useKeyPresses } from './useKeyPresses';

/** Like `useKeyPresses`, but only while `routeName` is the current route and no modal covers it. */
export function useScreenKeyPresses(routeName: RouteName, onKeyPress: (keyPress: KeyPress) => boolean): void {
  useKeyPresses(
    (keyPress) =>
      useRouteStore.getState().routeName === routeName &&
      useOverlayStore.getState().modalCount === 0 &&
      onKeyPress(keyPress),
  );
}
