import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, TEXT_STYLES, useTheme } from '../theme';

export interface BaseTextInputProps extends TextInputProps {
  /** The accessible name. */
  readonly label: string;
  /** For FEEL, types and IDs: monospaced, and never corrected by the keyboard. */
  readonly isCode?: boolean;
  readonly ref?: Ref<TextInput>;
}

const UNCORRECTED_INPUT: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

/** Replaces `selectTextOnFocus` of react-native-web, whose timer also selects the text that is typed before it fires. */
function createImmediateSelectionProps({ onFocus }: TextInputProps): TextInputProps {
  return {
    selectTextOnFocus: false,
    onFocus(event) {
      if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) {
        event.target.select();
      }
      onFocus?.(event);
    },
  };
}

/** A text input in the theme's type and colors, with no frame: its parent shows the focus. */
export function BaseTextInput({ label, isCode, style, ...inputProps }: BaseTextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.selection}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      disableFullscreenUI
      {...(isCode && UNCORRECTED_INPUT)}
      {...inputProps}
      {...(Platform.OS === 'web' && inputProps.selectTextOnFocus && createImmediateSelectionProps(inputProps))}
      style={[isCode ? styles.code : styles.body, styles.input, !inputProps.multiline && styles.singleLine, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: TEXT_STYLES.body,
  code: TEXT_STYLES.code,
  input: { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  // A line height is a paragraph style on iOS, which moves a single line off center and wraps it out of sight.
  singleLine: { lineHeight: undefined },
}));
