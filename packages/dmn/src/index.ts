export type * from './diagram/types';
export type * from './model/types';
export { isConnectionAllowed } from './rules/connectionRules';
export * from './document';
export * from './logic';
export * from './checks';
export * from './search';
