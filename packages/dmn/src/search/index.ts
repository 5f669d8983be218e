export { searchDocument } from './searchDocument';
export type * from './types';
