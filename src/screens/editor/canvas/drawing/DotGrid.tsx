import type { Bounds } from '@terrace/layout';
import { memo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../../theme';

const GRID_SPACING_PT = 20;
/** On screen. The grid thins out by powers of two to stay above this spacing. */
const MIN_SPACING_PT = 16;
const DOT_DIAMETER_PT = 2;
/** A dash that takes this share of the spacing is a dot, with its round caps. */
const DASH_SHARE = 0.001;

/** The canvas's background over the diagram area `area`. It is opaque, to hide the underlay. */
export const DotGrid = memo(function DotGrid({
  area,
  zoom,
}: {
  readonly area: Bounds;
  readonly zoom: number;
}): ReactNode {
  const { colors } = useTheme();
  const doublingCount = Math.max(0, Math.ceil(Math.log2(MIN_SPACING_PT / (GRID_SPACING_PT * zoom))));
  const spacing = GRID_SPACING_PT * 2 ** doublingCount;
  const left = Math.floor(area.x / spacing) * spacing;
  const top = Math.floor(area.y / spacing) * spacing;
  const rowCount = Math.ceil(area.height / spacing) + 1;
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `M${left} ${top + index * spacing}H${area.x + area.width}`,
  );
  return (
    <>
      <Rect {...area} fill={colors.canvas} />
      <Path
        d={rows.join('')}
        fill="none"
        stroke={colors.canvasGrid}
        strokeWidth={DOT_DIAMETER_PT / zoom}
        strokeLinecap="round"
        strokeDasharray={[spacing * DASH_SHARE, spacing * (1 - DASH_SHARE)]}
      />
    </>
  );
});
