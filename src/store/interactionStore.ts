import { createStore } from './createStore';

/** Background work waits while the user drags, so that it never costs a frame. */
export const useInteractionStore = createStore({ isDragging: false });

export function setIsDragging(isDragging: boolean): void {
  if (useInteractionStore.getState().isDragging !== isDragging) {
    useInteractionStore.setState({ isDragging });
  }
}
