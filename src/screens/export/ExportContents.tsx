import type { DmnDocument, NodeKey } from '@terrace/dmn';
import { listPrintContents } from '@terrace/render';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme';

const MAX_ROW_COUNT = 10;

interface ContentRow {
  readonly key: NodeKey;
  readonly icon: IconName;
  readonly title: string;
  getDetail(): string;
}

function ContentSection({ title, rows }: { readonly title: string; readonly rows: readonly ContentRow[] }): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <View key={row.key} style={styles.row}>
            <Icon name={row.icon} color="textSecondary" size={18} />
            <AppText numberOfLines={2} style={styles.title}>
              {row.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {row.getDetail()}
            </AppText>
          </View>
        ))}
        {rows.length > MAX_ROW_COUNT && (
          <AppText variant="caption" color="textSecondary">
            {t('export.moreContents', { count: rows.length - MAX_ROW_COUNT })}
          </AppText>
        )}
      </Card>
    </View>
  );
}

/** The logic that follows the diagrams in the PDF, and the logic that the PDF only names. */
export const ExportContents = memo(function ExportContents({
  document,
}: {
  readonly document: DmnDocument;
}): ReactNode {
  const { t } = useTranslation();
  const { tables, literals, omittedLogic } = listPrintContents(document, t('common.unnamed'));
  const tableRows = tables.map(({ title, expression: table }): ContentRow => ({
    key: table.key,
    icon: 'table',
    title,
    getDetail: () => t('export.document.ruleCount', { count: table.rules.length }),
  }));
  const createRows = (logicList: typeof omittedLogic, icon: IconName): ContentRow[] =>
    logicList.map(({ title, expression: { key, kind } }) => ({
      key,
      icon,
      title,
      getDetail: () => t(`editor.expressionKinds.${kind}`),
    }));
  return (
    <>
      <ContentSection title={t('export.contents')} rows={[...tableRows, ...createRows(literals, 'function-variant')]} />
      <ContentSection title={t('export.document.omittedTitle')} rows={createRows(omittedLogic, 'alert')} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
