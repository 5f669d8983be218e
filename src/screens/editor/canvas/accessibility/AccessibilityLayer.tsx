import {
  findElement,
  listConnections,
  listElements,
  type Diagram,
  type DmnDocument,
  type DmnElement,
  type NodeKey,
} from '@terrace/dmn';
import { containsPoint, createCenteredBounds, getPolylineMidpoint } from '@terrace/layout';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { canHaveLogic } from '../../../../commands/diagram/editCommands';
import { useProblems, type ProblemReport } from '../../../../hooks/useProblems';
import { TOUCH_TARGET_PT } from '../../../../theme';
import { useEditorState } from '../../useEditorState';
import { cullGeometry } from '../drawing/cullGeometry';
import type { CanvasEffects } from '../gestures/types';
import { clipBounds, toDiagramBounds, toViewBounds, toViewPoint, type Viewport } from '../viewport/viewport';
import { useViewportStore } from '../viewport/viewportStore';
import { AccessibleItem } from './AccessibleItem';
import { describeEdge, describeShape } from './describeItems';
import type { ActionName } from './performAction';

/** Nobody swipes through more than this. The library and Find lead to the rest, and the selection is always included. */
const MAX_SHAPE_COUNT = 50;
const MAX_EDGE_COUNT = 30;
const EDGE_ITEM_SIZE = { width: TOUCH_TARGET_PT, height: TOUCH_TARGET_PT };

const READ_ACTIONS: readonly ActionName[] = ['activate', 'showMenu'];
const READ_LOGIC_ACTIONS: readonly ActionName[] = ['activate', 'openLogic', 'showMenu'];
const EDGE_ACTIONS: readonly ActionName[] = ['activate', 'delete', 'showMenu'];
const MOVE_ACTIONS: readonly ActionName[] = ['moveLeft', 'moveRight', 'moveUp', 'moveDown'];
const IMPORTED_ACTIONS: readonly ActionName[] = ['activate', 'connect', ...MOVE_ACTIONS, 'showMenu'];
const EDIT_ACTIONS: readonly ActionName[] = ['activate', 'rename', 'connect', ...MOVE_ACTIONS, 'delete', 'showMenu'];
const EDIT_LOGIC_ACTIONS: readonly ActionName[] = ['openLogic', ...EDIT_ACTIONS];

function listActionNames(element: DmnElement, isReadOnly: boolean): readonly ActionName[] {
  const hasLogic = canHaveLogic(element);
  if (isReadOnly) return hasLogic ? READ_LOGIC_ACTIONS : READ_ACTIONS;
  if (element.isImported) return IMPORTED_ACTIONS;
  return hasLogic ? EDIT_LOGIC_ACTIONS : EDIT_ACTIONS;
}

function limitItems<Item extends { key: NodeKey }>(
  items: readonly Item[],
  count: number,
  selectedKey?: NodeKey,
): Item[] {
  return items.filter(({ key }, index) => index < count || key === selectedKey);
}

function createTextCache<Key>(): (key: Key, createText: () => string) => string {
  const texts = new Map<Key, string>();
  return (key, createText) => {
    const text = texts.get(key) ?? createText();
    texts.set(key, text);
    return text;
  };
}

interface AccessibilityLayerProps {
  readonly document: DmnDocument;
  readonly diagram: Diagram;
  readonly effects: CanvasEffects;
}

interface ItemsProps extends AccessibilityLayerProps {
  readonly selection: readonly NodeKey[];
  readonly severityByKey: ProblemReport['severityByKey'];
  readonly viewport: Viewport;
  readonly width: number;
  readonly height: number;
}

