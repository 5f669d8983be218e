export { getAlignmentOffsets, getDistributionOffsets, type Alignment, type Axis } from './geometry/alignment';
export { anchorPolyline, connectOutlines } from './geometry/anchoring';
export * from './geometry/bounds';
export * from './geometry/freePosition';
export * from './geometry/hitTesting';
export { createOutlinePathData, findOutlineIntersection, type Outline, type OutlineKind } from './geometry/outline';
export * from './geometry/point';
export * from './geometry/segment';
export * from './geometry/snapping';
