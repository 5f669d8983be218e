import { listDiagrams } from '@terrace/dmn';
import type { Size } from '@terrace/layout';
import { listPrintContents, PRINT_PAGE } from '@terrace/render';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { createFileName } from '../../files/documentTitle';
import { createThemedStyles, SPACING, ThemeContext } from '../../theme';
import { DiagramPreview } from './DiagramPreview';
import type { ExportFormat } from './exportStore';
import { PagePreview } from './PagePreview';
import type { ExportSource } from './useExportJob';

const PAGE_SIZE = { width: PRINT_PAGE.pageWidthPt, height: PRINT_PAGE.pageHeightPt };
const MAX_PAPER_SCALE = 1.1;
const MIN_AREA_HEIGHT_PT = 160;
const MIN_PAPER_SIDE_PT = 24;
/** How far a second sheet shows behind the first, when the document has more pages. */
const NEXT_SHEET_OFFSET_PT = 6;

interface ExportPreviewProps {
  readonly source: ExportSource;
  readonly format: ExportFormat;
  readonly style: StyleProp<ViewStyle>;
}

function fitSize(content: Size, area: Size): Size {
  const scale = Math.min(MAX_PAPER_SCALE, area.width / content.width, area.height / content.height);
  return {
    width: Math.max(MIN_PAPER_SIDE_PT, content.width * scale),
    height: Math.max(MIN_PAPER_SIDE_PT, content.height * scale),
  };
}

/** The picture or the first page on white paper, with the name and the size of the file. */
export function ExportPreview({ source, format, style }: ExportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [area, setArea] = useState<Size>();
  const [captionHeight, setCaptionHeight] = useState(0);
  const { document, title, picture, paperTheme } = source;
  const diagramCount = listDiagrams(document).length;
  const { tables, literals, omittedLogic } = useMemo(() => listPrintContents(document, ''), [document]);
  const hasSeveralPages = diagramCount + tables.length + literals.length + omittedLogic.length > 1;

  const isPng = format === 'png';
  const hasPicture = picture.scene.items.length > 0;
  const name = isPng ? picture.fileName : format === 'pdf' ? createFileName(title, 'pdf') : title;
  const counts = [
    t('export.diagramCount', { count: diagramCount }),
    t('export.tableCount', { count: tables.length }),
    ...(literals.length > 0 ? [t('export.literalCount', { count: literals.length })] : []),
  ];
  const pixelSize = hasPicture ? t('export.pixelSize', { width: picture.widthPx, height: picture.heightPx }) : '';
  const details = isPng ? pixelSize : `${t('export.pageSize')}\n${counts.join(' · ')}`;
  const contentSize = isPng && hasPicture ? picture.bounds : PAGE_SIZE;
  const paperSize = area && fitSize(contentSize, { width: area.width, height: area.height - captionHeight });
  const paperStyle = [styles.paper, { backgroundColor: paperTheme.colors.surface }];

  return (
    <View style={style}>
      <View
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        style={[styles.area, { minHeight: MIN_AREA_HEIGHT_PT + captionHeight }]}
      >
        <View style={styles.content}>
          {paperSize && (
            <View role="img" aria-label={t('export.preview', { fileName: name })} style={paperSize}>
              {!isPng && hasSeveralPages && <View style={[paperStyle, styles.nextSheet]} />}
              <View style={paperStyle}>
                <ThemeContext value={paperTheme}>
                  {isPng ? (
                    <DiagramPreview
                      document={document}
                      diagram={picture.diagram}
                      {...paperSize}
                      maxScale={MAX_PAPER_SCALE}
                    />
                  ) : (
                    <PagePreview document={document} title={title} width={paperSize.width} />
                  )}
                </ThemeContext>
              </View>
            </View>
          )}
          <View onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)} style={styles.caption}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.captionText}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.captionText}>
              {details}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flexGrow: 1 },
  // Out of the flow, so that the paper follows the size of the area and never the other way round.
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  paper: { position: 'absolute', inset: 0, borderRadius: SPACING.xs, boxShadow: `0 2px 12px ${colors.shadow}` },
  nextSheet: { transform: [{ translateY: NEXT_SHEET_OFFSET_PT }, { scaleX: 0.96 }] },
  caption: { alignSelf: 'stretch', paddingTop: SPACING.xl },
  captionText: { textAlign: 'center' },
}));
