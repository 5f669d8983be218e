import type { DmnDocument } from '../document/DmnDocument';
import { hasFeature } from '../document/versions';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import { getDiagramEntry, getDiagramIndex } from './diagramIndex';
import type { DiagramSource } from './diagramSource';
import type { Diagram, GeometryChange } from './types';
import { writeBiodi } from './writeBiodi';
import { ensureDiagramNode, writeDmndi } from './writeDmndi';

/**
 * An edit of one diagram. An operation replaces `document` as it goes. The other fields describe the state before the
 * edit, so that no intermediate revision has to be projected.
 */
export interface DiagramEdit {
  readonly document: DmnDocument;
  readonly diagramIndex: number;
  readonly diagram: Diagram;
  readonly source: DiagramSource;
  readonly index: ModelIndex;
}

const EMPTY_SOURCE: DiagramSource = { format: 'dmndi', name: '', shapes: new Map(), edges: new Map() };

/** Writes the shapes and edges in the format of the document's version, adding the nodes and IDs that they lack. */
export function writeGeometry(edit: DiagramEdit, change: GeometryChange): DmnDocument {
  return hasFeature(edit.document, 'diagramInterchange') ? writeDmndi(edit, change) : writeBiodi(edit, change);
}

/** Makes a generated or embedded first diagram a stored one. A stored diagram returns `document`. */
export function storeDiagram(document: DmnDocument): DmnDocument {
  const { diagram, source } = getDiagramEntry(document, 0);
  if (source.format === 'dmndi' || source.format === 'biodi') return document;
  const edit: DiagramEdit = {
    document: hasFeature(document, 'diagramInterchange') ? ensureDiagramNode(document) : document,
    diagramIndex: 0,
    diagram,
    source: getDiagramIndex(document).storedSources[0] ?? EMPTY_SOURCE,
    index: getModelIndex(document),
  };
  return writeGeometry(edit, diagram);
}

export function beginDiagramEdit(originalDocument: DmnDocument, diagramIndex: number): DiagramEdit {
  const document = storeDiagram(originalDocument);
  return { document, diagramIndex, ...getDiagramEntry(document, diagramIndex), index: getModelIndex(document) };
}
