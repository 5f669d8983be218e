import type { LiteralExpression } from '@terrace/dmn';
import type { FontRole } from '../text/measureText';
import {
  BORDER_WIDTH_PX,
  CAPTION_LINE_HEIGHT_PX,
  CONTENT_HEIGHT_PX,
  CONTENT_WIDTH_PX,
  REGULAR_TYPOGRAPHY,
  TEXT_BOX_PADDING_PX,
} from './pageMetrics';
import type { TitledLogic } from './printContents';
import { createHeading, renderCaption, renderLines, wrapPrintText } from './printText';
import type { PrintBlock, PrintLabels } from './types';

const TEXT_BOX_INSET_PX = 2 * (TEXT_BOX_PADDING_PX + BORDER_WIDTH_PX);

interface TextBlockParameters {
  readonly title: string;
  readonly captionParts: readonly string[];
  readonly text: string;
  readonly font: Extract<FontRole, 'regular' | 'monospace'>;
}

/** Returns `text` in a box. A text that fits on no page continues in further blocks, with the title repeated. */
function createTextBlocks({ title, captionParts, text, font }: TextBlockParameters, labels: PrintLabels): PrintBlock[] {
  const { fontSizePx, lineHeightPx } = REGULAR_TYPOGRAPHY;
  const heading = createHeading(title);
  const lines = wrapPrintText(text, { font, fontSizePx, widthPx: CONTENT_WIDTH_PX - TEXT_BOX_INSET_PX });
  const frameHeightPx = heading.heightPx + CAPTION_LINE_HEIGHT_PX + TEXT_BOX_INSET_PX;
  const maxLineCount = Math.floor((CONTENT_HEIGHT_PX - frameHeightPx) / lineHeightPx);
  const blockCount = Math.ceil(lines.length / maxLineCount);

  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const blockLines = lines.slice(blockIndex * maxLineCount, (blockIndex + 1) * maxLineCount);
    const partLabels = blockCount > 1 ? [labels.formatPartNumber(blockIndex + 1, blockCount)] : [];
    const textHeightPx = blockLines.length * lineHeightPx;
    const box = `<div class="box ${font}" style="height:${textHeightPx}px">${renderLines(blockLines)}</div>`;
    return {
      html: heading.html + renderCaption([...captionParts, ...partLabels]) + box,
      heightPx: frameHeightPx + textHeightPx,
    };
  });
}

export function createLiteralBlocks(
  { title, expression }: TitledLogic<LiteralExpression>,
  labels: PrintLabels,
): PrintBlock[] {
  const captionParts = [labels.formatExpressionKind('literal'), ...(expression.typeRef ? [expression.typeRef] : [])];
  return createTextBlocks({ title, captionParts, text: expression.text, font: 'monospace' }, labels);
}

/** Names the logic that the pages lack, so that nobody signs for it unaware. */
export function createOmissionBlocks(omittedLogic: readonly TitledLogic[], labels: PrintLabels): PrintBlock[] {
  if (omittedLogic.length === 0) return [];
  const lines = omittedLogic.map(
    ({ title, expression }) => `${title.replace(/\s+/g, ' ')} · ${labels.formatExpressionKind(expression.kind)}`,
  );
  return createTextBlocks(
    { title: labels.omittedTitle, captionParts: [labels.omittedNotice], text: lines.join('\n'), font: 'regular' },
    labels,
  );
}
