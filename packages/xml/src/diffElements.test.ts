import { setAttribute } from './attributes';
import { insertChildren, mapChildren, removeChildren, setChildren } from './children';
import { diffDescendants } from './diffElements';
import { parseXmlText } from './parse';
import type { XmlElement } from './tree';

const { root } = parseXmlText('<a><b><c/></b><d/><e/></a>');

function listChanges(next: XmlElement): string[] {
  const changes: string[] = [];
  diffDescendants(root, next, (previous, element) =>
    changes.push(`${previous?.localName ?? ''}>${element?.localName ?? ''}`),
  );
  return changes;
}

it('reports a changed child without its unchanged descendants', () => {
  expect(
    listChanges(mapChildren(root, (child) => (child.localName === 'b' ? setAttribute(child, 'x', '1') : child))),
  ).toEqual(['b>b']);
});

it('reports an inserted subtree', () => {
  expect(listChanges(insertChildren(root, 1, [{ localName: 'f', children: [{ localName: 'g' }] }]))).toEqual([
    '>f',
    '>g',
  ]);
});

it('reports a removed subtree', () => {
  expect(listChanges(removeChildren(root, (child) => child.localName === 'b'))).toEqual(['b>', 'c>']);
});

it('reports a removal and an insertion without the children between them', () => {
  const shortened = removeChildren(root, (child) => child.localName === 'b');

  expect(listChanges(insertChildren(shortened, 2, [{ localName: 'f' }]))).toEqual(['>f', 'b>', 'c>']);
});

it('reports nothing for reordered children', () => {
  expect(listChanges(setChildren(root, root.children.slice().reverse()))).toEqual([]);
});
