import type { Bounds } from '@terrace/layout';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

interface SceneFrameProps {
  /** The area to show, in the coordinates of `children`. It is scaled to fit and centered. */
  readonly viewBox: Bounds;
  readonly width: number;
  readonly height: number;
  readonly children: ReactNode;
}

/** A static drawing. It is decorative: the text or control around it carries the accessible name. */
export function SceneFrame({ viewBox, width, height, children }: SceneFrameProps): ReactNode {
  const viewBoxText = `${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`;
  return (
    <Svg width={width} height={height} viewBox={viewBoxText} style={FIXED_SIZE_STYLE} aria-hidden>
      {children}
    </Svg>
  );
}

const FIXED_SIZE_STYLE = { flexShrink: 0, pointerEvents: 'none' } as const;
