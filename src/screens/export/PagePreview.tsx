import { getDiagram, type DmnDocument } from '@terrace/dmn';
import { PRINT_PAGE } from '@terrace/render';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme, type ColorToken, type TextVariant } from '../../theme';
import { DiagramPreview } from './DiagramPreview';
import { createPrintLabels } from './printOptions';

// In points on paper.
const DIAGRAM_HEIGHT_PT = 420;
const MAX_DIAGRAM_SCALE = 0.86;

interface PagePreviewProps {
  readonly document: DmnDocument;
  readonly title: string;
  readonly width: number;
}

/** A miniature of the first page of the PDF. */
export function PagePreview({ document, title, width }: PagePreviewProps): ReactNode {
  const { colors } = useTheme();
  const labels = createPrintLabels(document, title);
  const diagram = getDiagram(document, 0);
  const scale = width / PRINT_PAGE.pageWidthPt;
  const padding = PRINT_PAGE.marginPt * scale;

  const renderLine = (text: string, variant: TextVariant, color: ColorToken, fontSizePt: number): ReactNode => (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: fontSizePt * scale, lineHeight: 1.4 * fontSizePt * scale }}
    >
      {text}
    </AppText>
  );
  return (
    <View aria-hidden style={[styles.page, { padding }]}>
      <View style={{ paddingBottom: 8 * scale, borderBottomWidth: 1.5 * scale, borderBottomColor: colors.primary }}>
        {renderLine(labels.title, 'bodyStrong', 'text', 20)}
        {renderLine(labels.subtitle, 'body', 'textSecondary', 9)}
      </View>
      {renderLine(labels.formatDiagramTitle(diagram.name, 0), 'bodyStrong', 'text', 11)}
      <DiagramPreview
        document={document}
        diagram={diagram}
        width={width - 2 * padding}
        height={DIAGRAM_HEIGHT_PT * scale}
        maxScale={MAX_DIAGRAM_SCALE * scale}
      />
      {renderLine(`${labels.title} · ${labels.subtitle}`, 'body', 'textSecondary', 7.5)}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'space-between' } });
