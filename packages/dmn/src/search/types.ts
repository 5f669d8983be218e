import type { NodeKey } from '@terrace/xml';

import type { CellAddress, ColumnAddress } from '../logic/types';
import type { DmnElement } from '../model/types';

/** UTF-16 offsets into `SearchMatch.text`; `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

/** `name` is also the text of an annotation; `expression` is a literal or a name inside a boxed expression. */
export type SearchField =
  'name' | 'id' | 'description' | 'question' | 'allowedAnswers' | 'columnHeader' | 'cell' | 'expression';

export interface SearchMatch {
  readonly field: SearchField;
  /** The whole text of the field. */
  readonly text: string;
  /** The first occurrence of the query. */
  readonly range: TextRange;
  /** Defined for `columnHeader` and `cell`. The table may be nested in the element's logic. */
  readonly tableKey?: NodeKey;
  /** Defined for `columnHeader`. */
  readonly column?: ColumnAddress;
  /** Defined for `cell`. */
  readonly cell?: CellAddress;
  /** For `expression`: the literal that matches, or the expression that a matching name labels or belongs to. */
  readonly expressionKey?: NodeKey;
  /** For `expression`: the entry names, item numbers and relation columns around the match, outermost first. */
  readonly pathLabels?: readonly string[];
}

export interface SearchGroup {
  readonly element: DmnElement;
  readonly matches: readonly SearchMatch[];
}

export interface SearchResult {
  /** Elements whose name matches come first; otherwise in document order. */
  readonly groups: readonly SearchGroup[];
  readonly matchCount: number;
  /** True if there are more than the `matchCount` matches that are listed. */
  readonly isTruncated: boolean;
}
