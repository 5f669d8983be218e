import { useRef, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useTooltip } from '../hooks/useTooltip';
import { RADIUS, TOUCH_TARGET_PT, type ColorToken } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'ref'> {
  /** Leave out to draw `children` instead. */
  readonly icon?: IconName;
  readonly color?: ColorToken;
  /** Defaults to `label`. */
  readonly tooltip?: string;
  readonly shortcut?: string;
}

/** An icon-only button, which shows its label on hover or long press. */
export function IconButton({ icon, color, tooltip, shortcut, style, children, ...props }: IconButtonProps): ReactNode {
  const viewRef = useRef<View>(null);
  const tooltipHandlers = useTooltip(viewRef, tooltip ?? props.label, shortcut);
  return (
    <Touchable ref={viewRef} {...tooltipHandlers} {...props} style={[styles.button, style]}>
      {icon ? <Icon name={icon} color={color} /> : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
