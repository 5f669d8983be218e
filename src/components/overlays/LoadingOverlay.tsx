import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFileStore } from '../../store/fileStore';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';

/** Covers the screen while a file loads. The system animates the indicator, so parsing does not stop it. */
export function LoadingOverlay(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLoading = useFileStore((state) => state.isLoading);
  if (!isLoading) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="status" style={styles.card}>
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('files.opening')} />
        <AppText variant="bodyStrong">{t('files.opening')}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl, backgroundColor: colors.scrim },
  card: { ...floatingSurface, alignItems: 'center', gap: SPACING.lg, padding: SPACING.xxl, borderRadius: RADIUS.bar },
}));
