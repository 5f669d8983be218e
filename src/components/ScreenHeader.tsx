import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '../navigation/navigation';
import { createThemedStyles, SPACING } from '../theme';
import { BarTitles } from './BarTitles';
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
      <BarTitles title={title} subtitle={subtitle} headingLevel={1} style={styles.titles} />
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
  titles: { paddingHorizontal: SPACING.xs },
}));
