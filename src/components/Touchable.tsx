import { useState, type ReactNode, type Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { createThemedStyles, DISABLED_OPACITY } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** The accessible name. */
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  readonly ref?: Ref<View>;
}

/** The base of every control: a named button with pressed, hovered and disabled looks. */
export function Touchable({ label, style, disabled, onHoverIn, onHoverOut, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onHoverIn={(event) => {
        setIsHovered(true);
        onHoverIn?.(event);
      }}
      onHoverOut={(event) => {
        setIsHovered(false);
        onHoverOut?.(event);
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        (isHovered || pressed) && !disabled && styles.highlighted,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Keeps the keyboard focus ring inside the control, where a scrolling parent cannot clip it.
  base: { outlineColor: colors.selection, outlineOffset: -2 },
  // An inset shadow tints any fill, and follows the control's own corner radius.
  highlighted: { boxShadow: `inset 0 0 0 200px ${colors.hover}` },
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
}));
