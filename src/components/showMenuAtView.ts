import type { View } from 'react-native';
import { showMenu, type MenuRequest } from '../store/overlayStore';

/** Shows `menu`, anchored to `view` where it is a popover. */
export function showMenuAtView(view: View | null, menu: Omit<MenuRequest, 'anchor'>): void {
  const rectangle = view?.getBoundingClientRect();
  const anchor = rectangle && { x: rectangle.x, y: rectangle.y, width: rectangle.width, height: rectangle.height };
  showMenu({ ...menu, anchor });
}
