import { deleteParameter, renameParameter, setParameterType, type NodeKey, type Variable } from '@terrace/dmn';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { addParameterCommand } from '../../../commands/table/parameterCommands';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CommandButton } from '../../../components/CommandButton';
import { DraftTextField } from '../../../components/DraftTextField';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/overlays/Sheet';
import type { TextFieldProps } from '../../../components/TextField';
import { TypeField } from '../../../components/TypeField';
import { useDialogAutoFocus } from '../../../hooks/useDialogAutoFocus';
import { commitPendingInput } from '../../../store/documentStore';
import { applyEdit, offerUndo } from '../../../store/history';
import { SPACING } from '../../../theme';
import { hideLogicSheet, useLogicStore } from '../logicStore';

function closeSheet(): void {
  commitPendingInput();
  hideLogicSheet();
}

interface ParameterRowProps {
  readonly parameter: Variable;
  readonly parameterNumber: number;
  readonly isDuplicate: boolean;
  /** Only for the parameter that was just added. */
  readonly nameProps?: Pick<TextFieldProps, 'ref' | 'autoFocus' | 'selectTextOnFocus'>;
}

function ParameterRow({ parameter, parameterNumber, isDuplicate, nameProps }: ParameterRowProps): ReactNode {
  const { t } = useTranslation();
  const { key: parameterKey, name, typeRef } = parameter;
  const duplicateKey = isDuplicate ? 'logic.parameters.duplicateName' : undefined;
  const errorKey = name.trim() === '' ? 'logic.parameters.emptyName' : duplicateKey;

  function changeType(typeName: string | undefined): void {
    applyEdit('logic.parameters.edit', (document) => setParameterType(document, { parameterKey, typeName }));
  }

  function deleteRow(): void {
    applyEdit('logic.parameters.delete', (document) => deleteParameter(document, { parameterKey }));
    offerUndo(t('logic.parameters.deleted'));
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <DraftTextField
          {...nameProps}
          isCode
          enterKeyHint="done"
          label={t('logic.parameters.name', { parameterNumber })}
          value={name}
          error={errorKey && t(errorKey)}
          edit={{
            labelKey: 'logic.parameters.edit',
            applyText: (document, text) => renameParameter(document, { parameterKey, name: text }),
          }}
        />
      </View>
      <View style={styles.field}>
        <TypeField typeRef={typeRef} onChange={changeType} />
      </View>
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        label={t('logic.parameters.deleteNumbered', { parameterNumber })}
        onPress={deleteRow}
        style={styles.deleteButton}
      />
    </View>
  );
}

interface ParameterSheetProps {
  readonly parameters: readonly Variable[];
}

function OpenParameterSheet({
  parameters,
  addedKey,
}: ParameterSheetProps & { readonly addedKey?: NodeKey }): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [firstAddedKey] = useState(addedKey);
  const dialogAutoFocus = useDialogAutoFocus(inputRef, firstAddedKey !== undefined);
  const autoFocus = addedKey !== firstAddedKey || dialogAutoFocus;
  const addedNameProps = { ref: inputRef, autoFocus, selectTextOnFocus: true };
  return (
    <Sheet title={t('logic.parameters.title')} onClose={closeSheet}>
      <FormScrollView contentStyle={styles.form}>
        <AppText variant="caption" color="textSecondary">
          {t('logic.parameters.hint')}
        </AppText>
        {parameters.map((parameter, index) => (
          <ParameterRow
            key={parameter.key}
            parameter={parameter}
            parameterNumber={index + 1}
            isDuplicate={parameters.findIndex(({ name }) => name === parameter.name) < index}
            nameProps={parameter.key === addedKey ? addedNameProps : undefined}
          />
        ))}
        <CommandButton command={addParameterCommand} variant="secondary" />
        <Button label={t('common.done')} onPress={closeSheet} />
      </FormScrollView>
    </Sheet>
  );
}

/** Adds, renames, types and deletes the parameters of a BKM. Each change is one undo step. */
export function ParameterSheet({ parameters }: ParameterSheetProps): ReactNode {
  const sheet = useLogicStore((state) => state.sheet);
  return sheet?.name === 'parameters' && <OpenParameterSheet parameters={parameters} addedKey={sheet.addedKey} />;
}

const styles = StyleSheet.create({
  form: { padding: 20, paddingTop: SPACING.xs, gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  // Level with the fields, below their labels.
  deleteButton: { marginTop: SPACING.xl },
  field: { flex: 1 },
});
