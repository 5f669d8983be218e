import { searchDocument } from '@terrace/dmn';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useScreenKeyPresses } from '../../hooks/useScreenKeyPresses';
import { navigateBack } from '../../navigation/navigation';
import { useDocumentStore } from '../../store/documentStore';
import { CONTENT_MAX_WIDTH_PT, SPACING } from '../../theme';
import { setQuery, useQuery } from './findStore';
import { SearchResults } from './SearchResults';
import { revealMatch } from './searchRows';

export function FindScreen(): ReactNode {
  const { t } = useTranslation();
  const document = useDocumentStore((state) => state.document);
  const query = useQuery();
  // The field shows each keystroke first, and the results follow.
  const searchedQuery = useDeferredValue(query.trim());
  const result = useMemo(
    () => (document && searchedQuery !== '' ? searchDocument(document, searchedQuery) : null),
    [document, searchedQuery],
  );

  // Shortcuts leave Escape to a focused text field, and here the field nearly always has the focus.
  useScreenKeyPresses('Find', ({ key }) => {
    const isClosing = key === 'Escape';
    if (isClosing) navigateBack();
    return isClosing;
  });

  const revealFirstMatch = (): void => {
    const group = document && query.trim() !== '' ? searchDocument(document, query.trim()).groups[0] : undefined;
    if (group) revealMatch(group.element, group.matches[0]);
  };

  const countKey = result?.isTruncated ? 'review.find.moreThanCount' : 'review.find.matchCount';
  return (
    <Screen>
      <ScreenHeader
        title={t('review.find.title')}
        subtitle={result ? t(countKey, { count: result.matchCount }) : t('review.find.scope')}
      />
      <View style={styles.field}>
        <SearchField
          label={t('review.find.field')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={revealFirstMatch}
          autoFocus
          selectTextOnFocus
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {document && result ? (
          <SearchResults document={document} query={searchedQuery} result={result} />
        ) : (
          <EmptyState
            illustration={<IconBadge icon="magnify" size={64} />}
            title={t('review.find.empty')}
            message={t('review.find.emptyDetail')}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_PT,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  results: { flex: 1 },
});
