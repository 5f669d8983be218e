import type { Bounds } from '@terrace/layout';
import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import type { Viewport } from '../viewport/viewport';

interface SvgLayerProps {
  readonly viewport: Viewport;
  /** In view coordinates. Android paints into a bitmap of this size, so it must stay near the screen's. */
  readonly area: Bounds;
  /** In diagram coordinates. */
  readonly children: ReactNode;
}

export function SvgLayer({ viewport: { x, y, zoom }, area, children }: SvgLayerProps): ReactNode {
  const left = Math.floor(area.x);
  const top = Math.floor(area.y);
  return (
    <Svg
      width={Math.ceil(area.width) + 1}
      height={Math.ceil(area.height) + 1}
      style={{ position: 'absolute', left, top }}
    >
      <G transform={`matrix(${zoom} 0 0 ${zoom} ${x - left} ${y - top})`}>{children}</G>
    </Svg>
  );
}
