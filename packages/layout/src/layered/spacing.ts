import type { VertexKind } from './layeredGraph';

/** The vertical gap between two vertices is the sum of their margins. */
export const VERTEX_MARGINS_PT: Record<VertexKind, number> = {
  node: 16,
  passage: 8,
  topBorder: 14,
  divider: 14,
  bottomBorder: 14,
};

export const MIN_LAYER_GAP_PT = 70;
export const COMPONENT_GAP_PT = { width: 70, height: 50 };
export const NOTE_GAP_PT = 36;
export const SELF_LOOP_SIZE_PT = 20;
export const CLUSTER_PADDING_PT = 24;
/** The band at the top of a cluster that holds its label and the ends of its own edges. */
export const CLUSTER_HEADER_PT = 24;
