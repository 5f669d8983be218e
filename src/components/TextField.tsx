import { useContext, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../theme';
import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FocusedFieldContext } from './FormScrollView';
import { Icon } from './Icon';

export interface TextFieldProps extends BaseTextInputProps {
  readonly error?: string;
}

/** A labeled text input with its error beneath. */
export function TextField({ error, onFocus, onBlur, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        {inputProps.label}
      </AppText>
      <BaseTextInput
        accessibilityHint={error}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          setFocusedField?.(fieldRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedField?.(null);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && (
        <View role="alert" aria-live="assertive" style={styles.error}>
          <Icon name="alert-circle" color="error" size={18} />
          <AppText variant="caption" color="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  focused: { borderColor: colors.selection },
  invalid: { borderColor: colors.error },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
}));
