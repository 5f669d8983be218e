import type { View } from 'react-native';

/** Returns the DOM element that react-native-web hands out as the ref of a `View`. */
export function getViewElement(view: View): HTMLElement {
  if (!(view instanceof HTMLElement)) {
    throw new TypeError('view is not a mounted react-native-web View');
  }
  return view;
}
