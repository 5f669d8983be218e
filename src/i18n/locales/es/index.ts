import canvas from './canvas.json';
import common from './common.json';
import desktop from './desktop.json';
import editor from './editor.json';
import example from './example.json';
import exportTexts from './export.json';
import files from './files.json';
import logic from './logic.json';
import review from './review.json';
import settings from './settings.json';

export const es = { canvas, common, desktop, editor, example, export: exportTexts, files, logic, review, settings };
