import { getDiagram, listDiagrams, type Diagram, type DmnDocument } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import { createScene, getPictureBounds, type Scene } from '@terrace/render';
import { createFileName } from '../../files/documentTitle';

const PREFERRED_PIXELS_PER_POINT = 3;
/** A phone draws the picture into one bitmap, which takes 64 MB at this size. */
const MAX_SIDE_PX = 4096;
/** Below this scale, a name is less than 8 pixels high. */
const MIN_LEGIBLE_PIXELS_PER_POINT = 0.55;
/** Below this scale, a name would be less than 3 pixels high. */
const MIN_LABELED_PIXELS_PER_POINT = 0.2;

export interface PngPicture {
  readonly fileName: string;
  readonly diagram: Diagram;
  readonly scene: Scene;
  /** The diagram with its margin, in diagram coordinates. */
  readonly bounds: Bounds;
  readonly widthPx: number;
  readonly heightPx: number;
  readonly isLegible: boolean;
  /** False where the scale leaves only an overview: outlines and lines, without text, markers or arrowheads. */
  readonly hasLabels: boolean;
}

export function createPngPicture(document: DmnDocument, diagramIndex: number, title: string): PngPicture {
  const diagram = getDiagram(document, diagramIndex);
  const scene = createScene(document, diagram);
  const bounds = getPictureBounds(scene);
  const scale = Math.min(PREFERRED_PIXELS_PER_POINT, MAX_SIDE_PX / Math.max(bounds.width, bounds.height));
  // The pictures of one model's diagrams must not overwrite each other.
  const baseName = listDiagrams(document).length > 1 ? `${title} - ${diagram.name.trim() || diagramIndex + 1}` : title;
  return {
    fileName: createFileName(baseName, 'png'),
    diagram,
    scene,
    bounds,
    widthPx: Math.max(1, Math.round(bounds.width * scale)),
    heightPx: Math.max(1, Math.round(bounds.height * scale)),
    isLegible: scale >= MIN_LEGIBLE_PIXELS_PER_POINT,
    hasLabels: scale >= MIN_LABELED_PIXELS_PER_POINT,
  };
}
