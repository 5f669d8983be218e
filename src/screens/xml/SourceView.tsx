import { COLUMN_WIDTH_EM, createXmlHighlighter, listSourceRows } from '@terrace/render';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles, SPACING, TEXT_STYLES } from '../../theme';
import { CODE_PADDING_PT, GUTTER_PADDING_PT, SourceRowView, type SourceMetrics } from './SourceRowView';

/** The list handles blocks of rows, which divides its bookkeeping for a file of several megabytes. */
const ROWS_PER_BLOCK = 16;
const LINE_HEIGHT_RATIO = 1.55;
const MIN_COLUMN_COUNT = 8;
const SCROLLBAR_WIDTH_PT = 16;

interface SourceViewProps {
  readonly source: string;
  readonly lineCount: number;
}

function createSourceMetrics(fontSize: number, lineCount: number): SourceMetrics {
  const columnWidth = fontSize * COLUMN_WIDTH_EM;
  const gutterWidth = Math.ceil(Math.max(2, String(lineCount).length) * columnWidth) + 2 * GUTTER_PADDING_PT;
  return { fontSize, rowHeight: Math.round(fontSize * LINE_HEIGHT_RATIO), columnWidth, gutterWidth };
}

/** Highlighted XML with line numbers. Lines wrap into rows of one height, so any position is reached without measuring. */
export function SourceView({ source, lineCount }: SourceViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const fontSize = TEXT_STYLES[useIsWideLayout() ? 'codeSmall' : 'codeTiny'].fontSize * fontScale;
  const metrics = useMemo(() => createSourceMetrics(fontSize, lineCount), [fontSize, lineCount]);

  const codeWidth = width - insets.left - insets.right - metrics.gutterWidth - CODE_PADDING_PT - SCROLLBAR_WIDTH_PT;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(codeWidth / metrics.columnWidth));
  const rows = useMemo(() => listSourceRows(source, columnCount), [source, columnCount]);
  const highlightRange = useMemo(() => createXmlHighlighter(source), [source]);
  const blockHeight = ROWS_PER_BLOCK * metrics.rowHeight;

  return (
    <View style={styles.container}>
      <View style={[styles.gutter, { width: metrics.gutterWidth }]} />
      <VirtualizedList<number>
        role="region"
        aria-label={t('review.xml.title')}
        tabIndex={0}
        data={rows}
        extraData={metrics}
        getItemCount={() => Math.ceil(rows.length / ROWS_PER_BLOCK)}
        getItem={(_, index) => index * ROWS_PER_BLOCK}
        getItemLayout={(_, index) => ({ index, length: blockHeight, offset: SPACING.sm + index * blockHeight })}
        keyExtractor={String}
        initialNumToRender={Math.ceil(height / blockHeight)}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        renderItem={({ item: firstRowIndex }) => (
          <View>
            {rows.slice(firstRowIndex, firstRowIndex + ROWS_PER_BLOCK).map((row) => (
              <SourceRowView key={row.start} row={row} metrics={metrics} highlightRange={highlightRange} />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
  gutter: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surfaceVariant },
  content: { paddingTop: SPACING.sm },
}));
