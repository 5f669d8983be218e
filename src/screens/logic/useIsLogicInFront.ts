import { useRouteStore } from '../../navigation/navigation';
import { useOverlayStore } from '../../store/overlayStore';

/** True while the logic screen is the current one and no modal covers it, so that its input may take the focus. */
export function useIsLogicInFront(): boolean {
  const isCurrentRoute = useRouteStore((state) => state.routeName === 'Logic');
  const isCovered = useOverlayStore((state) => state.modalCount > 0);
  return isCurrentRoute && !isCovered;
}
