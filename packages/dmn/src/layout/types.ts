import type { NodeKey } from '@terrace/xml';

import type { Edge, Shape } from '../diagram/types';
import type { DmnElement } from '../model/types';

export interface LayoutShape {
  readonly key: NodeKey;
  readonly element: DmnElement;
  /** The shape as it is now. Without it, the shape gets a size that fits its name. */
  readonly current?: Shape;
}

export type LayoutEdge = Omit<Edge, 'waypoints'>;

export interface DiagramLayoutParameters {
  readonly shapes: readonly LayoutShape[];
  readonly edges: readonly LayoutEdge[];
}
