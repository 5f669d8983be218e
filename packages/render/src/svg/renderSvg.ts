import { expandBounds, type Bounds } from '@terrace/layout';
import { escapeUTF8 } from 'entities/escape';
import { roundCoordinate } from '../scene/pathData';
import type { Scene, ScenePalette, ScenePath, SceneTextLine } from '../scene/types';
import type { FontRole } from '../text/measureText';

const PICTURE_MARGIN_PT = 24;

/** A CSS `font-family` and `font-weight` for each role. */
export type SvgFonts = Readonly<Record<FontRole, { readonly family: string; readonly weight: number }>>;

export interface SvgOptions {
  readonly palette: ScenePalette;
  readonly fonts: SvgFonts;
  /** Transparent when absent. */
  readonly backgroundColor?: string;
}

/** Returns the area that a picture of the whole diagram shows, its margin included. */
export function getPictureBounds(scene: Pick<Scene, 'bounds'>): Bounds {
  return expandBounds(scene.bounds, PICTURE_MARGIN_PT);
}

function renderPath({ data, style }: ScenePath, palette: ScenePalette): string {
  const fill = style.fill ? palette[style.fill] : 'none';
  const stroke = style.stroke ? ` stroke="${palette[style.stroke]}" stroke-width="${style.strokeWidth}"` : '';
  const dashes = style.dashPattern ? ` stroke-dasharray="${style.dashPattern.join(' ')}"` : '';
  return `<path d="${data}" fill="${fill}"${stroke}${dashes}/>`;
}

function renderTextLine(line: SceneTextLine, { palette, fonts }: SvgOptions): string {
  const { family, weight } = fonts[line.font];
  const position = `x="${line.x}" y="${line.y}" text-anchor="${line.anchor}"`;
  const font = `font-family="${escapeUTF8(family)}" font-weight="${weight}" font-size="${line.fontSize}"`;
  return `<text ${position} ${font} fill="${palette[line.color]}">${escapeUTF8(line.text)}</text>`;
}

/** Returns a standalone SVG document, at one user unit per diagram point. */
export function renderSvg(scene: Scene, options: SvgOptions): string {
  const viewBox = getPictureBounds(scene);
  const [x, y, width, height] = [viewBox.x, viewBox.y, viewBox.width, viewBox.height].map(roundCoordinate);
  const size = `width="${width}" height="${height}"`;
  const parts = [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${x} ${y} ${width} ${height}"`,
    ' stroke-linejoin="round" stroke-linecap="round">',
  ];
  if (options.backgroundColor) parts.push(`<rect x="${x}" y="${y}" ${size} fill="${options.backgroundColor}"/>`);
  for (const item of scene.items) {
    for (const path of item.getPaths()) parts.push(renderPath(path, options.palette));
    for (const line of item.getTextLines()) parts.push(renderTextLine(line, options));
  }
  parts.push('</svg>');
  return parts.join('');
}
