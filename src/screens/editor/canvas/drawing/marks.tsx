import type { Edge, Shape } from '@terrace/dmn';
import { createOutlinePathData, expandBounds, type Bounds, type Segment } from '@terrace/layout';
import { createEdgeItem, createOverview, mergePaths } from '@terrace/render';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ScenePaths } from '../../../../components/scene/ScenePaths';
import { useTheme } from '../../../../theme';
import { SELECTION_GAP_PT } from '../handles/listHandles';

// Each mark is drawn in diagram coordinates, and divides by `zoom` to keep its widths on screen.
interface MarkProps {
  readonly zoom: number;
}

const OUTLINE_STYLES = {
  hover: { width: 1.5, opacity: 0.45 },
  selection: { width: 1.5, opacity: 1 },
  target: { width: 3, opacity: 1 },
} as const;
const TINT_OPACITY = 0.12;
const EDGE_HALO = { width: 8, opacity: 0.2 };
const MAX_RECOLORED_EDGE_COUNT = 50;

interface OutlinesProps extends MarkProps {
  readonly shapes: readonly Shape[];
  readonly emphasis: keyof typeof OUTLINE_STYLES;
}

export function Outlines({ shapes, zoom, emphasis }: OutlinesProps): ReactNode {
  const { colors } = useTheme();
  if (shapes.length === 0) return null;
  const { width, opacity } = OUTLINE_STYLES[emphasis];
  const data = shapes.map(({ bounds }) =>
    createOutlinePathData({ kind: 'rectangle', bounds: expandBounds(bounds, SELECTION_GAP_PT / zoom) }),
  );
  return (
    <Path
      d={data.join('')}
      fill="none"
      stroke={colors.selection}
      strokeOpacity={opacity}
      strokeWidth={width / zoom}
      strokeLinejoin="round"
    />
  );
}

/** A halo tells a selected edge apart without its color. */
export function EdgeHighlights({ edges, zoom }: MarkProps & { readonly edges: readonly Edge[] }): ReactNode {
  const { colors } = useTheme();
  if (edges.length === 0) return null;
  const haloData = createOverview({ shapes: [], edges }).paths.map(({ data }) => data);
  const recoloredEdges = edges.length <= MAX_RECOLORED_EDGE_COUNT ? edges : [];
  return (
    <>
      <Path
        d={haloData.join('')}
        fill="none"
        stroke={colors.selection}
        strokeOpacity={EDGE_HALO.opacity}
        strokeWidth={EDGE_HALO.width / zoom}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <ScenePaths
        paths={mergePaths(recoloredEdges.flatMap((edge) => createEdgeItem(edge).getPaths()))}
        color="selection"
      />
    </>
  );
}

export function Guides({ guides, zoom }: MarkProps & { readonly guides: readonly Segment[] }): ReactNode {
  const { colors } = useTheme();
  if (guides.length === 0) return null;
  const data = guides.map(({ start, end }) => `M${start.x} ${start.y}L${end.x} ${end.y}`);
  return <Path testID="snap-guides" d={data.join('')} fill="none" stroke={colors.selection} strokeWidth={1 / zoom} />;
}

/** A tinted rectangle, for the selection rectangle and a drop zone. */
export function Highlight({ bounds, zoom }: MarkProps & { readonly bounds: Bounds }): ReactNode {
  const { colors } = useTheme();
  return (
    <Rect
      {...bounds}
      testID="highlight"
      rx={4 / zoom}
      fill={colors.selection}
      fillOpacity={TINT_OPACITY}
      stroke={colors.selection}
      strokeWidth={1 / zoom}
    />
  );
}

/** The red outline and the prohibition sign on a shape that refuses a connection. */
export function RefusalMark({ shape, zoom }: MarkProps & { readonly shape: Shape }): ReactNode {
  const { colors } = useTheme();
  const outline = expandBounds(shape.bounds, (SELECTION_GAP_PT + 1) / zoom);
  return (
    <G testID="refusal-mark">
      <Rect {...outline} rx={4 / zoom} fill="none" stroke={colors.error} strokeWidth={2.5 / zoom} />
      <G transform={`translate(${outline.x + outline.width} ${outline.y}) scale(${1 / zoom})`}>
        <Circle r={14} fill={colors.canvas} />
        <Circle r={9.5} fill="none" stroke={colors.error} strokeWidth={2.25} />
        <Path d="M-6.7 -6.7L6.7 6.7" stroke={colors.error} strokeWidth={2.25} />
      </G>
    </G>
  );
}
