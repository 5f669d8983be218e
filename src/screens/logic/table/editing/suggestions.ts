import { listCellSuggestions, listModelValues, type ColumnAddress, type DecisionTable } from '@terrace/dmn';
import { useDocumentStore } from '../../../../store/documentStore';

const MAX_SUGGESTION_COUNT = 12;

export interface Suggestion {
  readonly label: string;
  /** The text of the cell once the suggestion is chosen. */
  readonly cellText: string;
}

export function listColumnValues(table: DecisionTable, column: ColumnAddress): string[] {
  const { document } = useDocumentStore.getState();
  const modelValues = document ? listModelValues(document, table, column) : [];
  return [...new Set([...modelValues, ...listCellSuggestions(table, column)])];
}

/** Offers the `values` that contain the typed text. After a trailing comma, it offers values to append instead. */
export function filterSuggestions(values: readonly string[], text: string, isTyped: boolean): Suggestion[] {
  const isAppending = /,\s*$/.test(text) && text.split('"').length % 2 === 1;
  // The quote key inserts a pair, whose second half would match no longer value.
  const query = isTyped ? text.replaceAll('"', '').trim().toLowerCase() : '';
  return values
    .filter((value) => (isAppending ? !text.includes(value) : value !== text && value.toLowerCase().includes(query)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((value) => ({ label: value, cellText: isAppending ? text + value : value }));
}
