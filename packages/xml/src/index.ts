export { getAttribute, listAttributes, setAttribute, setAttributes } from './attributes';
export {
  appendChildren,
  insertChildren,
  mapChildren,
  removeChildren,
  replaceChild,
  setChildren,
  type NewChild,
} from './children';
export { cloneElement, replaceNamespaces } from './cloneElement';
export type { ElementTemplate } from './createElement';
export { diffDescendants } from './diffElements';
export { diffLists, type ListChange } from './diffLists';
export { applyElementDelta, createElementDelta, type ElementDelta } from './elementDelta';
export { inheritNamespace } from './inheritNamespace';
export { declareNamespace, findPrefix } from './namespaces';
export { parseXml, parseXmlText } from './parse';
export {
  findChild,
  findElementByKey,
  findParent,
  findPath,
  getElementByKey,
  listChildren,
  memoizeByElement,
  visitElements,
} from './queries';
export { serializeElement, serializeXml, serializeXmlToText } from './serialize';
export { getText, setText } from './text';
export { createNodeKey, type NodeKey, type XmlDocument, type XmlElement } from './tree';
export { removeElements, updateElement, updateElements, type ElementUpdate } from './updateElements';
export { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB, XmlParseError, type XmlParseFailure } from './XmlParseError';
export { stripHtmlMarkup } from './stripHtmlMarkup';
