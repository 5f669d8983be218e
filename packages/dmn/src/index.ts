export type * from './diagram/types';
export type * from './model/types';
export { isConnectionAllowed } from './rules/connectionRules';
export * from './document';
export * from './logic';
export * from './checks';
export * from './search';
export { DEFAULT_SIZES, getOutline, getOutlineKind, isContainerShape, MINIMUM_SIZES } from './diagram/shapeGeometry';
