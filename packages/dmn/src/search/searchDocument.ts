import { stripHtmlMarkup } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getLogic } from '../logic/getLogic';
import { listElements, listImportedElements } from '../model/queries';
import type { DmnElement } from '../model/types';
import { foldText } from './foldText';
import { matchTargets, searchLogic } from './searchLogic';
import type { SearchGroup, SearchMatch, SearchResult } from './types';

const MAX_MATCH_COUNT = 500;

const PROPERTY_FIELDS = ['name', 'id', 'description', 'question', 'allowedAnswers'] as const;

function searchProperties(element: DmnElement, foldedQuery: string): SearchMatch[] {
  const targets = PROPERTY_FIELDS.flatMap((field) => {
    const text = element[field];
    return text ? { field, text: field === 'description' ? stripHtmlMarkup(text) : text } : [];
  });
  return matchTargets(targets, foldedQuery);
}

function orderByRelevance(elements: readonly DmnElement[], foldedQuery: string): DmnElement[] {
  const nameMatches = new Set(elements.filter(({ name }) => foldText(name).includes(foldedQuery)));
  return [...nameMatches, ...elements.filter((element) => !nameMatches.has(element))];
}

/** Finds `query` in names, IDs, descriptions, column headers, cells and expressions, ignoring case and accents. */
export function searchDocument(document: DmnDocument, query: string): SearchResult {
  const foldedQuery = foldText(query).trim();
  const groups: SearchGroup[] = [];
  let matchCount = 0;
  const elements = foldedQuery === '' ? [] : listElements(document).concat(listImportedElements(document));
  for (const element of orderByRelevance(elements, foldedQuery)) {
    const remainingCount = MAX_MATCH_COUNT - matchCount;
    const logic = getLogic(document, element.key);
    const allMatches = searchProperties(element, foldedQuery).concat(
      logic ? searchLogic(logic, foldedQuery, remainingCount + 1) : [],
    );
    const matches = allMatches.slice(0, remainingCount);
    if (matches.length > 0) groups.push({ element, matches });
    matchCount += matches.length;
    if (allMatches.length > remainingCount) return { groups, matchCount, isTruncated: true };
  }
  return { groups, matchCount, isTruncated: false };
}
