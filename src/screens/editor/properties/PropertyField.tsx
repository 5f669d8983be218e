import type { DmnDocument } from '@terrace/dmn';
import { measureText } from '@terrace/render';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftTextField } from '../../../components/DraftTextField';
import { selectIsReadOnly } from '../../../store/documentStore';
import { useEditorState } from '../useEditorState';
import { StaticField } from './StaticField';

interface PropertyFieldProps {
  readonly property: 'name' | 'text' | 'question' | 'allowedAnswers' | 'description';
  readonly value: string;
  setValue(document: DmnDocument, text: string): DmnDocument;
}

/** A text that a single line would cut off gets several. Approximately what the narrowest field holds. */
const SINGLE_LINE_MAX_WIDTH_EM = 15;
const DEFAULT_HEIGHT_PT = 88;
const MAX_HEIGHT_PT = 220;
const BORDER_HEIGHT_PT = 4;

/** A text property. One edit of the field is one undo step. */
export function PropertyField({ property, value, setValue }: PropertyFieldProps): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useEditorState(selectIsReadOnly);
  // A web view's text area does not grow with its text.
  const [contentHeight, setContentHeight] = useState(0);
  const height = Math.min(contentHeight + BORDER_HEIGHT_PT, MAX_HEIGHT_PT);
  const label = t(`editor.properties.${property}`);
  if (isReadOnly) {
    return <StaticField label={label} value={value} />;
  }
  const isProse = property === 'description' || property === 'text';
  // A single-line input would also drop the line breaks of the value.
  const isLong = measureText(value, 'regular') > SINGLE_LINE_MAX_WIDTH_EM || value.includes('\n');
  return (
    <DraftTextField
      label={label}
      placeholder={t(`editor.properties.${property}Placeholder`)}
      value={value}
      multiline={isProse || isLong}
      autoCorrect={property !== 'name'}
      returnKeyType={isProse ? 'default' : 'done'}
      // react-native-web does not know submitBehavior.
      blurOnSubmit={!isProse}
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      style={height > DEFAULT_HEIGHT_PT && { minHeight: height, maxHeight: MAX_HEIGHT_PT }}
      edit={{ labelKey: 'editor.commands.editProperty', applyText: setValue }}
    />
  );
}
