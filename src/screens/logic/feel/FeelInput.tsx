import type { FeelDialect } from '@terrace/dmn';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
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

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

export interface FeelInputHandle {
  focus(): void;
  blur(): void;
  /** Replaces the selected text, and puts the caret between `text` and `closingText`. */
  insertText(text: string, closingText?: string): void;
  replaceText(text: string): void;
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
  readonly subjectKey?: string;
  readonly ref: Ref<FeelInputHandle>;
  onChangeText(text: string): void;
}

/** A multi-line input that highlights FEEL as it is typed, and grows with its text. */
export function FeelInput(props: FeelInputProps): ReactNode {
  const { value, dialect, textStyle, frameStyle, subjectKey, ref, onChangeText, ...inputProps } = props;
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({ start: value.length, end: value.length });
  // Controlled for one render after a programmatic change, so that it never interrupts an input method.
  const [requestedSelection, setRequestedSelection] = useState<{ start: number; end: number }>();
  const [previousSubjectKey, setPreviousSubjectKey] = useState<string>();
  if (subjectKey !== previousSubjectKey) {
    setPreviousSubjectKey(subjectKey);
    setRequestedSelection({ start: value.length, end: value.length });
  }
  useLayoutEffect(() => {
    if (requestedSelection) {
      selectionRef.current = requestedSelection;
      setRequestedSelection(undefined);
    }
  }, [requestedSelection]);

  function setTextAroundCaret(leadingText: string, trailingText: string): void {
    onChangeText(leadingText + trailingText);
    setRequestedSelection({ start: leadingText.length, end: leadingText.length });
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
    insertText(text, closingText = '') {
      const { start, end } = selectionRef.current;
      setTextAroundCaret(value.slice(0, start) + text, closingText + value.slice(end));
    },
    replaceText: (text) => setTextAroundCaret(text, ''),
  }));

  const sharedProps: BaseTextInputProps = {
    ...inputProps,
    ref: inputRef,
    multiline: true,
    isCode: dialect !== undefined,
    selection: requestedSelection,
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
    },
    onChangeText(typedText) {
      const text = dialect ? straightenTypedQuote(value, typedText) : typedText;
      onChangeText(text);
      if (text !== typedText) {
        const caretIndex = text.length - (value.length - selectionRef.current.end);
        setRequestedSelection({ start: caretIndex, end: caretIndex });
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
  // A textarea has one colour, so its text is transparent and lies on a highlighted copy.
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
