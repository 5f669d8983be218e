import type { MousePosition, MouseService } from '../mouse';
import { getViewElement } from './element';
import { readModifiers } from './modifiers';

const WHEEL_LINE_HEIGHT_PX = 16;

function readPosition(event: MouseEvent, element: HTMLElement): MousePosition {
  const { left, top } = element.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top, windowX: event.clientX, windowY: event.clientY };
}

export function createWebviewMouse(): MouseService {
  return {
    subscribeToWheel(view, listener) {
      const element = getViewElement(view);
      function handleWheel(event: WheelEvent): void {
        event.preventDefault();
        const modifiers = readModifiers(event);
        const pixelsPerUnit = event.deltaMode === WheelEvent.DOM_DELTA_LINE ? WHEEL_LINE_HEIGHT_PX : 1;
        listener({
          ...readPosition(event, element),
          ...modifiers,
          // A trackpad pinch sets ctrlKey on every system.
          hasPrimary: modifiers.hasPrimary || event.ctrlKey,
          deltaX: event.deltaX * pixelsPerUnit,
          deltaY: event.deltaY * pixelsPerUnit,
        });
      }
      element.addEventListener('wheel', handleWheel, { passive: false });
      return () => element.removeEventListener('wheel', handleWheel);
    },

    subscribeToContextMenu(view, listener) {
      const element = getViewElement(view);
      function handleContextMenu(event: MouseEvent): void {
        event.preventDefault();
        listener(readPosition(event, element));
      }
      element.addEventListener('contextmenu', handleContextMenu);
      return () => element.removeEventListener('contextmenu', handleContextMenu);
    },

    setCursor(view, cursor) {
      getViewElement(view).style.cursor = cursor;
    },
  };
}
