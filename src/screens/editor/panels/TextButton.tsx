import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_PT } from '../../../theme';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  /** The short visible text. `label` says what it acts on. */
  readonly caption: string;
}

/** A compact button at the end of a row. */
export function TextButton({ caption, style, ...touchableProps }: TextButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <AppText variant="captionStrong" color="primary">
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
