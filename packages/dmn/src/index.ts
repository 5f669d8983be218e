export type { NodeKey } from '@terrace/xml';
export * from './document';
export * from './logic';
export * from './checks';
export * from './search';
export * from './diagram';
export * from './model';
export { isConnectionAllowed } from './rules/connectionRules';
export * from './operations';
export {
  checkConnection,
  checkReconnection,
  type ConnectionVerdict,
  type RefusalReason,
} from './rules/checkConnection';
