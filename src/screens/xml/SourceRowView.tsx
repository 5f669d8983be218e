import type { SourceRow, XmlHighlighter } from '@terrace/render';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { createThemedStyles, SPACING, TEXT_STYLES } from '../../theme';

export const GUTTER_PADDING_PT = SPACING.sm;
export const CODE_PADDING_PT = SPACING.sm;

/** Sizes in points, with the system's font scale already applied. */
export interface SourceMetrics {
  readonly fontSize: number;
  readonly rowHeight: number;
  readonly columnWidth: number;
  readonly gutterWidth: number;
}

interface SourceRowViewProps {
  readonly row: SourceRow;
  readonly metrics: SourceMetrics;
  readonly highlightRange: XmlHighlighter;
}

export const SourceRowView = memo(function SourceRowView(props: SourceRowViewProps): ReactNode {
  const { row, metrics, highlightRange } = props;
  const styles = useStyles();
  const tokenStyles = useTokenStyles();
  const type = { fontSize: metrics.fontSize, lineHeight: metrics.rowHeight };
  const indent = { marginLeft: CODE_PADDING_PT + row.indentColumnCount * metrics.columnWidth };
  return (
    <View style={[styles.row, { height: metrics.rowHeight }]}>
      <Text allowFontScaling={false} style={[styles.lineNumber, type, { width: metrics.gutterWidth }]}>
        {row.lineNumber}
      </Text>
      <Text allowFontScaling={false} selectable style={[styles.code, type, indent]}>
        {highlightRange(row.start, row.end).map(({ kind, text }, index) => {
          const shownText = text.replaceAll('\t', ' ');
          // Most tokens need no element of their own, which makes a row much cheaper to mount.
          if (kind === 'punctuation' || shownText.trim() === '') return shownText;
          return (
            <Text key={index} style={tokenStyles[kind]}>
              {shownText}
            </Text>
          );
        })}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  lineNumber: {
    ...TEXT_STYLES.codeSmall,
    paddingRight: GUTTER_PADDING_PT,
    textAlign: 'right',
    color: colors.textSecondary,
    userSelect: 'none',
  },
  // The negative margin gives a row room to spare, so that a glyph wider than estimated cannot wrap it a second time.
  code: { ...TEXT_STYLES.codeSmall, flex: 1, marginRight: -200, color: colors.textSecondary },
}));

const useTokenStyles = createThemedStyles(({ colors }) => ({
  tagName: { color: colors.syntaxKeyword },
  attributeName: { color: colors.syntaxNumber },
  attributeValue: { color: colors.syntaxString },
  comment: { color: colors.textSecondary },
  text: { color: colors.text },
}));
