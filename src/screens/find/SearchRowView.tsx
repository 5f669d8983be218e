import type { SearchField } from '@terrace/dmn';
import { GLYPH_SIZE } from '@terrace/render';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ElementGlyph } from '../../components/scene/ElementGlyph';
import { Touchable } from '../../components/Touchable';
import { SPACING, type TextVariant } from '../../theme';
import { createExcerpt } from './createExcerpt';
import { MatchText } from './MatchText';
import { revealMatch, type SearchRow } from './searchRows';

const FIELD_APPEARANCES: Readonly<Record<SearchField, { icon: IconName; variant: TextVariant }>> = {
  name: { icon: 'rename-outline', variant: 'body' },
  id: { icon: 'pound', variant: 'codeSmall' },
  description: { icon: 'text', variant: 'body' },
  question: { icon: 'help-circle-outline', variant: 'body' },
  allowedAnswers: { icon: 'format-list-checks', variant: 'body' },
  columnHeader: { icon: 'table-column', variant: 'body' },
  cell: { icon: 'table', variant: 'codeSmall' },
  expression: { icon: 'code-tags', variant: 'codeSmall' },
};

function ResultButton({ row, label, children }: { row: SearchRow; label: string; children: ReactNode }): ReactNode {
  return (
    <Touchable label={label} onPress={() => revealMatch(row.element, row.match)} style={styles.row}>
      {children}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

export function SearchRowView({ row }: { readonly row: SearchRow }): ReactNode {
  const { t } = useTranslation();

  if (row.kind === 'match') {
    const { icon, variant } = FIELD_APPEARANCES[row.match.field];
    const { before, match, after } = createExcerpt(row.match.text, row.match.range);
    return (
      <ResultButton row={row} label={`${row.location}: ${before}${match}${after}`}>
        <View style={styles.icon}>
          <Icon name={icon} color="textSecondary" size={18} />
        </View>
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {row.location}
          </AppText>
          <MatchText match={row.match} variant={variant} />
        </View>
      </ResultButton>
    );
  }

  const name = row.element.name.trim() || t('common.unnamed');
  const kindLabel = t(`common.elementKinds.${row.element.kind}`);
  return (
    <ResultButton row={row} label={`${name}, ${kindLabel}`}>
      <ElementGlyph kind={row.element.kind} />
      <View style={styles.texts}>
        {row.match ? (
          <MatchText match={row.match} variant="bodyStrong" />
        ) : (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {kindLabel}
        </AppText>
      </View>
    </ResultButton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  icon: { width: GLYPH_SIZE.width, alignItems: 'center' },
  texts: { flex: 1 },
});
