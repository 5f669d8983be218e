import { getPolylineMidpoint, type Outline, type OutlineKind, type Size } from '@terrace/layout';

import type { ElementKind } from '../model/types';
import type { Edge, Shape } from './types';

const OUTLINE_KINDS: Readonly<Record<ElementKind, OutlineKind>> = {
  decision: 'rectangle',
  inputData: 'stadium',
  bkm: 'clippedRectangle',
  knowledgeSource: 'document',
  decisionService: 'roundedRectangle',
  textAnnotation: 'rectangle',
  group: 'roundedRectangle',
};

export const DEFAULT_SIZES: Readonly<Record<ElementKind, Size>> = {
  decision: { width: 160, height: 80 },
  inputData: { width: 160, height: 60 },
  bkm: { width: 160, height: 60 },
  knowledgeSource: { width: 140, height: 80 },
  decisionService: { width: 240, height: 280 },
  textAnnotation: { width: 160, height: 60 },
  group: { width: 320, height: 240 },
};

export const COLLAPSED_SERVICE_SIZE: Size = { width: 160, height: 80 };

export const MIN_SIZES: Readonly<Record<ElementKind, Size>> = {
  decision: { width: 80, height: 40 },
  inputData: { width: 80, height: 40 },
  bkm: { width: 80, height: 40 },
  knowledgeSource: { width: 80, height: 40 },
  decisionService: { width: 100, height: 60 },
  textAnnotation: { width: 60, height: 30 },
  group: { width: 80, height: 60 },
};

export function getOutlineKind({ kind }: Pick<Shape, 'kind'>): OutlineKind {
  return OUTLINE_KINDS[kind];
}

/** Returns the outline that an edge ends on. An association that ends on another edge ends at its midpoint. */
export function getOutline(end: Shape | Edge): Outline {
  if ('bounds' in end) return { kind: getOutlineKind(end), bounds: end.bounds };
  return { kind: 'rectangle', bounds: { ...getPolylineMidpoint(end.waypoints), width: 0, height: 0 } };
}

/** Returns whether other shapes lie inside `shape`: it is a group or an expanded decision service. */
export function isContainerShape({ kind, isCollapsed }: Pick<Shape, 'kind' | 'isCollapsed'>): boolean {
  return kind === 'group' || (kind === 'decisionService' && !isCollapsed);
}
