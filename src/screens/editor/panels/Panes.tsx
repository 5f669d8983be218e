import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListActivity } from '../../../components/ListActivity';
import { createThemedStyles, SPACING } from '../../../theme';
import { hasShapes } from '../canvas/openDiagram';
import { LibraryPanel } from '../library/LibraryPanel';
import { PropertiesHeading } from '../properties/PropertiesHeading';
import { PropertiesPanel } from '../properties/PropertiesPanel';
import { selectOpenPanels, usePanelStore, type Panel } from './panelStore';

/** Fits the longest name of a tool, the German "Entscheidungsservice", beside a scroll bar. */
const LIBRARY_WIDTH_PT = 252;
const PROPERTIES_WIDTH_PT = 288;

function useIsPaneOpen(panel: Panel): boolean {
  return usePanelStore((state) => state.layout !== 'sheets' && selectOpenPanels(state).includes(panel));
}

/** The panes' contents take longer to mount than the diagram, which therefore goes first unless it is empty. */
function useIsDiagramDrawn(): boolean {
  return useDeferredValue(true, !hasShapes());
}

export function LibraryPane(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOpen = useIsPaneOpen('library');
  const isDiagramDrawn = useIsDiagramDrawn();
  if (!isOpen) {
    return null;
  }
  return (
    <View role="region" aria-label={t('editor.commands.library')} style={[styles.library, { paddingBottom: bottom }]}>
      {isDiagramDrawn && (
        <ListActivity>
          <LibraryPanel variant="pane" />
        </ListActivity>
      )}
    </View>
  );
}

export function PropertiesPane(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOpen = useIsPaneOpen('properties');
  const isDiagramDrawn = useIsDiagramDrawn();
  if (!isOpen) {
    return null;
  }
  return (
    <View role="region" aria-label={t('editor.commands.properties')} style={styles.properties}>
      {isDiagramDrawn && (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
          <View style={[styles.content, { paddingBottom: bottom }]}>
            <View style={styles.heading}>
              <PropertiesHeading />
            </View>
            <PropertiesPanel horizontalPadding={SPACING.lg} />
          </View>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const pane = { backgroundColor: colors.surface, borderColor: colors.divider };
  return {
    library: { ...pane, width: LIBRARY_WIDTH_PT, borderRightWidth: 1 },
    properties: { ...pane, width: PROPERTIES_WIDTH_PT, borderLeftWidth: 1 },
    content: { flex: 1 },
    heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  };
});
