import type { DmnDocument, SearchResult } from '@terrace/dmn';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { SPACING } from '../../theme';
import { setQuery } from './findStore';
import { SearchResultList } from './SearchResultList';
import { listSearchGroups } from './searchRows';

interface SearchResultsProps {
  readonly document: DmnDocument;
  readonly query: string;
  readonly result: SearchResult;
}

export const SearchResults = memo(function SearchResults({ document, query, result }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const groups = useMemo(() => listSearchGroups(document, result, t), [document, result, t]);

  if (groups.length === 0) {
    return (
      <EmptyState
        illustration={<IconBadge icon="magnify-close" size={64} />}
        title={t('review.find.noMatches')}
        message={t('review.find.noMatchesDetail')}
      >
        <Button variant="secondary" label={t('review.find.searchAgain')} onPress={() => setQuery('')} />
      </EmptyState>
    );
  }
  const truncationNotice = (
    <AppText variant="caption" color="textSecondary" style={styles.notice}>
      {t('review.find.truncated', { count: result.matchCount })}
    </AppText>
  );
  return (
    <SearchResultList
      // Each query starts at the top.
      key={query}
      groups={groups}
      footer={result.isTruncated ? truncationNotice : undefined}
    />
  );
});

const styles = StyleSheet.create({ notice: { padding: SPACING.lg, textAlign: 'center' } });
