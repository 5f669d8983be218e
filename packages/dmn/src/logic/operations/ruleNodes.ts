import { listChildren, type ElementTemplate, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { createId } from '../../document/ids';
import { insertInSchemaOrder } from '../../document/schemaOrder';
import { COLUMN_KINDS } from '../tableCells';
import type { CellKind, ColumnKind, DecisionTable } from '../types';

/** A column's own node is named like its kind. */
export const ENTRY_NAMES: Readonly<Record<ColumnKind, string>> = {
  input: 'inputEntry',
  output: 'outputEntry',
  annotation: 'annotationEntry',
};

/** An input cell that holds `-` matches any value. */
export function getBlankText(kind: CellKind): string {
  return kind === 'input' ? '-' : '';
}

export function createEntryTemplate(kind: ColumnKind, text = getBlankText(kind)): ElementTemplate {
  const localName = ENTRY_NAMES[kind];
  const attributes = kind === 'annotation' ? undefined : { id: createId(localName) };
  return { localName, attributes, children: [{ localName: 'text', text }] };
}

/** `getText` returns `undefined` for a blank entry. */
export function createRuleTemplate(
  columnCounts: Readonly<Record<ColumnKind, number>>,
  getText?: (kind: ColumnKind, columnIndex: number) => string | undefined,
): ElementTemplate {
  const children: ElementTemplate[] = [];
  for (const kind of COLUMN_KINDS) {
    for (let columnIndex = 0; columnIndex < columnCounts[kind]; columnIndex++) {
      children.push(createEntryTemplate(kind, getText?.(kind, columnIndex)));
    }
  }
  return { localName: 'rule', attributes: { id: createId('rule') }, children };
}

export function getColumnCounts({ inputs, outputs, annotations }: DecisionTable): Record<ColumnKind, number> {
  return { input: inputs.length, output: outputs.length, annotation: annotations.length };
}

/** Appends blank entries until the rule has at least `entryCount` of `kind`. */
export function padEntries(
  document: DmnDocument,
  ruleNode: XmlElement,
  kind: ColumnKind,
  entryCount: number,
): XmlElement {
  const missingCount = entryCount - listChildren(ruleNode, ENTRY_NAMES[kind]).length;
  if (missingCount <= 0) return ruleNode;
  return insertInSchemaOrder(
    document,
    ruleNode,
    Array.from({ length: missingCount }, () => createEntryTemplate(kind)),
  );
}
