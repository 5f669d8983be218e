export { checkDocument } from './checkDocument';
export type * from './types';
