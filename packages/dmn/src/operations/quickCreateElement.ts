import { getCenter, type Bounds } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { createEdge } from '../diagram/edgeRouting';
import { createDefaultBounds, createShape, findFreePosition } from '../diagram/placement';
import { getDiagram, getShape } from '../diagram/queries';
import { DEFAULT_SIZES } from '../diagram/shapeGeometry';
import type { Shape } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { beginConnectionEdit, getConnectionEnd } from '../editing/connectionEnds';
import { commitDiagramEdit } from '../editing/geometryChange';
import { insertConnectionNode, insertElementNode } from '../editing/modelNodes';
import { getElement, isElementKindSupported } from '../model/queries';
import type { ConnectionKind, ElementKind } from '../model/types';
import { ELEMENT_KINDS } from '../model/vocabulary';
import { findDefaultConnectionKind } from '../rules/connectionRules';
import type { AddedElement } from './addElement';

const QUICK_CREATE_GAP_PT = 160;

export interface QuickCreateOption {
  readonly kind: ElementKind;
  readonly connectionKind: ConnectionKind;
  /** What the selected element requires is on the left; what requires it is on the right. */
  readonly side: 'left' | 'right';
}

interface QuickCreateParameters {
  readonly diagramIndex: number;
  readonly shapeKey: NodeKey;
  readonly option: QuickCreateOption;
  readonly name: string;
}

/** Lists the elements that one tap can add and connect to an element. */
export function listQuickCreateOptions(document: DmnDocument, elementKey: NodeKey): QuickCreateOption[] {
  const element = getElement(document, elementKey);
  if (element.kind === 'textAnnotation') return [];
  const kinds = ELEMENT_KINDS.filter((kind) => isElementKindSupported(document, kind));
  const leftOptions = kinds.flatMap((kind): QuickCreateOption[] => {
    const connectionKind = findDefaultConnectionKind(kind, element.kind);
    return connectionKind && connectionKind !== 'association' && !element.isImported
      ? [{ kind, connectionKind, side: 'left' }]
      : [];
  });
  const rightOptions = kinds.flatMap((kind): QuickCreateOption[] => {
    const connectionKind = findDefaultConnectionKind(element.kind, kind);
    return connectionKind ? [{ kind, connectionKind, side: 'right' }] : [];
  });
  return leftOptions.concat(rightOptions);
}

function getPreferredBounds({ bounds }: Shape, { kind, side }: QuickCreateOption): Bounds {
  const center = getCenter(bounds);
  const distance = bounds.width / 2 + QUICK_CREATE_GAP_PT + DEFAULT_SIZES[kind].width / 2;
  return createDefaultBounds(kind, { x: center.x + (side === 'left' ? -distance : distance), y: center.y });
}

/** Adds an element beside a shape, or in the first free position below that, and connects the two. */
export function quickCreateElement(
  document: DmnDocument,
  { diagramIndex, shapeKey, option, name }: QuickCreateParameters,
): AddedElement {
  const { kind, connectionKind, side } = option;
  const selectedShape = getShape(getDiagram(document, diagramIndex), shapeKey);
  const isOffered = listQuickCreateOptions(document, selectedShape.elementKey).some(
    (other) => other.kind === kind && other.connectionKind === connectionKind && other.side === side,
  );
  if (!isOffered) throw new RangeError(`option ${JSON.stringify(option)} is not offered for shapeKey ${shapeKey}`);

  const edit = beginConnectionEdit(document, diagramIndex, [shapeKey]);
  const { document: extendedDocument, element } = insertElementNode(edit.document, kind, name);
  const shape = createShape(
    element.key,
    kind,
    findFreePosition(getPreferredBounds(selectedShape, option), edit.diagram.shapes),
  );
  const created = { shape, end: element };
  const selected = { shape: selectedShape, end: getConnectionEnd(edit, selectedShape) };
  const [source, target] = side === 'left' ? [created, selected] : [selected, created];
  const connected = insertConnectionNode(extendedDocument, connectionKind, source.end, target.end);
  const edge = createEdge(connected.connectionKey, connectionKind, source.shape, target.shape);
  return {
    document: commitDiagramEdit({ ...edit, document: connected.document }, { shapes: [shape], edges: [edge] }),
    elementKey: element.key,
  };
}
