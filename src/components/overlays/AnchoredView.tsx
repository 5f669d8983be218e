import type { Bounds, Size } from '@terrace/layout';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme';
import { placePopover } from './placePopover';

interface AnchoredViewProps extends ViewProps {
  /** In window coordinates. */
  readonly anchor: Bounds;
}

/** Positions its content beside `anchor`, inside a full-window parent. */
export function AnchoredView({ anchor, style, ...viewProps }: AnchoredViewProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const { x, y } = size === null ? { x: 0, y: 0 } : placePopover({ anchor, size, windowSize });
  return (
    <View
      {...viewProps}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[
        {
          position: 'absolute',
          left: x,
          top: y,
          maxHeight: windowSize.height - SPACING.lg,
          opacity: size === null ? 0 : 1,
        },
        style,
      ]}
    />
  );
}
