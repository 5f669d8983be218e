import type { NodeKey } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { CanvasEffects } from '../gestures/types';
import { performAction, type ActionName } from './performAction';

// ARIA has no selected button, and phones have no option.
const ITEM_ROLE = Platform.OS === 'web' ? 'option' : 'button';

interface AccessibleItemProps extends Bounds {
  readonly itemKey: NodeKey;
  readonly testID: string;
  readonly label: string;
  readonly isSelected: boolean;
  /** One of a few constant lists, so that an unchanged item is not rendered again. */
  readonly actionNames: readonly ActionName[];
  getActionLabel(name: ActionName): string;
  readonly effects: CanvasEffects;
}

/** An invisible button over a shape or an edge. Touches pass through it to the canvas. */
export const AccessibleItem = memo(function AccessibleItem(props: AccessibleItemProps): ReactNode {
  const { itemKey, testID, label, isSelected, actionNames, getActionLabel, effects, x, y, width, height } = props;
  const activateItem = (): void => performAction('activate', itemKey, effects);
  // A screen reader in a webview sends a click. React Native's types lack this prop of View.
  const clickProps: object = { onClick: activateItem };
  return (
    <View
      {...clickProps}
      accessible
      role={ITEM_ROLE}
      testID={testID}
      aria-label={label}
      aria-selected={isSelected}
      tabIndex={-1}
      accessibilityActions={actionNames.map((name) => ({ name, label: getActionLabel(name) }))}
      style={[styles.item, { left: x, top: y, width, height }]}
      onAccessibilityTap={activateItem}
      onAccessibilityAction={({ nativeEvent }) => {
        const name = actionNames.find((candidate) => candidate === nativeEvent.actionName);
        if (name) performAction(name, itemKey, effects);
      }}
    />
  );
});

const styles = StyleSheet.create({ item: { position: 'absolute', pointerEvents: 'none' } });
