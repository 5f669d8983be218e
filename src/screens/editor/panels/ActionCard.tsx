import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';

interface ActionCardProps {
  readonly icon: IconName;
  readonly title: string;
  readonly summary: string;
  readonly isSummaryCode?: boolean;
  /** The accessible name. */
  readonly label?: string;
  /** Shows a chevron, for a card that leads to another screen. */
  readonly isLink?: boolean;
  readonly disabled?: boolean;
  onPress(): void;
}

/** The main action of a panel, as a tinted card. */
export function ActionCard({
  icon,
  title,
  summary,
  isSummaryCode,
  label = title,
  isLink,
  ...touchableProps
}: ActionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} label={label} style={styles.card}>
      <Icon name={icon} color="onPrimaryContainer" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="onPrimaryContainer">
          {title}
        </AppText>
        <AppText variant={isSummaryCode ? 'codeSmall' : 'caption'} color="onPrimaryContainer" numberOfLines={2}>
          {summary}
        </AppText>
      </View>
      {isLink && <Icon name="chevron-right" color="onPrimaryContainer" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
