import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { exampleCommand, newModelCommand, openCommand, settingsCommand } from '../../commands/fileCommands';
import { AppText } from '../../components/AppText';
import { CommandButton } from '../../components/CommandButton';
import { CommandIconButton } from '../../components/CommandIconButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useFileStore } from '../../store/fileStore';
import { BAR_MAX_FONT_SCALE, SPACING } from '../../theme';
import { EmptyIllustration } from './EmptyIllustration';
import { RecentFileList } from './RecentFileList';
import { RecoveryCopyCard } from './RecoveryCopyCard';
import { useRecentFiles } from './useRecentFiles';

const MAX_CONTENT_WIDTH_PT = 1080;

export function StartScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const recentFiles = useRecentFiles();
  const recoveryCopies = useFileStore((state) => state.recoveryCopies);

  const availableWidth = useWindowDimensions().width - insets.left - insets.right;
  const width = Math.min(availableWidth - 2 * (isWide ? SPACING.xxl : SPACING.lg), MAX_CONTENT_WIDTH_PT);
  const columnStyle = { width, alignSelf: 'center' } as const;
  const isLoaded = recentFiles !== null && recoveryCopies !== null;
  const isEmpty = isLoaded && recentFiles.length === 0 && recoveryCopies.length === 0;
  const openButton = <CommandButton command={openCommand} variant="secondary" />;
  const newModelButton = <CommandButton command={newModelCommand} />;
  const exampleButton = <CommandButton command={exampleCommand} variant="text" style={styles.exampleButton} />;

  return (
    <Screen>
      <View style={[styles.header, isWide && styles.wideHeader, columnStyle]}>
        <AppText variant="display" role="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.title}>
          {t('files.start.title')}
        </AppText>
        {isWide && isLoaded && !isEmpty && openButton}
        {isWide && isLoaded && !isEmpty && newModelButton}
        <CommandIconButton command={settingsCommand} />
      </View>

      <View style={styles.body}>
        {isEmpty && (
          <EmptyState
            illustration={<EmptyIllustration />}
            title={t('files.start.emptyTitle')}
            message={t('files.start.emptyMessage')}
          >
            {isWide && newModelButton}
            {isWide && openButton}
            {exampleButton}
          </EmptyState>
        )}
        {isLoaded && !isEmpty && (
          <ScrollView contentContainerStyle={{ paddingBottom: SPACING.lg + (isWide ? insets.bottom : 0) }}>
            <View style={columnStyle}>
              {recoveryCopies.length > 0 && <SectionHeader title={t('files.recovery.section')} />}
              <View style={styles.recoveryCopies}>
                {recoveryCopies.map((copy) => (
                  <RecoveryCopyCard key={copy.name} copy={copy} />
                ))}
              </View>
              {recentFiles.length > 0 && (
                <>
                  <SectionHeader title={t('files.start.recent')} />
                  <RecentFileList recentFiles={recentFiles} gridWidth={isWide ? width : undefined} />
                </>
              )}
              <View style={[styles.footer, !isWide && styles.centered]}>{exampleButton}</View>
            </View>
          </ScrollView>
        )}
      </View>

      {!isWide && (
        <View style={[styles.bar, columnStyle, { paddingBottom: Math.max(insets.bottom, SPACING.md) + SPACING.xs }]}>
          <CommandButton command={openCommand} variant="secondary" isLarge style={styles.openButton} />
          <CommandButton
            command={newModelCommand}
            isLarge
            style={{ flexGrow: 1, minWidth: (width - SPACING.md) / 2 }}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
  wideHeader: { paddingTop: SPACING.xxl + SPACING.lg, paddingBottom: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.xs },
  body: { flex: 1 },
  recoveryCopies: { gap: SPACING.md },
  footer: { flexDirection: 'row', paddingTop: SPACING.md },
  centered: { justifyContent: 'center' },
  exampleButton: { flexShrink: 1 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingTop: SPACING.md },
  // Takes what New model leaves: half of the bar, less beside a long label, or a line of its own with large text.
  openButton: { flexGrow: 1000 },
});
