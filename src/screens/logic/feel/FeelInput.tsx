import type { FeelDialect } from '@terrace/dmn';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextInput,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { BaseTextInput, type BaseTextInputProps } from '../../../components/BaseTextInput';
import { createThemedStyles } from '../../../theme';
import { FeelSpans } from './FeelText';
import { straightenTypedQuote } from './straightenTypedQuote';
import { useCaret } from './useCaret';

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

export interface FeelInputHandle {
  focus(): void;
  blur(): void;
  /** Replaces the selected text, and puts the caret between `text` and `closingText`. */
  insertText(text: string, closingText?: string): void;
  replaceText(text: string): void;
  isCaretAtEnd(): boolean;
}

interface FeelInputProps extends Omit<BaseTextInputProps, 'ref' | 'style'> {
  readonly value: string;
  /** Undefined for prose. */
  readonly dialect: FeelDialect | undefined;
  /** The font and padding. */
  readonly textStyle: StyleProp<TextStyle>;
  /** The limits of the height, beyond which the text scrolls. */
  readonly frameStyle: StyleProp<ViewStyle>;
  /** The caret moves to the end when this changes. */
  readonly subjectKey: string;
  readonly ref: Ref<FeelInputHandle>;
  onChangeText(text: string): void;
  /** Is asked first when several characters arrive at once. Returns true to keep them out of the text. */
  onPasteText?(pastedText: string): boolean;
}

/** A multi-line input that highlights FEEL as it is typed, and grows with its text. */
export function FeelInput(props: FeelInputProps): ReactNode {
  const { value, dialect, textStyle, frameStyle, subjectKey, ref, onChangeText, onPasteText, ...inputProps } = props;
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const caret = useCaret(inputRef, value, subjectKey);

  function setTextAroundCaret(leadingText: string, trailingText: string): void {
    onChangeText(leadingText + trailingText);
    caret.moveCaret(leadingText.length);
    inputRef.current?.focus();
  }

  /** Returns what replaced the selection, or `''` if `typedText` differs from `value` in another way. */
  function findInsertedText(typedText: string): string {
    const { start, end } = caret.getSelection();
    const trailingText = value.slice(end);
    const isInsertion = typedText.startsWith(value.slice(0, start)) && typedText.endsWith(trailingText);
    return isInsertion ? typedText.slice(start, typedText.length - trailingText.length) : '';
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
    insertText(text, closingText = '') {
      const { start, end } = caret.getSelection();
      setTextAroundCaret(value.slice(0, start) + text, closingText + value.slice(end));
    },
    replaceText: (text) => setTextAroundCaret(text, ''),
    isCaretAtEnd: () => caret.getSelection().start >= value.length,
  }));

  const sharedProps: BaseTextInputProps = {
    ...inputProps,
    ref: inputRef,
    multiline: true,
    isCode: dialect !== undefined,
    ...caret.inputProps,
    onChangeText(typedText) {
      const insertedText = findInsertedText(typedText);
      if (insertedText.length > 1 && onPasteText?.(insertedText)) {
        return;
      }
      const text = dialect ? straightenTypedQuote(value, typedText) : typedText;
      onChangeText(text);
      if (text !== typedText) {
        caret.moveCaret(text.split('').findIndex((character, index) => character !== typedText[index]) + 1);
      }
    },
  };
  const spans = <FeelSpans text={value} dialect={dialect} />;

  if (Platform.OS !== 'web') {
    return (
      <BaseTextInput {...sharedProps} style={[styles.nativeInput, textStyle, frameStyle]}>
        <Text>{spans}</Text>
      </BaseTextInput>
    );
  }
  // A textarea has one color, so its text is transparent and lies on a highlighted copy.
  return (
    <ScrollView style={frameStyle} contentContainerStyle={styles.content} keyboardShouldPersistTaps="always">
      <View style={styles.content}>
        <Text aria-hidden style={[styles.copy, textStyle]}>
          {spans}
          {ZERO_WIDTH_SPACE}
        </Text>
        <BaseTextInput {...sharedProps} value={value} style={[textStyle, styles.transparentInput]} />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const caretStyle: TextStyle & { caretColor: string } = { color: 'transparent', caretColor: colors.selection };
  return {
    nativeInput: { padding: 0, textAlignVertical: 'top' },
    content: { flexGrow: 1 },
    copy: { color: colors.text },
    transparentInput: { ...StyleSheet.absoluteFill, ...caretStyle, overflow: 'hidden' },
  };
});
