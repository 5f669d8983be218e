import type { ConnectionKind, ElementKind } from '@terrace/dmn';
import { createOutlinePathData, type OutlineKind } from '@terrace/layout';
import { createEdgePaths } from './edgePaths';
import { SHAPE_STYLES, SOLID_LINE_STYLE } from './styles';
import type { ScenePath } from './types';

/** The coordinate system of every glyph. */
export const GLYPH_SIZE = { width: 32, height: 20 } as const;

const GLYPH_BOUNDS = { x: 1.5, y: 2, width: 29, height: 16 };
const ROUNDED_BORDER = 'M6.5 2h19a5 5 0 0 1 5 5v6a5 5 0 0 1 -5 5h-19a5 5 0 0 1 -5 -5v-6a5 5 0 0 1 5 -5Z';
const GLYPH_WAYPOINTS = [
  { x: 1.5, y: 10 },
  { x: 31, y: 10 },
];

function createOutlineGlyph(kind: ElementKind, outlineKind: OutlineKind): ScenePath[] {
  return [{ data: createOutlinePathData({ kind: outlineKind, bounds: GLYPH_BOUNDS }), style: SHAPE_STYLES[kind] }];
}

/** The small picture of each kind of element, for lists and tools. */
export const ELEMENT_GLYPHS: Readonly<Record<ElementKind, readonly ScenePath[]>> = {
  decision: createOutlineGlyph('decision', 'rectangle'),
  inputData: createOutlineGlyph('inputData', 'stadium'),
  bkm: createOutlineGlyph('bkm', 'clippedRectangle'),
  knowledgeSource: createOutlineGlyph('knowledgeSource', 'document'),
  decisionService: [{ data: `${ROUNDED_BORDER}M1.5 10h29`, style: SOLID_LINE_STYLE }],
  textAnnotation: [{ data: 'M10 2h-8.5v16h8.5M8 7.5h20M8 12.5h14', style: SOLID_LINE_STYLE }],
  group: [{ data: ROUNDED_BORDER, style: { ...SOLID_LINE_STYLE, dashPattern: [4.5, 3, 0.1, 3] } }],
};

export const CONNECTION_GLYPHS: Readonly<Record<ConnectionKind, readonly ScenePath[]>> = {
  information: createEdgePaths('information', GLYPH_WAYPOINTS),
  knowledge: createEdgePaths('knowledge', GLYPH_WAYPOINTS),
  authority: createEdgePaths('authority', GLYPH_WAYPOINTS),
  association: createEdgePaths('association', GLYPH_WAYPOINTS),
};
