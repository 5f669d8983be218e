import type { ReactNode } from 'react';
import { useDraftText, type TextEdit } from '../hooks/useDraftText';
import { selectIsReadOnly, useDocumentStore } from '../store/documentStore';
import { TextField, type TextFieldProps } from './TextField';

interface DraftTextFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'onBlur' | 'onSubmitEditing'> {
  readonly value: string;
  readonly edit: TextEdit;
}

/** A field for a value of the document. What is typed becomes one edit when the field is left. */
export function DraftTextField({ value, edit, readOnly, ...fieldProps }: DraftTextFieldProps): ReactNode {
  const isDocumentReadOnly = useDocumentStore(selectIsReadOnly);
  const { text, changeText, commitDraft } = useDraftText(value, edit);
  return (
    <TextField
      {...fieldProps}
      value={text}
      readOnly={readOnly || isDocumentReadOnly}
      onChangeText={changeText}
      onBlur={commitDraft}
      onSubmitEditing={commitDraft}
    />
  );
}
