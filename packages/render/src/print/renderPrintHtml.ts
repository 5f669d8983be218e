import { listDiagrams, type DmnDocument } from '@terrace/dmn';
import { escapeUTF8 } from 'entities/escape';
import { createDiagramBlock } from './diagramBlock';
import {
  BLOCK_GAP_PX,
  CAPTION_LINE_HEIGHT_PX,
  CONTENT_HEIGHT_PX,
  CONTENT_WIDTH_PX,
  TITLE_FONT_SIZE_PX,
  TITLE_LINE_HEIGHT_PX,
} from './pageMetrics';
import { listPrintContents } from './printContents';
import { createPrintStyles, SIGN_OFF_FIELD_HEIGHT_PX, TITLE_RULE_HEIGHT_PX } from './printStyles';
import { createHeading, renderCaption, renderLines, wrapPrintText } from './printText';
import { createTableBlocks } from './tableBlocks';
import { createLiteralBlocks, createOmissionBlocks } from './textBlocks';
import type { PrintBlock, PrintLabels, PrintOptions, ProgressTask } from './types';

const MAX_TITLE_LINE_COUNT = 3;

function createTitleBlock({ title, subtitle }: PrintLabels): PrintBlock {
  const lines = wrapPrintText(title, {
    font: 'semibold',
    fontSizePx: TITLE_FONT_SIZE_PX,
    widthPx: CONTENT_WIDTH_PX,
    maxLineCount: MAX_TITLE_LINE_COUNT,
  });
  return {
    html: `<h1>${renderLines(lines)}</h1>${renderCaption([subtitle])}<hr>`,
    heightPx: lines.length * TITLE_LINE_HEIGHT_PX + CAPTION_LINE_HEIGHT_PX + TITLE_RULE_HEIGHT_PX,
  };
}

function createSignOffBlock({ signOffTitle, signOffFields }: PrintLabels): PrintBlock {
  const heading = createHeading(signOffTitle);
  const fields = signOffFields.map((field) => `<p>${escapeUTF8(field)}</p>`).join('');
  return {
    html: `${heading.html}<div class="fields">${fields}</div>`,
    heightPx: heading.heightPx + SIGN_OFF_FIELD_HEIGHT_PX,
  };
}

/** Fills each page with as many whole blocks as fit. */
function paginateBlocks(blocks: readonly PrintBlock[]): PrintBlock[][] {
  const pages: PrintBlock[][] = [];
  let page: PrintBlock[] = [];
  let freeHeightPx = 0;
  for (const block of blocks) {
    if (block.heightPx > freeHeightPx) {
      page = [];
      pages.push(page);
      freeHeightPx = CONTENT_HEIGHT_PX;
    }
    page.push(block);
    freeHeightPx -= block.heightPx + BLOCK_GAP_PX;
  }
  return pages;
}

function renderPages(pages: readonly (readonly PrintBlock[])[], labels: PrintLabels): string {
  const footerTitle = `<span>${escapeUTF8(`${labels.title} · ${labels.subtitle}`)}</span>`;
  const pagesHtml = pages.map((blocks, pageIndex) => {
    const sections = blocks.map((block) => `<section>${block.html}</section>`).join('');
    const pageNumber = `<span>${escapeUTF8(labels.formatPageNumber(pageIndex + 1, pages.length))}</span>`;
    return `<div class="page">${sections}<footer>${footerTitle}${pageNumber}</footer></div>`;
  });
  return pagesHtml.join('');
}

/**
 * Renders the pages of a model: its title, every diagram, decision table and literal expression, the names of the
 * elements with other logic, and lines for signing. Yields the share of the work that is done, from 0 to 1.
 */
export function* renderPrintHtml(document: DmnDocument, options: PrintOptions): ProgressTask<string> {
  const { labels } = options;
  const diagrams = listDiagrams(document);
  const { tables, literals, omittedLogic } = listPrintContents(document, labels.unnamed);
  const hasLogic = tables.length + literals.length + omittedLogic.length > 0;
  const titleBlock = createTitleBlock(labels);
  const signOffBlock = createSignOffBlock(labels);
  const blocks = [titleBlock];
  // A shape, a rule and a literal expression count as one unit of work each.
  const totalWork =
    diagrams.reduce((sum, { shapes }) => sum + shapes.length, 1) +
    tables.reduce((sum, { expression }) => sum + expression.rules.length, 0) +
    literals.length;
  let finishedWork = 0;

  for (const [diagramIndex, diagram] of diagrams.entries()) {
    const isLastBlock = !hasLogic && diagramIndex === diagrams.length - 1;
    const titleHeightPx = diagramIndex === 0 ? titleBlock.heightPx + BLOCK_GAP_PX : 0;
    const signOffHeightPx = isLastBlock ? signOffBlock.heightPx + BLOCK_GAP_PX : 0;
    const heightPx = CONTENT_HEIGHT_PX - titleHeightPx - signOffHeightPx;
    blocks.push(createDiagramBlock(document, { ...options, diagram, diagramIndex, heightPx }));
    finishedWork += diagram.shapes.length;
    yield finishedWork / totalWork;
  }
  for (const table of tables) {
    const ruleCount = table.expression.rules.length;
    const task = createTableBlocks(table, labels);
    let step = task.next();
    for (; !step.done; step = task.next()) yield (finishedWork + step.value * ruleCount) / totalWork;
    for (const block of step.value) blocks.push(block);
    finishedWork += ruleCount;
  }
  for (const literal of literals) {
    for (const block of createLiteralBlocks(literal, labels)) blocks.push(block);
    yield ++finishedWork / totalWork;
  }
  blocks.push(...createOmissionBlocks(omittedLogic, labels), signOffBlock);

  const head = `<meta charset="utf-8"><title>${escapeUTF8(labels.title)}</title><style>${createPrintStyles(options)}</style>`;
  const body = renderPages(paginateBlocks(blocks), labels);
  return `<!DOCTYPE html><html lang="${escapeUTF8(labels.language)}"><head>${head}</head><body>${body}</body></html>`;
}
