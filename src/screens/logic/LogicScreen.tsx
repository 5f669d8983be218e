import { useFocusEffect } from '@react-navigation/native';
import {
  findElement,
  getLogic,
  getModelProperties,
  listDecisionTables,
  type DecisionTable,
  type Expression,
} from '@terrace/dmn';
import { memo, useCallback, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import type { Command } from '../../commands/command';
import { addAnnotationCommand, fitColumnsCommand } from '../../commands/table/columnCommands';
import {
  leaveLogicCommand,
  removeLogicCommand,
  replaceWithLiteralCommand,
  replaceWithTableCommand,
} from '../../commands/table/logicCommands';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CommandButton } from '../../components/CommandButton';
import { DocumentHeader } from '../../components/DocumentHeader';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { i18n } from '../../i18n';
import type { LogicTarget, ScreenProps } from '../../navigation/routes';
import { useDocumentStore } from '../../store/documentStore';
import { BoxedView } from './boxed/BoxedView';
import { LiteralEditor } from './LiteralEditor';
import { LogicChoice } from './LogicChoice';
import { getOpenTable, HEADER_INDEX, resetTableView, setTouchInput, useLogicStore } from './logicStore';
import { ParameterList } from './parameters/ParameterList';
import { ParameterSheet } from './parameters/ParameterSheet';
import { selectPosition } from './table/selection';
import { TableEditor } from './table/TableEditor';
import { findGridIndex } from './table/tableStructure';

/** Below this window height, the keyboard leaves no room for the headers. */
const COMPACT_MAX_HEIGHT_PT = 500;

/** An edit of a cell leaves the header as it is. */
const MemoizedHeader = memo(DocumentHeader);

function describeExpression(expression: Expression | undefined): string {
  if (expression?.kind === 'decisionTable') {
    return i18n.t('logic.subtitle.table', { count: expression.rules.length });
  }
  return i18n.t(expression ? `editor.expressionKinds.${expression.kind}` : 'logic.subtitle.noLogic');
}

function listMenuSections(kind: Expression['kind'] | undefined, isNested: boolean): Command[][] {
  const isTable = kind === 'decisionTable';
  const replaceCommands = [
    ...(isTable ? [] : [replaceWithTableCommand]),
    ...(kind === 'literal' ? [] : [replaceWithLiteralCommand]),
  ];
  return [
    isTable ? [...(isNested ? [] : [addAnnotationCommand]), fitColumnsCommand] : [],
    kind && !isNested ? [...replaceCommands, removeLogicCommand] : [],
  ];
}

function selectTarget(target: LogicTarget): void {
  const table = getOpenTable();
  if (table?.key === target.tableKey) {
    selectPosition({ ruleIndex: target.ruleIndex ?? HEADER_INDEX, gridIndex: findGridIndex(table, target) });
  }
}

/** The logic of one decision or BKM: its editor, its read-only view, or the choice of a kind. */
export function LogicScreen({ route, navigation }: ScreenProps<'Logic'>): ReactNode {
  const { elementKey, target, expressionKey } = route.params;
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const isLow = useWindowDimensions().height < COMPACT_MAX_HEIGHT_PT;
  const isCompact = useKeyboardState((state) => state.isVisible) && isLow;
  const document = useDocumentStore((state) => state.document);
  const logic = document ? getLogic(document, elementKey) : undefined;
  const nestedTableKey = logic?.expression?.kind === 'decisionTable' ? undefined : target?.tableKey;
  const nestedTable = useMemo(() => {
    const tables = document && nestedTableKey !== undefined ? listDecisionTables(document) : [];
    return tables.find((table) => table.key === nestedTableKey) ?? null;
  }, [document, nestedTableKey]);

  const publishSubject = useCallback(
    () => useLogicStore.setState({ elementKey, nestedTable }),
    [elementKey, nestedTable],
  );
  useLayoutEffect(publishSubject, [publishSubject]);
  // A nested table opens in a second instance of this screen, which leaves its own subject in the store.
  useFocusEffect(publishSubject);
  useLayoutEffect(() => {
    resetTableView();
    if (target) {
      selectTarget(target);
    }
  }, [elementKey, target]);

  const expression = nestedTable ?? logic?.expression;
  const isNested = nestedTable !== null;
  const menuSections = useMemo(() => listMenuSections(expression?.kind, isNested), [expression?.kind, isNested]);

  if (document === null) {
    return <Screen />;
  }
  const detail = logic ? describeExpression(expression) : '';
  const model = getModelProperties(document).name;
  const element = findElement(document, elementKey);
  const parameters = element?.kind === 'bkm' ? logic?.parameters : undefined;
  const names = [element?.name || t('common.unnamed'), ...(nestedTable?.entryNames ?? [])];

  function openNestedTable({ key }: DecisionTable): void {
    navigation.push('Logic', { elementKey, target: { tableKey: key, kind: 'input', columnIndex: 0 } });
  }

  function renderContent(): ReactNode {
    if (logic === undefined) {
      return (
        <EmptyState
          illustration={<IconBadge icon="table-off" size={64} />}
          title={t('logic.gone.title')}
          message={t('logic.gone.message')}
        >
          <CommandButton command={leaveLogicCommand} />
        </EmptyState>
      );
    }
    switch (expression?.kind) {
      case undefined:
        return <LogicChoice />;
      case 'decisionTable':
        return <TableEditor key={expression.key} table={expression} isCompact={isCompact} />;
      case 'literal':
        return <LiteralEditor key={expression.key} literal={expression} />;
      default:
        return (
          expression && (
            <BoxedView
              key={`${expression.key}:${expressionKey}`}
              expression={expression}
              revealedKey={expressionKey}
              onOpenTable={openNestedTable}
            />
          )
        );
    }
  }

  return (
    <Screen>
      {!isCompact && (
        <>
          <MemoizedHeader
            showsHistory
            title={names.join(' › ')}
            subtitle={isWide && model && detail ? t('logic.subtitle.inModel', { model, detail }) : detail}
            menuSections={menuSections}
          />
          <ReadOnlyNotice />
          {nestedTable && (
            <Banner
              icon="lock-outline"
              title={t('logic.boxed.noticeTitle')}
              message={t('logic.boxed.nestedNotice')}
              style={styles.notice}
            >
              <Button
                variant="text"
                label={t('logic.boxed.showWhole')}
                onPress={() => navigation.replace('Logic', { elementKey })}
              />
            </Banner>
          )}
          {parameters && <ParameterList parameters={parameters} isEditable={!document.isReadOnly && !isNested} />}
        </>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        onPointerDown={({ nativeEvent }) => setTouchInput(nativeEvent.pointerType !== 'mouse')}
        style={styles.content}
      >
        {renderContent()}
      </KeyboardAvoidingView>
      {parameters && !isNested && <ParameterSheet parameters={parameters} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, notice: { borderRadius: 0, paddingRight: 0 } });
