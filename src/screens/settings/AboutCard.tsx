import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { navigateTo } from '../../navigation/navigation';
import { version } from '../../package.json';
import { SPACING, useTheme } from '../../theme';
import { SettingsRow } from './SettingsRow';

/** The app icon, in the theme's colors. */
function AppMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={56} height={56} viewBox="0 0 1024 1024" aria-hidden>
      <Rect width={1024} height={1024} rx={232} fill={colors.primary} />
      <G fill={colors.onPrimary}>
        <Rect x={176} y={654} width={288} height={156} rx={78} />
        <Rect x={368} y={434} width={288} height={156} rx={24} />
        <Rect x={560} y={214} width={288} height={156} rx={24} />
      </G>
      <Path
        d="M272 660V512h100M464 440V292h100"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={32}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function AboutCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.section}>
        <View style={[styles.row, styles.identity]}>
          <AppMark />
          <View style={styles.texts}>
            <AppText variant="title">{t('common.appName')}</AppText>
            <AppText variant="caption" color="textSecondary" selectable>
              {t('settings.version', { version })}
            </AppText>
          </View>
        </View>
        <AppText color="textSecondary">{t('settings.tagline')}</AppText>
      </View>
      <Divider />
      <View style={styles.section}>
        <View style={styles.row}>
          <Icon name="shield-check-outline" color="primary" size={20} />
          <AppText variant="bodyStrong" role="heading" aria-level={3} style={styles.texts}>
            {t('settings.privacyTitle')}
          </AppText>
        </View>
        <AppText color="textSecondary">{t('settings.privacyStatement')}</AppText>
      </View>
      <Divider />
      <SettingsRow label={t('settings.licenses')} onPress={() => navigateTo('Licenses')}>
        <Icon name="chevron-right" color="textSecondary" />
      </SettingsRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  identity: { gap: SPACING.lg, marginBottom: SPACING.xs },
  texts: { flex: 1 },
});
