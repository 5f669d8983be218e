export { getDiagram, getEdgeEnd, listDiagrams, listElementsNotOnDiagram, resolveSelection } from './queries';
export { getOutline, getOutlineKind, isContainerShape } from './shapeGeometry';
export type * from './types';
