import {
  findChild,
  getAttribute,
  listChildren,
  removeChildren,
  replaceChild,
  setAttribute,
  type XmlElement,
} from '@terrace/xml';

import { getChildText, setChildText, upsertChild } from '../../document/childElements';
import type { DmnDocument } from '../../document/DmnDocument';
import { createId } from '../../document/ids';
import { setTypeRef } from '../../model/typeChoices';
import type { ColumnKind } from '../types';
import { assertColumnIndex, updateTable, type ColumnParameters } from './tableNodes';

/** An absent field stays as it is; `''` removes its value. Fields that the kind of column lacks are ignored. */
export interface ColumnChanges {
  /** Inputs and outputs. */
  readonly label?: string;
  /** Inputs. */
  readonly expressionText?: string;
  /** Outputs and annotations. */
  readonly name?: string;
  /** Inputs and outputs: a name from `listTypeChoices`. */
  readonly typeName?: string;
  /** Inputs and outputs. */
  readonly allowedValues?: string;
}

interface UpdateColumnParameters extends ColumnParameters {
  readonly changes: ColumnChanges;
}

function changeAttribute(node: XmlElement, name: string, value: string | undefined): XmlElement {
  if (value === undefined || value === (getAttribute(node, name) ?? '')) return node;
  return setAttribute(node, name, value || undefined);
}

function changeType(document: DmnDocument, node: XmlElement, typeName: string | undefined): XmlElement {
  if (typeName === undefined || typeName === getAttribute(node, 'typeRef')) return node;
  return setTypeRef(document, node, typeName || undefined);
}

function changeAllowedValues(document: DmnDocument, columnNode: XmlElement, text: string | undefined): XmlElement {
  const localName = `${columnNode.localName}Values`;
  const valuesNode = findChild(columnNode, localName);
  if (text === undefined || text === (valuesNode ? getChildText(valuesNode, 'text') : '')) return columnNode;
  if (text.trim() === '') return removeChildren(columnNode, (child) => child === valuesNode);
  const template = { localName, attributes: { id: createId(localName) } };
  return upsertChild(document, columnNode, template, (node) => setChildText(document, node, 'text', text));
}

function changeInputExpression(
  document: DmnDocument,
  inputNode: XmlElement,
  { expressionText, typeName }: ColumnChanges,
): XmlElement {
  if (!findChild(inputNode, 'inputExpression') && !expressionText && !typeName) return inputNode;
  return upsertChild(document, inputNode, { localName: 'inputExpression' }, (node) => {
    const typedNode = changeType(document, node, typeName);
    return expressionText === undefined ? typedNode : setChildText(document, typedNode, 'text', expressionText);
  });
}

function applyChanges(
  document: DmnDocument,
  columnNode: XmlElement,
  kind: ColumnKind,
  changes: ColumnChanges,
): XmlElement {
  if (kind === 'annotation') return changeAttribute(columnNode, 'name', changes.name);
  const node = changeAllowedValues(
    document,
    changeAttribute(columnNode, 'label', changes.label),
    changes.allowedValues,
  );
  if (kind === 'input') return changeInputExpression(document, node, changes);
  return changeType(document, changeAttribute(node, 'name', changes.name), changes.typeName);
}

export function updateColumn(
  document: DmnDocument,
  { tableKey, kind, columnIndex, changes }: UpdateColumnParameters,
): DmnDocument {
  return updateTable(document, tableKey, (tableNode, table) => {
    assertColumnIndex(table, kind, columnIndex);
    const columnNode = listChildren(tableNode, kind)[columnIndex];
    return columnNode
      ? replaceChild(tableNode, columnNode, applyChanges(document, columnNode, kind, changes))
      : tableNode;
  });
}
