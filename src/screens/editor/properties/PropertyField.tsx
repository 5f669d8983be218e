import type { DmnDocument } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftTextField } from '../../../components/DraftTextField';
import { selectIsReadOnly, useDocumentStore } from '../../../store/documentStore';
import { applyEdit } from '../../../store/history';
import { StaticField } from './StaticField';

interface PropertyFieldProps {
  readonly property: 'name' | 'text' | 'question' | 'allowedAnswers' | 'description';
  readonly value: string;
  setValue(document: DmnDocument, text: string): DmnDocument;
}

/** A text that a single line would cut off gets several. Approximately what the narrowest field holds. */
const SINGLE_LINE_MAX_LENGTH = 30;

/** A text property. One edit of the field is one undo step. */
export function PropertyField({ property, value, setValue }: PropertyFieldProps): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useDocumentStore(selectIsReadOnly);
  const label = t(`editor.properties.${property}`);
  if (isReadOnly) {
    return <StaticField label={label} value={value} />;
  }
  const isProse = property === 'description' || property === 'text';
  // A single-line input would also drop the line breaks of the value.
  const isLong = value.length > SINGLE_LINE_MAX_LENGTH || value.includes('\n');
  return (
    <DraftTextField
      label={label}
      placeholder={t(`editor.properties.${property}Placeholder`)}
      value={value}
      multiline={isProse || isLong}
      autoCorrect={property !== 'name'}
      returnKeyType={isProse ? 'default' : 'done'}
      submitBehavior={isProse ? 'newline' : 'blurAndSubmit'}
      onCommit={(text) => applyEdit('editor.commands.editProperty', (document) => setValue(document, text))}
    />
  );
}
