import { getItem } from '../lookup';
import { setLayerOrder, type Entry, type Layer, type Slice, type Vertex } from './layeredGraph';

/** The adjacent layer whose order is fixed while a layer is sorted. */
export type FixedSide = 'predecessors' | 'successors';

/**
 * Sorts the layer by the `barycenter` of its vertices. The vertices of a cluster stay between its borders, and
 * clusters that continue on `fixedSide` keep the order that they have there, so that they cannot cross.
 */
export function sortLayer(layer: Layer, fixedSide: FixedSide): void {
  sortEntries(layer.entries, fixedSide);
  const vertices: Vertex[] = [];
  collectVertices(layer.entries, vertices);
  setLayerOrder(layer, vertices);
}

function sortEntries(entries: Entry[], fixedSide: FixedSide): void {
  const continuingSlices: { slice: Slice; fixedPosition: number }[] = [];
  for (const entry of entries) {
    if (entry.kind !== 'slice') continue;
    sortSlice(entry, fixedSide);
    const fixedSlice = fixedSide === 'predecessors' ? entry.previous : entry.next;
    if (fixedSlice) continuingSlices.push({ slice: entry, fixedPosition: getItem(fixedSlice.borders, 0).position });
  }
  entries.sort(compareEntries);
  if (continuingSlices.length < 2) return;

  continuingSlices.sort((first, second) => first.fixedPosition - second.fixedPosition);
  const continuingEntries = new Set<Entry>(continuingSlices.map(({ slice }) => slice));
  let sliceIndex = 0;
  entries.forEach((entry, index) => {
    if (continuingEntries.has(entry)) entries[index] = getItem(continuingSlices, sliceIndex++).slice;
  });
}

function sortSlice(slice: Slice, fixedSide: FixedSide): void {
  for (const compartment of slice.compartments) sortEntries(compartment, fixedSide);
  const contents = slice.compartments.flat();
  const entries = contents.length > 0 ? contents : slice.borders;
  slice.barycenter = entries.reduce((sum, entry) => sum + entry.barycenter, 0) / entries.length;
  slice.position = getItem(slice.borders, 0).position;
}

function compareEntries(first: Entry, second: Entry): number {
  return first.barycenter - second.barycenter || first.position - second.position;
}

function collectVertices(entries: readonly Entry[], vertices: Vertex[]): void {
  for (const entry of entries) {
    if (entry.kind !== 'slice') {
      vertices.push(entry);
      continue;
    }
    entry.borders.forEach((border, index) => {
      vertices.push(border);
      collectVertices(entry.compartments[index] ?? [], vertices);
    });
  }
}
