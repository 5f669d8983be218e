export { getDiagram, getEdgeEnd, listDiagrams, listElementsNotOnDiagram, resolveSelection } from './queries';
export { DEFAULT_SIZES, getOutline, getOutlineKind, isContainerShape, MINIMUM_SIZES } from './shapeGeometry';
export type * from './types';
