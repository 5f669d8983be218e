import { listDecisionTables, type DmnDocument } from '@terrace/dmn';
import { getTableTitle } from '@terrace/render';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme';

const MAX_LISTED_TABLE_COUNT = 10;

/** The decision tables that follow the diagrams in the PDF. */
export function ExportContents({ document }: { readonly document: DmnDocument }): ReactNode {
  const { t } = useTranslation();
  const tables = listDecisionTables(document);
  if (tables.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('export.contents')} />
      <Card style={styles.card}>
        {tables.slice(0, MAX_LISTED_TABLE_COUNT).map((table) => (
          <View key={table.key} style={styles.row}>
            <Icon name="table" color="textSecondary" size={18} />
            <AppText numberOfLines={2} style={styles.title}>
              {getTableTitle(table, t('common.unnamed'))}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('export.document.ruleCount', { count: table.rules.length })}
            </AppText>
          </View>
        ))}
        {tables.length > MAX_LISTED_TABLE_COUNT && (
          <AppText variant="caption" color="textSecondary">
            {t('export.moreContents', { count: tables.length - MAX_LISTED_TABLE_COUNT })}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
