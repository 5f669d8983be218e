import { findRuleMismatch, type DecisionTable } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { repairRuleCommand } from '../../../commands/table/ruleCommands';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SEVERITY_ICONS } from '../../../components/severityIcons';
import { useCommand } from '../../../hooks/useCommand';
import { selectPosition, useSelection } from './selection';
import { findGridIndex, getTableStructure } from './tableStructure';

/** Names a rule that does not match the columns: the selected one, else the first. */
export function MismatchBanner({ table }: { readonly table: DecisionTable }): ReactNode {
  const { t } = useTranslation();
  const repair = useCommand(repairRuleCommand);
  const selectedIndex = useSelection(table)?.active.ruleIndex;
  const { mismatchedRuleIndexes } = getTableStructure(table);
  const ruleIndex = mismatchedRuleIndexes.find((index) => index === selectedIndex) ?? mismatchedRuleIndexes[0];
  const rule = ruleIndex === undefined ? undefined : table.rules[ruleIndex];
  const mismatch = rule && findRuleMismatch(table, rule);
  if (ruleIndex === undefined || mismatch === undefined) {
    return null;
  }
  const { columnKind, entryCount, columnCount } = mismatch;
  const gridIndex = findGridIndex(table, { kind: columnKind, columnIndex: Math.min(entryCount, columnCount) });
  const repairMessageKey = entryCount < columnCount ? 'logic.mismatch.missing' : 'logic.mismatch.extra';
  const showRule = (): void => selectPosition({ ruleIndex, gridIndex });

  function showAndRepairRule(): void {
    showRule();
    repair.onPress();
  }

  return (
    <Banner
      icon={SEVERITY_ICONS.error}
      tone="error"
      message={t(table.isEditable ? repairMessageKey : 'logic.mismatch.readOnly', { ruleNumber: ruleIndex + 1 })}
      style={styles.banner}
    >
      <View style={styles.buttons}>
        <Button variant="text" label={t('logic.mismatch.show')} onPress={showRule} />
        {table.isEditable && <Button variant="text" label={t('logic.mismatch.repair')} onPress={showAndRepairRule} />}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0, paddingRight: 0 }, buttons: { flexDirection: 'row' } });
