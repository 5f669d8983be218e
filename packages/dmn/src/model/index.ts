export {
  findConnection,
  findElement,
  findRequiredFeature,
  getModelProperties,
  hasVariable,
  isElementKindSupported,
  listConnections,
  listElementConnections,
  listElements,
  listImportedElements,
} from './queries';
export { getTypeName, listTypeChoices } from './typeChoices';
export type * from './types';
export { createUniqueName } from './uniqueNames';
export { ELEMENT_KINDS } from './vocabulary';
