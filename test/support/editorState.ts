import {
  findElement,
  getDiagram,
  listElements,
  listImportedElements,
  parseDocumentText,
  type Diagram,
  type DmnDocument,
  type NodeKey,
} from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import { Dimensions } from 'react-native';
import { openDocument, setSelection, useDocumentStore } from '../../src/store/documentStore';

export function openModelText(modelText: string): void {
  openDocument({ document: parseDocumentText(modelText), file: null });
}

export function getOpenDocument(): DmnDocument {
  const { document } = useDocumentStore.getState();
  if (document === null) {
    throw new Error('No document is open');
  }
  return document;
}

export function getOpenDiagram(): Diagram {
  return getDiagram(getOpenDocument(), useDocumentStore.getState().diagramIndex);
}

export function getElementKey(name: string): NodeKey {
  const document = getOpenDocument();
  const element = [...listElements(document), ...listImportedElements(document)].find((item) => item.name === name);
  if (element === undefined) {
    throw new Error(`No element has the name ${name}`);
  }
  return element.key;
}

export function selectElements(...names: string[]): void {
  setSelection(names.map(getElementKey));
}

export function listSelectedNames(): (string | undefined)[] {
  return useDocumentStore.getState().selection.map((key) => findElement(getOpenDocument(), key)?.name);
}

export function listElementNames(): string[] {
  return listElements(getOpenDocument()).map(({ name }) => name);
}

export function findShapeBounds(name: string): Bounds | undefined {
  return getOpenDiagram().shapesByKey.get(getElementKey(name))?.bounds;
}

export function setWindowSize(width: number, height: number, fontScale = 1): void {
  const size = { width, height, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
}
