import { listDiagrams } from '@terrace/dmn';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { MenuButton } from '../../components/MenuButton';
import { Touchable } from '../../components/Touchable';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { MenuItem } from '../../store/overlayStore';
import { setDiagramIndex, useDocumentStore, type DocumentState } from '../../store/documentStore';
import { BAR_MAX_FONT_SCALE, createThemedStyles, SPACING, TOUCH_TARGET_PT } from '../../theme';

/** How much of the previous tab stays visible beside the current one. */
const SCROLL_MARGIN_PT = 56;

function selectDiagramNames({ document }: DocumentState): string[] {
  return document === null ? [] : listDiagrams(document).map((diagram) => diagram.name.trim());
}

/** Switches between the diagrams of a model that has several. */
export function DiagramTabs(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = useDocumentStore(useShallow(selectDiagramNames));
  const diagramIndex = useDocumentStore((state) => state.diagramIndex);
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollViewRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef<number[]>([]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, (tabOffsetsRef.current[diagramIndex] ?? 0) - SCROLL_MARGIN_PT) });
  }, [diagramIndex]);

  // Above a phone's keyboard, the diagram needs the height.
  if (names.length < 2 || (isKeyboardVisible && !isWide)) {
    return null;
  }
  const labels = names.map((name, index) => name || t('editor.numberedDiagram', { number: index + 1 }));
  const createMenuItem = (label: string, index: number): MenuItem => ({
    label,
    icon: 'sitemap-outline',
    isActive: index === diagramIndex,
    onSelect: () => setDiagramIndex(index),
  });
  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        aria-label={t('editor.diagrams')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {labels.map((label, index) => {
          const isCurrent = index === diagramIndex;
          return (
            <Touchable
              key={index}
              role="tab"
              label={label}
              aria-selected={isCurrent}
              onLayout={(event) => {
                tabOffsetsRef.current[index] = event.nativeEvent.layout.x;
              }}
              onPress={() => setDiagramIndex(index)}
              style={[styles.tab, isCurrent && styles.currentTab]}
            >
              <AppText
                variant="captionStrong"
                color={isCurrent ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <View style={styles.menu}>
        <MenuButton
          label={t('editor.allDiagrams')}
          icon="chevron-down"
          getSections={() => [labels.map(createMenuItem)]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  menu: { borderLeftWidth: 1, borderColor: colors.divider },
  tab: {
    justifyContent: 'center',
    maxWidth: 240,
    height: TOUCH_TARGET_PT,
    paddingTop: 3,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 3,
    borderColor: colors.surface,
  },
  currentTab: { borderColor: colors.primary },
}));
