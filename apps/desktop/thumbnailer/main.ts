// The freedesktop thumbnailer of the .deb. Usage: main.cjs INPUT_PATH OUTPUT_PATH SIZE_PX
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { MAX_FILE_SIZE_BYTES, parseDocument } from '@terrace/dmn';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderThumbnailSvg } from './renderThumbnailSvg';

/** Installed beside this script, as tauri.linux.conf.json lists. */
const FONT_FILE_NAMES = ['regular.ttf', 'semibold.ttf', 'monospace.ttf'];
/** From fonts-noto-cjk, which the package recommends. It is large, so it is loaded only for text that needs it. */
const CJK_FONT_PATH = '/usr/share/fonts/opentype/noto/NotoSansCJK-Regular.ttc';
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

function readFonts(svg: string): Uint8Array[] {
  const fontPaths = FONT_FILE_NAMES.map((name) => join(__dirname, name));
  if (CJK_PATTERN.test(svg) && existsSync(CJK_FONT_PATH)) {
    fontPaths.push(CJK_FONT_PATH);
  }
  return fontPaths.map((path) => readFileSync(path));
}

async function writeThumbnail([inputPath, outputPath, sizeText]: string[]): Promise<void> {
  const sizePx = Number(sizeText);
  if (inputPath === undefined || outputPath === undefined || !(sizePx >= 1)) {
    throw new Error('expected the arguments INPUT_PATH OUTPUT_PATH SIZE_PX');
  }
  if (statSync(inputPath).size > MAX_FILE_SIZE_BYTES) {
    throw new Error(`${inputPath} is larger than ${MAX_FILE_SIZE_BYTES} bytes`);
  }
  const svg = renderThumbnailSvg(parseDocument(readFileSync(inputPath)), sizePx);

  await initWasm(readFileSync(join(__dirname, 'resvg.wasm')));
  const resvg = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx }, font: { fontBuffers: readFonts(svg) } });
  writeFileSync(outputPath, resvg.render().asPng());
}

// On a failure, the file browser shows the file type's icon.
writeThumbnail(process.argv.slice(2)).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
