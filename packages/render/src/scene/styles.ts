import type { ConnectionKind, ElementKind } from '@terrace/dmn';
import type { PathStyle } from './types';

const STROKE_WIDTH_PT = 1.5;

export const SOLID_LINE_STYLE: PathStyle = { stroke: 'edge', strokeWidth: STROKE_WIDTH_PT };
const DASHED_LINE_STYLE: PathStyle = { ...SOLID_LINE_STYLE, dashPattern: [4.5, 5] };

export const SHAPE_STYLES: Readonly<Record<ElementKind, PathStyle>> = {
  decision: { fill: 'decisionFill', stroke: 'decisionStroke', strokeWidth: STROKE_WIDTH_PT },
  inputData: { fill: 'inputDataFill', stroke: 'inputDataStroke', strokeWidth: STROKE_WIDTH_PT },
  bkm: { fill: 'bkmFill', stroke: 'bkmStroke', strokeWidth: STROKE_WIDTH_PT },
  knowledgeSource: { fill: 'knowledgeSourceFill', stroke: 'knowledgeSourceStroke', strokeWidth: STROKE_WIDTH_PT },
  // The notation gives a decision service a heavy border.
  decisionService: { fill: 'surface', stroke: 'edge', strokeWidth: 2.25 },
  textAnnotation: SOLID_LINE_STYLE,
  group: { ...SOLID_LINE_STYLE, dashPattern: [9, 5, 0.1, 5] },
};

export const EDGE_STYLES: Readonly<Record<ConnectionKind, PathStyle>> = {
  information: SOLID_LINE_STYLE,
  knowledge: DASHED_LINE_STYLE,
  authority: DASHED_LINE_STYLE,
  association: { ...SOLID_LINE_STYLE, dashPattern: [0.1, 4.5] },
};
