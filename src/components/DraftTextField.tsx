import type { ReactNode } from 'react';
import { useDraftText } from '../hooks/useDraftText';
import { selectIsReadOnly, useDocumentStore } from '../store/documentStore';
import { TextField, type TextFieldProps } from './TextField';

interface DraftTextFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'onBlur' | 'onSubmitEditing'> {
  readonly value: string;
  onCommit(text: string): void;
}

/** A field for a value of the document. What is typed becomes one edit when the field is left. */
export function DraftTextField({ value, onCommit, readOnly, ...fieldProps }: DraftTextFieldProps): ReactNode {
  const isDocumentReadOnly = useDocumentStore(selectIsReadOnly);
  const { text, changeText, commitDraft } = useDraftText(value, onCommit);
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
