import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { SEVERITY_ICONS } from '../../../../components/severityIcons';
import { createThemedStyles, SPACING, TEXT_STYLES } from '../../../../theme';
import { HEADER_INDEX } from '../../logicStore';
import { useCellStyles } from './cellStyles';
import { ACTIVATE_ACTIONS } from './PressArea';
import type { GridPresses } from './useGridPresses';

interface RuleNumberProps {
  readonly ruleIndex: number;
  readonly top: number;
  readonly height: number;
  readonly isMismatched: boolean;
  readonly hasGrip: boolean;
  readonly presses: GridPresses;
  readonly t: TFunction;
}

/** The number of a rule, which is also its drag handle and opens its menu. */
export const RuleNumber = memo(function RuleNumber(props: RuleNumberProps): ReactNode {
  const { ruleIndex, top, height, isMismatched, hasGrip, presses, t } = props;
  const styles = useStyles();
  const cellStyles = useCellStyles();
  const ruleNumber = ruleIndex + 1;
  return (
    <View
      role="rowheader"
      accessible
      aria-label={t(isMismatched ? 'logic.grid.mismatchedRule' : 'logic.grid.rule', { ruleNumber })}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => presses.onPress({ ruleIndex, gridIndex: HEADER_INDEX })}
      style={[cellStyles.row, cellStyles.borders, styles.number, { top, height }]}
    >
      {isMismatched && <Icon name={SEVERITY_ICONS.error} size={16} color="error" />}
      {hasGrip && !isMismatched && <Icon name="drag-vertical" size={16} color="outline" />}
      <Text style={[styles.digits, isMismatched && styles.mismatchedDigits]}>{ruleNumber}</Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingRight: SPACING.xs,
    cursor: 'pointer',
  },
  digits: { ...TEXT_STYLES.caption, color: colors.textSecondary, fontVariant: ['tabular-nums'] },
  mismatchedDigits: { color: colors.error },
}));
