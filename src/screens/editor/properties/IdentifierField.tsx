import type { DmnDocument } from '@terrace/dmn';
import { useContext, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FocusedFieldContext } from '../../../components/FormScrollView';
import { TextField } from '../../../components/TextField';
import { useDraftText } from '../../../hooks/useDraftText';
import { selectIsReadOnly, useDocumentStore } from '../../../store/documentStore';
import { applyEdit } from '../../../store/history';
import { SPACING } from '../../../theme';
import { setRejectedInput, usePanelStore } from '../panels/panelStore';
import { TextButton } from '../panels/TextButton';
import { useEditorState } from '../useEditorState';
import { StaticField } from './StaticField';

interface IdentifierFieldProps {
  /** Identifies the field among those of all elements. */
  readonly fieldId: string;
  readonly label: string;
  readonly editLabel: string;
  readonly value: string;
  /** Returns the message for a text that cannot be the value. */
  findError(document: DmnDocument, text: string): string | undefined;
  setValue(document: DmnDocument, text: string): DmnDocument;
}

interface IdentifierEditorProps extends IdentifierFieldProps {
  readonly rejectedText: string | undefined;
  onClose(): void;
}

function IdentifierEditor(props: IdentifierEditorProps): ReactNode {
  const { fieldId, label, value, rejectedText, findError, setValue, onClose } = props;
  const { t } = useTranslation();
  const editorRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);

  // The form then keeps the whole editor in view, with its error and its buttons.
  useLayoutEffect(() => {
    setFocusedField?.(editorRef.current);
    return () => setFocusedField?.(null);
  }, [setFocusedField]);

  const validateText = (text: string, document: DmnDocument | null): string | undefined =>
    document === null || text.trim() === value ? undefined : findError(document, text.trim());

  function applyText(document: DmnDocument, typedText: string): DmnDocument {
    const isNewValue = typedText.trim() !== value && validateText(typedText, document) === undefined;
    return isNewValue ? setValue(document, typedText.trim()) : document;
  }

  function keepIfRejected(typedText: string): void {
    const isValid = validateText(typedText, useDocumentStore.getState().document) === undefined;
    setRejectedInput(isValid ? null : { fieldId, text: typedText });
  }

  const labelKey = 'editor.commands.editProperty';
  const { text, changeText, discardDraft } = useDraftText(rejectedText ?? value, {
    labelKey,
    applyText,
    onCommit: keepIfRejected,
  });
  const error = useEditorState(({ document }) => validateText(text, document));

  function confirmText(): void {
    if (error === undefined) {
      discardDraft();
      applyEdit(labelKey, (document) => applyText(document, text));
      onClose();
    }
  }

  function cancelEditing(): void {
    discardDraft();
    onClose();
  }

  return (
    <View ref={editorRef} collapsable={false} style={styles.editor}>
      <TextField
        label={label}
        value={text}
        error={error}
        isCode
        autoFocus={rejectedText === undefined}
        returnKeyType="done"
        blurOnSubmit={false}
        onFocus={() => setFocusedField?.(editorRef.current)}
        onChangeText={changeText}
        onSubmitEditing={confirmText}
      />
      <View style={styles.buttons}>
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelEditing} style={styles.button} />
        <Button label={t('common.done')} disabled={error !== undefined} onPress={confirmText} style={styles.button} />
      </View>
    </View>
  );
}

/** An ID or a namespace, which other files may refer to: read-only until Edit, and validated while it is typed. */
export function IdentifierField(props: IdentifierFieldProps): ReactNode {
  const { fieldId, label, editLabel, value } = props;
  const { t } = useTranslation();
  const isReadOnly = useEditorState(selectIsReadOnly);
  const rejectedText = usePanelStore(({ rejectedInput }) =>
    rejectedInput?.fieldId === fieldId ? rejectedInput.text : undefined,
  );
  const [isEditing, setIsEditing] = useState(false);

  function closeEditor(): void {
    setIsEditing(false);
    setRejectedInput(null);
  }

  if (isEditing || rejectedText !== undefined) {
    return <IdentifierEditor {...props} rejectedText={rejectedText} onClose={closeEditor} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.value}>
        <StaticField label={label} value={value} isCode />
      </View>
      {!isReadOnly && (
        <TextButton
          caption={t('editor.properties.edit')}
          label={editLabel}
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  editButton: { marginRight: -SPACING.sm },
  editor: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
