import type { ProblemSeverity } from '@terrace/dmn';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showProblemsCommand } from '../commands/reviewCommands';
import { useCommand } from '../hooks/useCommand';
import { useProblems } from '../hooks/useProblems';
import { useProblemSummary } from '../hooks/useProblemSummary';
import { BAR_MAX_FONT_SCALE, createThemedStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SEVERITY_ICONS } from './severityIcons';

/** Higher counts would push the model's name out of a phone's header. */
const MAX_SHOWN_COUNT = 99;

function SeverityCount({ severity, count }: { readonly severity: ProblemSeverity; readonly count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.count}>
      <Icon name={SEVERITY_ICONS[severity]} color={severity} size={17} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

/** The header's error and warning counts. Opens the list of problems. */
export const ProblemsBadge = memo(function ProblemsBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errorCount, warningCount } = useProblems();
  const summary = useProblemSummary();
  const { onPress } = useCommand(showProblemsCommand);
  return (
    <IconButton
      label={t('review.problems.badge', { summary })}
      shortcut={showProblemsCommand.shortcut}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.pill}>
        {errorCount > 0 && <SeverityCount severity="error" count={errorCount} />}
        {warningCount > 0 && <SeverityCount severity="warning" count={warningCount} />}
        {errorCount + warningCount === 0 && <Icon name="check-circle-outline" color="inputDataStroke" size={18} />}
      </View>
    </IconButton>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 34,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