const AccessibleItems = memo(function AccessibleItems(props: ItemsProps): ReactNode {
  const { document, diagram, effects, selection, severityByKey, viewport, width, height } = props;
  const { t } = useTranslation();
  const getActionLabel = useMemo(() => {
    const getText = createTextCache<ActionName>();
    return (name: ActionName) => getText(name, () => t(`canvas.accessibility.actions.${name}`));
  }, [t]);
  // Translating is most of this component's work, and moving or panning changes no label.
  const labelInputs = { elements: listElements(document), connections: listConnections(document), severityByKey, t };
  const [labelCache, setLabelCache] = useState(() => ({ labelInputs, getLabel: createTextCache<NodeKey>() }));
  if (!shallow(labelCache.labelInputs, labelInputs)) setLabelCache({ labelInputs, getLabel: createTextCache() });
  const { getLabel } = labelCache;
  const view = { x: 0, y: 0, width, height };
  const area = toDiagramBounds(viewport, view);
  const { shapes, edges } = cullGeometry(diagram, area);
  const selectedKeys = new Set(selection);

  const shapeItems = limitItems(shapes, MAX_SHAPE_COUNT, selection[0]).map((shape) => {
    const element = findElement(document, shape.elementKey);
    return (
      element && (
        <AccessibleItem
          key={shape.key}
          itemKey={shape.key}
          testID="diagram-shape"
          label={getLabel(shape.key, () => describeShape(document, element, severityByKey.get(element.key), t))}
          isSelected={selectedKeys.has(shape.key)}
          actionNames={listActionNames(element, document.isReadOnly)}
          getActionLabel={getActionLabel}
          effects={effects}
          {...clipBounds(toViewBounds(viewport, shape.bounds), view)}
        />
      )
    );
  });
  const edgeItems = limitItems(edges, MAX_EDGE_COUNT, selection[0]).map((edge) => {
    const midpoint = getPolylineMidpoint(edge.waypoints);
    return (
      containsPoint(area, midpoint) && (
        <AccessibleItem
          key={edge.key}
          itemKey={edge.key}
          testID="diagram-edge"
          label={getLabel(edge.key, () => describeEdge(document, edge, t))}
          isSelected={selectedKeys.has(edge.key)}
          actionNames={document.isReadOnly ? READ_ACTIONS : EDGE_ACTIONS}
          getActionLabel={getActionLabel}
          effects={effects}
          {...clipBounds(createCenteredBounds(toViewPoint(viewport, midpoint), EDGE_ITEM_SIZE), view)}
        />
      )
    );
  });
  return [shapeItems, edgeItems];
});

/** One accessible button for each shape and edge in view. It catches up after the drawing, and is busy until then. */
export function AccessibilityLayer({ document, diagram, effects }: AccessibilityLayerProps): ReactNode {
  const { t } = useTranslation();
  const { severityByKey } = useProblems();
  const selection = useEditorState((state) => state.selection);
  const viewport = useViewportStore((state) => (state.motion === 'none' ? state.viewport : null));
  const width = useViewportStore(({ frame }) => frame.width);
  const height = useViewportStore(({ frame }) => frame.height);
  const currentProps = useMemo(
    () => viewport && { document, diagram, effects, selection, severityByKey, viewport, width, height },
    [diagram, document, effects, height, selection, severityByKey, viewport, width],
  );
  // The buttons stay while the view moves, so that a screen reader does not lose its focus.
  const [restingProps, setRestingProps] = useState(currentProps);
  if (currentProps !== null && currentProps !== restingProps) setRestingProps(currentProps);
  const shownProps = useDeferredValue(restingProps, null);

  return (
    <View
      {...LAYER_ROLE_PROPS}
      testID="diagram"
      aria-label={t('canvas.accessibility.diagram')}
      aria-busy={shownProps === null || shownProps !== currentProps}
      style={styles.layer}
    >
      {shownProps && <AccessibleItems {...shownProps} />}
    </View>
  );
}

// React Native's types lack the role and attribute of ARIA that the items need around them in a webview.
const LAYER_ROLE_PROPS: object =
  Platform.OS === 'web' ? { role: 'listbox', 'aria-multiselectable': true } : { role: 'group' };

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' } });
