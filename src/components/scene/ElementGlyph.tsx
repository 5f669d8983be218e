import type { ElementKind } from '@terrace/dmn';
import { ELEMENT_GLYPHS } from '@terrace/render';
import { memo, type ReactNode } from 'react';
import { Glyph } from './Glyph';

/** The small shape of a kind of element, 32 pt wide by default. */
export const ElementGlyph = memo(function ElementGlyph({
  kind,
  width,
}: {
  readonly kind: ElementKind;
  readonly width?: number;
}): ReactNode {
  return <Glyph paths={ELEMENT_GLYPHS[kind]} width={width} />;
});
