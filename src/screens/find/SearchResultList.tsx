import { useState, type ReactElement, type ReactNode } from 'react';
import { findNextIndex } from '../../components/findNextIndex';
import { GroupedList, type ListGroup } from '../../components/GroupedList';
import { useScreenKeyPresses } from '../../hooks/useScreenKeyPresses';
import { revealMatch, type SearchRow } from './searchRows';
import { SearchRowView } from './SearchRowView';

const getRowKey = (_: SearchRow, index: number): string => String(index);
const renderRow = (row: SearchRow): ReactNode => <SearchRowView row={row} />;

interface SearchResultListProps {
  readonly groups: readonly ListGroup<SearchRow>[];
  readonly footer: ReactElement | undefined;
}

/** While the focus stays in the search field, the arrow keys move through the rows and Enter opens one. */
export function SearchResultList({ groups, footer }: SearchResultListProps): ReactNode {
  const [activeIndex, setActiveIndex] = useState<number>();

  useScreenKeyPresses('Find', ({ key, focusTarget }) => {
    if (focusTarget === 'control') return false;
    const rows = groups.flatMap(({ items }) => items);
    const nextIndex = findNextIndex(key, activeIndex ?? -1, rows.length);
    const openedRow = key === 'Enter' && activeIndex !== undefined ? rows[activeIndex] : undefined;
    if (nextIndex !== undefined) setActiveIndex(nextIndex);
    if (openedRow) revealMatch(openedRow.element, openedRow.match);
    return nextIndex !== undefined || openedRow !== undefined;
  });

  return (
    <GroupedList
      groups={groups}
      activeIndex={activeIndex}
      getItemKey={getRowKey}
      renderItem={renderRow}
      footer={footer}
    />
  );
}
