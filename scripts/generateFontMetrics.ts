// Writes the advance widths that label wrapping measures with. Run `npx tsx scripts/generateFontMetrics.ts` after an
// update of the Inter package.
import { readFileSync, writeFileSync } from 'node:fs';
import { create } from 'fontkit';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'packages/render/src/text/interAdvanceWidths.json';

/** First and last code point of Latin, Greek with Cyrillic, and general punctuation. */
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x386, 0x491],
  [0x2010, 0x2026],
] as const;

function readAdvanceWidths(fontName: string): { firstCodePoint: number; widths: number[] }[] {
  const fontPath = `node_modules/@expo-google-fonts/inter/${fontName}/Inter_${fontName}.ttf`;
  const font = create(readFileSync(fontPath));
  if (!('glyphForCodePoint' in font)) {
    throw new Error(`${fontPath} is a font collection, expected a single font`);
  }
  return CODE_POINT_RANGES.map(([firstCodePoint, lastCodePoint]) => ({
    firstCodePoint,
    widths: Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
      Math.round((font.glyphForCodePoint(firstCodePoint + index).advanceWidth * 1000) / font.unitsPerEm),
    ),
  }));
}

async function writeFontMetrics(): Promise<void> {
  const metrics = { regular: readAdvanceWidths('400Regular'), semibold: readAdvanceWidths('600SemiBold') };
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(metrics), options));
}

void writeFontMetrics();
