import { type ElementTemplate } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { createId } from '../../document/ids';
import { hasFeature } from '../../document/versions';
import { getColumnCount, getEntries } from '../tableCells';
import type { ColumnKind } from '../types';
import { createEntryTemplate } from './ruleNodes';
import { assertIndex, insertAmongSiblings, mapRules, updateTable, type ColumnParameters } from './tableNodes';

export function createInputTemplate(
  label?: string,
  text = '',
  typeAttributes: ElementTemplate['attributes'] = {},
): ElementTemplate {
  const attributes = { id: createId('inputExpression'), ...typeAttributes };
  const expression = { localName: 'inputExpression', attributes, children: [{ localName: 'text', text }] };
  return { localName: 'input', attributes: { id: createId('input'), label }, children: [expression] };
}

function createColumnTemplate(kind: ColumnKind): ElementTemplate {
  if (kind === 'input') return createInputTemplate();
  return { localName: kind, attributes: kind === 'output' ? { id: createId(kind) } : { name: '' } };
}

/** Inserts a column that gets `columnIndex`, and a blank cell into every rule whose entries reach that far. */
export function insertColumn(document: DmnDocument, { tableKey, kind, columnIndex }: ColumnParameters): DmnDocument {
  if (kind === 'annotation' && !hasFeature(document, 'annotationColumns')) {
    throw new RangeError(`kind annotation is not supported by DMN ${document.version}`);
  }
  return updateTable(document, tableKey, (tableNode, table) => {
    const columnCount = getColumnCount(table, kind);
    assertIndex('columnIndex', columnIndex, columnCount + 1, `${columnCount} ${kind} columns`);
    const extendedTable = insertAmongSiblings(document, tableNode, columnIndex, [createColumnTemplate(kind)]);
    return mapRules(extendedTable, (ruleNode, ruleIndex) => {
      const rule = table.rules[ruleIndex];
      if (!rule || getEntries(rule, kind).length < columnIndex) return ruleNode;
      return insertAmongSiblings(document, ruleNode, columnIndex, [createEntryTemplate(kind)]);
    });
  });
}
