import type { NodeKey } from '@terrace/dmn';
import { createContext } from 'react';
import type { View } from 'react-native';

interface RevealTarget {
  readonly expressionKey: NodeKey;
  scrollToBox(box: View): void;
}

/** The expression that a search has led to. */
export const RevealTargetContext = createContext<RevealTarget | null>(null);

/** The width of the window that the labels to the left of a box leave for it, in points. */
export const AvailableWidthContext = createContext(0);
