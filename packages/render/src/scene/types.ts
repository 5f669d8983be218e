import type { Shape } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import type { FontRole } from '../text/measureText';

/** The theme tokens that a drawing uses. */
export const COLOR_ROLES = [
  'text',
  'textSecondary',
  'surface',
  'edge',
  'decisionFill',
  'decisionStroke',
  'inputDataFill',
  'inputDataStroke',
  'bkmFill',
  'bkmStroke',
  'knowledgeSourceFill',
  'knowledgeSourceStroke',
] as const;

export type ColorRole = (typeof COLOR_ROLES)[number];

export type ScenePalette = Readonly<Record<ColorRole, string>>;

/** Strokes have round joins and caps. An absent `fill` or `stroke` paints nothing. */
export interface PathStyle {
  readonly fill?: ColorRole;
  readonly stroke?: ColorRole;
  readonly strokeWidth: number;
  readonly dashPattern?: readonly number[];
}

export interface ScenePath {
  /** SVG path data in diagram coordinates. */
  readonly data: string;
  readonly style: PathStyle;
}

export interface SceneTextLine {
  readonly text: string;
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly anchor: 'start' | 'middle';
  readonly font: FontRole;
  readonly fontSize: number;
  readonly color: ColorRole;
}

/** The drawing of one shape or edge. Its paths and text are computed on first use. */
export interface SceneItem {
  readonly key: Shape['key'];
  readonly isEdge: boolean;
  readonly bounds: Bounds;
  getPaths(): readonly ScenePath[];
  getTextLines(): readonly SceneTextLine[];
}

/** Consecutive items, painted as their merged paths and then their labels. */
export interface SceneBatch {
  readonly paths: readonly ScenePath[];
  readonly labeledItems: readonly SceneItem[];
}

export interface Scene {
  /** In painting order: groups and expanded decision services, then edges, then all other shapes. */
  readonly items: readonly SceneItem[];
  readonly bounds: Bounds;
}

/** A whole diagram without labels, markers or arrowheads: one path per style. */
export interface Overview {
  readonly paths: readonly ScenePath[];
  readonly bounds: Bounds;
}
