import {
  getColumnTitle,
  listDecisionTables,
  type DmnDocument,
  type DmnElement,
  type LocatedDecisionTable,
  type SearchMatch,
  type SearchResult,
} from '@terrace/dmn';
import type { TFunction } from 'i18next';
import type { ListGroup } from '../../components/GroupedList';
import { showLogic } from '../logic/showLogic';
import { revealLocation } from '../../navigation/revealLocation';

/** A group starts with its element, which shows a match in its name. Every other match has a row of its own. */
export type SearchRow =
  | { readonly kind: 'element'; readonly element: DmnElement; readonly match: SearchMatch | undefined }
  | { readonly kind: 'match'; readonly element: DmnElement; readonly match: SearchMatch; readonly location: string };

function describeLocation(match: SearchMatch, table: LocatedDecisionTable | undefined, t: TFunction): string {
  const fieldLabel = t(`review.find.fields.${match.field}`, { ruleNumber: (match.cell?.ruleIndex ?? 0) + 1 });
  const column = match.cell ?? match.column;
  const columnTitle = table && column ? getColumnTitle(table, column) : '';
  const parts = [
    (table?.entryNames ?? match.pathLabels)?.join(' › '),
    fieldLabel,
    columnTitle !== match.text && columnTitle,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function listSearchGroups(document: DmnDocument, result: SearchResult, t: TFunction): ListGroup<SearchRow>[] {
  const tablesByKey = new Map(listDecisionTables(document).map((table) => [table.key, table]));
  return result.groups.map(({ element, matches }) => {
    const nameMatch = matches.find((match) => match.field === 'name');
    const matchRows = matches
      .filter((match) => match !== nameMatch)
      .map((match): SearchRow => {
        const table = match.tableKey === undefined ? undefined : tablesByKey.get(match.tableKey);
        return { kind: 'match', element, match, location: describeLocation(match, table, t) };
      });
    return { key: String(element.key), items: [{ kind: 'element', element, match: nameMatch }, ...matchRows] };
  });
}

export function revealMatch({ key: elementKey }: DmnElement, match: SearchMatch | undefined): void {
  if (match?.field === 'expression') {
    showLogic({ elementKey, expressionKey: match.expressionKey });
  } else {
    revealLocation(elementKey, match ?? {});
  }
}
