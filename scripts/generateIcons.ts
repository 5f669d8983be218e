/** Renders the phone app's icon and splash images from apps/mobile/assets/icon.svg. */
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.resolve(__dirname, '../apps/mobile/assets');
const SOURCE_SIZE_PX = 1024;
const SOURCE_MARK_COLOR = '#FFF6EC';

/** The mark alone. `scale` keeps it inside the circle that Android's icon masks and splash screen leave visible. */
const MARK_IMAGES = [
  { fileName: 'icon-dark.png', color: '#F29A76', scale: 1 },
  { fileName: 'icon-tinted.png', color: '#FFFFFF', scale: 1, background: '#000000' },
  { fileName: 'icon-foreground.png', color: SOURCE_MARK_COLOR, scale: 0.66 },
  { fileName: 'splash.png', color: '#B0472A', scale: 1 },
  { fileName: 'splash-dark.png', color: '#F29A76', scale: 1 },
];

function writePng(fileName: string, svg: string, background?: string): void {
  const renderer = new Resvg(svg, { background, fitTo: { mode: 'width', value: SOURCE_SIZE_PX } });
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), renderer.render().asPng());
}

async function generateIcons(): Promise<void> {
  await initWasm(readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  const iconSvg = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  writePng('icon.png', iconSvg);

  for (const { fileName, color, scale, background } of MARK_IMAGES) {
    const viewSize = SOURCE_SIZE_PX / scale;
    const offset = (SOURCE_SIZE_PX - viewSize) / 2;
    const markSvg = iconSvg
      .replace(/<rect id="background"[^>]*>/, '')
      .replace(/viewBox="[^"]*"/, `viewBox="${offset} ${offset} ${viewSize} ${viewSize}"`)
      .replaceAll(SOURCE_MARK_COLOR, color);
    writePng(fileName, markSvg, background);
  }
}

void generateIcons();
