import type { ConnectionKind } from '@terrace/dmn';
import { CONNECTION_GLYPHS } from '@terrace/render';
import type { ReactNode } from 'react';
import { Glyph } from './Glyph';

/** The small arrow of a kind of connection, 32 pt wide by default. */
export function ConnectionGlyph({
  kind,
  width,
}: {
  readonly kind: ConnectionKind;
  readonly width?: number;
}): ReactNode {
  return <Glyph paths={CONNECTION_GLYPHS[kind]} width={width} />;
}
