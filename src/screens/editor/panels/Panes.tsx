import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../../theme';
import { LibraryPanel } from '../library/LibraryPanel';
import { PropertiesHeading } from '../properties/PropertiesHeading';
import { PropertiesPanel } from '../properties/PropertiesPanel';
import { selectOpenPanels, usePanelStore, type Panel } from './panelStore';

const LIBRARY_WIDTH_PT = 220;
const PROPERTIES_WIDTH_PT = 288;

function useIsPaneOpen(panel: Panel): boolean {
  return usePanelStore((state) => state.layout !== 'sheets' && selectOpenPanels(state).includes(panel));
}

export function LibraryPane(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOpen = useIsPaneOpen('library');
  if (!isOpen) {
    return null;
  }
  return (
    <View role="region" aria-label={t('editor.commands.library')} style={[styles.library, { paddingBottom: bottom }]}>
      <LibraryPanel variant="pane" />
    </View>
  );
}

export function PropertiesPane(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOpen = useIsPaneOpen('properties');
  if (!isOpen) {
    return null;
  }
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.properties}>
      <View role="region" aria-label={t('editor.commands.properties')} style={{ flex: 1, paddingBottom: bottom }}>
        <View style={styles.heading}>
          <PropertiesHeading />
        </View>
        <PropertiesPanel horizontalPadding={SPACING.lg} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const pane = { backgroundColor: colors.surface, borderColor: colors.divider };
  return {
    library: { ...pane, width: LIBRARY_WIDTH_PT, borderRightWidth: 1 },
    properties: { ...pane, width: PROPERTIES_WIDTH_PT, borderLeftWidth: 1 },
    heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  };
});
