import type { DmnDocument } from '@terrace/dmn';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getDocumentTitle } from '../../files/documentTitle';
import { useDocumentStore } from '../../store/documentStore';
import { createThemedStyles, SPACING, ThemeContext, useTheme } from '../../theme';
import { ExportActions } from './ExportActions';
import { ExportContents } from './ExportContents';
import { ExportPreview } from './ExportPreview';
import { clearStartRequest, setExportFormat, useExportStore } from './exportStore';
import { FormatPicker } from './FormatPicker';
import { PAPER_THEMES } from './paperTheme';
import { createPngPicture } from './pngPicture';
import { PngStage } from './PngStage';
import { useExportJob } from './useExportJob';

/** From this width on the preview stands beside the choices, on a phone in landscape too. */
const SIDE_BY_SIDE_MIN_WIDTH_PT = 700;
const PANEL_WIDTH_PT = 380;

interface ExportBodyProps {
  readonly document: DmnDocument;
  readonly diagramIndex: number;
  readonly title: string;
}

function ExportBody({ document, diagramIndex, title }: ExportBodyProps): ReactNode {
  const styles = useStyles();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH_PT;
  const paperTheme = PAPER_THEMES[useTheme().name];
  const { format, isStartRequested } = useExportStore();
  const picture = useMemo(() => createPngPicture(document, diagramIndex, title), [document, diagramIndex, title]);
  const source = { document, title, picture, paperTheme };
  const { status, pngStage, startExport, cancelExport, resetStatus } = useExportJob(source);

  const startRequestedExport = useEffectEvent(() => {
    clearStartRequest();
    startExport(format);
  });
  useEffect(() => {
    if (isStartRequested) startRequestedExport();
  }, [isStartRequested]);

  return (
    <View style={styles.body}>
      {isSideBySide && <ExportPreview source={source} format={format} style={styles.widePreview} />}
      <View style={isSideBySide ? styles.widePanel : styles.panel}>
        <ScrollView contentContainerStyle={styles.panelContent}>
          {!isSideBySide && <ExportPreview source={source} format={format} style={styles.narrowPreview} />}
          <FormatPicker
            selectedFormat={format}
            isDisabled={status.kind === 'preparing' || status.kind === 'waiting'}
            onSelect={(selectedFormat) => {
              resetStatus();
              setExportFormat(selectedFormat);
            }}
          />
          {isSideBySide && format !== 'png' && <ExportContents document={document} />}
        </ScrollView>
        <ExportActions
          format={format}
          status={status}
          picture={picture}
          onStart={() => startExport(format)}
          onCancel={cancelExport}
        />
      </View>
      <ThemeContext value={paperTheme}>{pngStage && <PngStage {...pngStage} />}</ThemeContext>
    </View>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const state = useDocumentStore();
  const title = state.document ? getDocumentTitle(state.document, state.file) : undefined;
  // The first render has no state, so that the screen appears before a large diagram is drawn.
  const shownState = useDeferredValue(state, null);
  return (
    <Screen>
      <ScreenHeader title={t('export.title')} subtitle={title} />
      {shownState?.document && title !== undefined ? (
        <ExportBody document={shownState.document} diagramIndex={shownState.diagramIndex} title={title} />
      ) : (
        <LoadingState message={t('export.loadingPreview')} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, flexDirection: 'row' },
  panel: { flex: 1 },
  widePanel: { width: PANEL_WIDTH_PT, borderLeftWidth: 1, borderLeftColor: colors.divider },
  panelContent: { flexGrow: 1, padding: SPACING.lg },
  narrowPreview: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
  widePreview: { flex: 1, padding: SPACING.xl, backgroundColor: colors.surfaceVariant },
}));
