import { GLYPH_SIZE, type ScenePath } from '@terrace/render';
import type { ReactNode } from 'react';
import { SceneFrame } from './SceneFrame';
import { ScenePaths } from './ScenePaths';

const VIEW_BOX = { x: 0, y: 0, ...GLYPH_SIZE };

interface GlyphProps {
  readonly paths: readonly ScenePath[];
  readonly width?: number;
}

export function Glyph({ paths, width = GLYPH_SIZE.width }: GlyphProps): ReactNode {
  return (
    <SceneFrame viewBox={VIEW_BOX} width={width} height={(width * GLYPH_SIZE.height) / GLYPH_SIZE.width}>
      <ScenePaths paths={paths} />
    </SceneFrame>
  );
}
