import type { ExportPngParameters } from '../export';
import { getViewElement } from './element';

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns the page's `@font-face` rules whose family occurs in `svgText`. */
function listUsedFontFaces(svgText: string): CSSFontFaceRule[] {
  return [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .filter((rule) => svgText.includes(rule.style.getPropertyValue('font-family').replaceAll('"', '')));
}

/** Returns `rule` as CSS text with its font inline, because an SVG image cannot load external resources. */
async function inlineFontFace(rule: CSSFontFaceRule): Promise<string> {
  const fontUrl = /url\("?([^")]+)"?\)/.exec(rule.cssText)?.[1];
  if (fontUrl === undefined) {
    throw new Error(`@font-face rule has no url(): ${rule.cssText}`);
  }
  const response = await fetch(fontUrl);
  return rule.cssText.replace(fontUrl, await readAsDataUrl(await response.blob()));
}

async function createSvgImage(mountedSvg: SVGSVGElement, widthPx: number, heightPx: number): Promise<HTMLImageElement> {
  const svg = document.importNode(mountedSvg, true);
  if (!svg.hasAttribute('viewBox')) {
    svg.setAttribute('viewBox', `0 0 ${mountedSvg.clientWidth} ${mountedSvg.clientHeight}`);
  }
  svg.setAttribute('width', String(widthPx));
  svg.setAttribute('height', String(heightPx));

  const fontStyle = document.createElementNS(svg.namespaceURI, 'style');
  fontStyle.textContent = (await Promise.all(listUsedFontFaces(svg.outerHTML).map(inlineFontFace))).join('\n');
  svg.prepend(fontStyle);

  const image = new Image();
  image.src = await readAsDataUrl(new Blob([new XMLSerializer().serializeToString(svg)], { type: 'image/svg+xml' }));
  await image.decode();
  return image;
}

/** Draws the `Svg` inside `view` from its vectors at `widthPx` by `heightPx`, over the view's background, as a PNG. */
export async function rasterizeView({
  view,
  widthPx,
  heightPx,
}: Pick<ExportPngParameters, 'view' | 'widthPx' | 'heightPx'>): Promise<Uint8Array<ArrayBuffer>> {
  const element = getViewElement(view);
  const svg = element.querySelector('svg');
  if (svg === null) {
    throw new Error('view contains no Svg to rasterize');
  }
  const image = await createSvgImage(svg, widthPx, heightPx);

  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`cannot allocate a canvas of ${widthPx} by ${heightPx} px`);
  }
  context.fillStyle = getComputedStyle(element).backgroundColor;
  context.fillRect(0, 0, widthPx, heightPx);
  context.drawImage(image, 0, 0, widthPx, heightPx);
  const png = await canvas.convertToBlob({ type: 'image/png' });
  return new Uint8Array(await png.arrayBuffer());
}
