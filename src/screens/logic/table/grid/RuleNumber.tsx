import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { SEVERITY_ICONS } from '../../../../components/severityIcons';
import { createThemedStyles, SPACING } from '../../../../theme';
import { HEADER_INDEX } from '../../logicStore';
import type { GridPresses } from './useGridPresses';

interface RuleNumberProps {
  readonly ruleIndex: number;
  readonly top: number;
  readonly height: number;
  readonly isMismatched: boolean;
  readonly hasGrip: boolean;
  readonly presses: GridPresses;
}

/** The number of a rule, which is also its drag handle and opens its menu. */
export const RuleNumber = memo(function RuleNumber(props: RuleNumberProps): ReactNode {
  const { ruleIndex, top, height, isMismatched, hasGrip, presses } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const position = { ruleIndex, gridIndex: HEADER_INDEX };
  const ruleNumber = ruleIndex + 1;
  return (
    <Pressable
      role="rowheader"
      tabIndex={-1}
      aria-label={t(isMismatched ? 'logic.grid.mismatchedRule' : 'logic.grid.rule', { ruleNumber })}
      onPointerDown={(event) => presses.onPointerDown(position, event)}
      onPress={() => presses.onPress(position)}
      style={({ pressed }) => [styles.number, { top, height }, pressed && styles.pressed]}
    >
      {isMismatched && <Icon name={SEVERITY_ICONS.error} size={16} color="error" />}
      {hasGrip && !isMismatched && <Icon name="drag-vertical" size={16} color="outline" />}
      <AppText variant="caption" color={isMismatched ? 'error' : 'textSecondary'} style={styles.digits}>
        {ruleNumber}
      </AppText>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingRight: SPACING.xs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    outlineStyle: 'solid',
    outlineWidth: 0,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.hover },
  digits: { fontVariant: ['tabular-nums'] },
}));
