import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '../navigation/navigation';
import { BAR_MAX_FONT_SCALE, createThemedStyles, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** The buttons at the trailing end. */
  readonly children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigateBack} />
      <View style={styles.titles}>
        <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
}));
