import { getColumnTitle, updateColumn, type ColumnChanges, type ColumnKind, type DecisionTable } from '@terrace/dmn';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { FormScrollView } from '../../../../components/FormScrollView';
import { Sheet } from '../../../../components/overlays/Sheet';
import { TextField, type TextFieldProps } from '../../../../components/TextField';
import { TypeField } from '../../../../components/TypeField';
import { useDialogAutoFocus } from '../../../../hooks/useDialogAutoFocus';
import { useDraftText, type TextEdit } from '../../../../hooks/useDraftText';
import { useServices } from '../../../../hooks/useServices';
import { commitPendingInput } from '../../../../store/documentStore';
import { showMenu } from '../../../../store/overlayStore';
import { SPACING } from '../../../../theme';
import { NameChips } from '../../feel/NameChips';
import { straightenTypedQuote } from '../../feel/straightenTypedQuote';
import { HEADER_INDEX, hideLogicSheet, useLogicStore } from '../../logicStore';
import { useEditsInCell } from '../editing/useEditsInCell';
import { editTable } from '../editTable';
import { clearSelection, selectPosition } from '../selection';
import { createColumnMenu } from '../tableMenus';
import { findGridIndex, isRankingPolicy } from '../tableStructure';

function closeSheet(): void {
  commitPendingInput();
  hideLogicSheet();
  if (!useLogicStore.getState().editsInCell) {
    clearSelection();
  }
}

interface ColumnFieldProps extends TextFieldProps {
  readonly value: string;
  readonly edit: TextEdit;
}

function ColumnField({ value, edit, ...fieldProps }: ColumnFieldProps): ReactNode {
  const { text, changeText, commitDraft } = useDraftText(value, edit);
  const closesOnSubmit = useEditsInCell();
  return (
    <TextField
      {...fieldProps}
      value={text}
      enterKeyHint="done"
      onChangeText={(typedText) => changeText(fieldProps.isCode ? straightenTypedQuote(text, typedText) : typedText)}
      onBlur={commitDraft}
      onSubmitEditing={closesOnSubmit ? closeSheet : commitDraft}
    />
  );
}

interface ColumnSheetProps {
  readonly table: DecisionTable;
  readonly kind: ColumnKind;
  readonly columnIndex: number;
}

export function ColumnSheet({ table, kind, columnIndex }: ColumnSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasKeyboard = useEditsInCell();
  const [isUnnamed] = useState(getColumnTitle(table, { kind, columnIndex }) === '');
  const input = kind === 'input' ? table.inputs[columnIndex] : undefined;
  const output = kind === 'output' ? table.outputs[columnIndex] : undefined;
  const clause = input ?? output;
  const readOnly = !table.isEditable;
  const firstInputRef = useRef<TextInput>(null);
  const autoFocus = useDialogAutoFocus(firstInputRef, !readOnly && (isUnnamed || hasKeyboard));

  function changeColumn(changes: ColumnChanges): void {
    editTable('logic.commands.editColumn', updateColumn, { kind, columnIndex, changes });
  }

  function createTextEdit(property: keyof ColumnChanges): TextEdit {
    return {
      labelKey: 'logic.commands.editColumn',
      applyText: (document, text) =>
        updateColumn(document, { tableKey: table.key, kind, columnIndex, changes: { [property]: text } }),
    };
  }

  function showActions(): void {
    closeSheet();
    selectPosition({ ruleIndex: HEADER_INDEX, gridIndex: findGridIndex(table, { kind, columnIndex }) });
    showMenu(createColumnMenu(services));
  }

  return (
    <Sheet title={t(`logic.column.titles.${kind}`)} onClose={closeSheet}>
      <FormScrollView contentStyle={styles.form}>
        {input ? (
          <View style={styles.group}>
            <ColumnField
              isCode
              ref={firstInputRef}
              autoFocus={autoFocus}
              readOnly={readOnly}
              label={t('logic.column.expression')}
              value={input.expressionText}
              multiline={input.expressionText.includes('\n')}
              edit={createTextEdit('expressionText')}
            />
            {!readOnly && isUnnamed && <NameChips onSelect={(expressionText) => changeColumn({ expressionText })} />}
          </View>
        ) : (
          <ColumnField
            isCode={output !== undefined}
            ref={firstInputRef}
            autoFocus={autoFocus}
            readOnly={readOnly}
            label={t('logic.column.name')}
            value={(output ?? table.annotations[columnIndex])?.name ?? ''}
            edit={createTextEdit('name')}
          />
        )}
        {clause && (
          <>
            <ColumnField
              readOnly={readOnly}
              label={t('logic.column.label')}
              value={clause.label}
              edit={createTextEdit('label')}
            />
            <TypeField
              readOnly={readOnly}
              typeRef={clause.typeRef}
              onChange={(typeName = '') => changeColumn({ typeName })}
            />
            <View style={styles.group}>
              <ColumnField
                isCode
                readOnly={readOnly}
                label={t('logic.column.allowedValues')}
                value={clause.allowedValues}
                multiline={clause.allowedValues.includes('\n')}
                edit={createTextEdit('allowedValues')}
              />
              {!readOnly && (
                <AppText variant="caption" color="textSecondary">
                  {t(output && isRankingPolicy(table) ? 'logic.column.rankingHint' : 'logic.column.allowedValuesHint')}
                </AppText>
              )}
            </View>
          </>
        )}
        {!!output?.defaultValue && (
          <TextField isCode readOnly label={t('logic.column.defaultValue')} value={output.defaultValue} />
        )}
        {!readOnly && (
          <View style={styles.buttons}>
            <Button variant="secondary" label={t('logic.column.actions')} onPress={showActions} style={styles.button} />
            <Button label={t('common.done')} onPress={closeSheet} style={styles.button} />
          </View>
        )}
      </FormScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { padding: 20, paddingTop: SPACING.xs, gap: SPACING.md },
  group: { gap: 6 },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flex: 1 },
});
