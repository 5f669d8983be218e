import type { Diagram, DmnDocument } from '@terrace/dmn';
import { createScene } from '../scene/createScene';
import { getPictureBounds, renderSvg } from '../svg/renderSvg';
import { CAPTION_LINE_HEIGHT_PX, CONTENT_WIDTH_PX } from './pageMetrics';
import { createHeading, renderCaption } from './printText';
import type { PrintBlock, PrintOptions } from './types';

const MAX_SCALE = 1.15;

interface DiagramBlockParameters extends PrintOptions {
  readonly diagram: Diagram;
  readonly diagramIndex: number;
  /** The block has this height whatever the diagram's size, so that a diagram has its page to itself. */
  readonly heightPx: number;
}

export function createDiagramBlock(document: DmnDocument, parameters: DiagramBlockParameters): PrintBlock {
  const { diagram, diagramIndex, heightPx, labels, palette, fonts } = parameters;
  const heading = createHeading(labels.formatDiagramTitle(diagram.name, diagramIndex));
  const scene = createScene(document, diagram);
  if (scene.items.length === 0) {
    const html = heading.html + renderCaption([labels.emptyDiagram]);
    return { html, heightPx: heading.heightPx + CAPTION_LINE_HEIGHT_PX };
  }

  const frameHeightPx = heightPx - heading.heightPx;
  const { width, height } = getPictureBounds(scene);
  const scale = Math.min(MAX_SCALE, CONTENT_WIDTH_PX / width, frameHeightPx / height);
  const size = `width:${Math.ceil(width * scale)}px;height:${Math.min(frameHeightPx, Math.ceil(height * scale))}px`;
  const picture = `<div style="${size}">${renderSvg(scene, { palette, fonts })}</div>`;
  return { html: `${heading.html}<figure style="height:${frameHeightPx}px">${picture}</figure>`, heightPx };
}
