export { checkDocument } from './checkDocument';
export { fixProblem, isFixableProblem } from './fixProblem';
export type * from './types';
