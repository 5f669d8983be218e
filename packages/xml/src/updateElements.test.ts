import { setAttribute } from './attributes';
import { appendChildren } from './children';
import { parseXmlText } from './parse';
import { findElementByKey, findPath, getElementByKey, visitElements } from './queries';
import { serializeXmlToText } from './serialize';
import { createNodeKey, type NodeKey, type XmlDocument } from './tree';
import { removeElements, updateElement, updateElements, type ElementUpdate } from './updateElements';

function findKey(document: XmlDocument, localName: string): NodeKey {
  let key = 0;
  visitElements(document.root, (element) => {
    if (element.localName === localName) key = element.key;
  });
  return key;
}

function moveElement(document: XmlDocument, localName: string, parentName: string): XmlDocument {
  const element = getElementByKey(document, findKey(document, localName));
  return updateElement(removeElements(document, [element.key]), findKey(document, parentName), (parent) =>
    appendChildren(parent, [element]),
  );
}

const getPathNames = (document: XmlDocument, key: NodeKey) =>
  findPath(document, key)?.map(({ localName }) => localName);

const markElement: ElementUpdate = (element) => setAttribute(element, 'x', '1');

const document = parseXmlText('<a><b><c/></b><d><e/></d></a>');

it('applies updates to an element and to its descendant', () => {
  const updates = new Map([
    [findKey(document, 'b'), markElement],
    [findKey(document, 'c'), markElement],
  ]);

  expect(serializeXmlToText(updateElements(document, updates))).toBe('<a><b x="1"><c x="1"/></b><d><e/></d></a>');
});

it('shares the subtrees that it does not change', () => {
  expect(updateElement(document, findKey(document, 'c'), markElement).root.children[1]).toBe(document.root.children[1]);
});

it('returns the same document if nothing changes', () => {
  expect(updateElement(document, findKey(document, 'c'), (element) => element)).toBe(document);
});

it('removes an element together with its descendant', () => {
  expect(serializeXmlToText(removeElements(document, [findKey(document, 'c'), findKey(document, 'b')]))).toBe(
    '<a><d><e/></d></a>',
  );
});

it('finds an inserted descendant only in the revisions that have it', () => {
  const key = createNodeKey();

  const updatedDocument = updateElement(document, findKey(document, 'e'), (element) =>
    appendChildren(element, [{ localName: 'f', children: [{ key, localName: 'g' }] }]),
  );

  expect(getPathNames(updatedDocument, key)).toEqual(['a', 'd', 'e', 'f', 'g']);
  expect(findElementByKey(document, key)).toBeUndefined();
});

it('finds a moved element under the parent of each revision', () => {
  const movedDocument = moveElement(document, 'b', 'd');

  expect(getPathNames(movedDocument, findKey(document, 'c'))).toEqual(['a', 'd', 'b', 'c']);
  expect(getPathNames(document, findKey(document, 'c'))).toEqual(['a', 'b', 'c']);
});

it('ends the search for a removed key whose former parents form a cycle', () => {
  moveElement(document, 'b', 'd');
  const emptyDocument = removeElements(moveElement(document, 'd', 'b'), [findKey(document, 'b')]);

  expect(findElementByKey(emptyDocument, findKey(document, 'd'))).toBeUndefined();
});

it('finds an element among many siblings', () => {
  const wideDocument = parseXmlText(`<a>${'<b/>'.repeat(100)}<c/></a>`);

  expect(getPathNames(wideDocument, findKey(wideDocument, 'c'))).toEqual(['a', 'c']);
});
