import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { THEME_PREFERENCES, useSettingsStore, type ThemePreference } from '../../store/settingsStore';
import { createThemedStyles, RADIUS, SPACING, THEME_COLORS, TOUCH_TARGET_PT } from '../../theme';
import { ThemePreview } from './ThemePreview';

const ONE_ROW_MIN_WIDTH_PT = 640;

export function ThemePicker({ onSelect }: { onSelect(themePreference: ThemePreference): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOneRow = useWindowDimensions().width >= ONE_ROW_MIN_WIDTH_PT;
  const currentPreference = useSettingsStore((state) => state.themePreference);
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.grid}>
      {THEME_PREFERENCES.map((preference) => {
        const label = t(`settings.themes.${preference}`);
        const isChecked = preference === currentPreference;
        return (
          <Touchable
            key={preference}
            role="radio"
            aria-checked={isChecked}
            label={label}
            style={[styles.tile, { flexBasis: isOneRow ? '20%' : '40%' }]}
            onPress={() => onSelect(preference)}
          >
            <View style={styles.preview}>
              <View style={StyleSheet.absoluteFill}>
                <ThemePreview colors={THEME_COLORS[preference === 'system' ? 'terracotta' : preference]} />
              </View>
              {preference === 'system' && (
                <View style={styles.rightHalf}>
                  <View style={styles.wholeInRightHalf}>
                    <ThemePreview colors={THEME_COLORS.dark} />
                  </View>
                </View>
              )}
            </View>
            <View style={styles.caption}>
              <AppText variant={isChecked ? 'bodyStrong' : 'body'} style={styles.label}>
                {label}
              </AppText>
              {isChecked && <Icon name="check-circle" color="primary" size={20} />}
            </View>
            <View style={[StyleSheet.absoluteFill, styles.border, isChecked && styles.checkedBorder]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.surface },
  border: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.divider, pointerEvents: 'none' },
  checkedBorder: { borderWidth: 2, borderColor: colors.primary },
  preview: { aspectRatio: 1.6, borderBottomWidth: 1, borderColor: colors.divider },
  rightHalf: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '50%', overflow: 'hidden' },
  wholeInRightHalf: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '200%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
}));
