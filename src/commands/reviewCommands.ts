import { navigateBack, navigateTo } from '../navigation/navigation';
import { DOCUMENT_ROUTES } from '../navigation/routes';
import { requestPrint } from '../screens/export/exportStore';
import { copySource } from '../screens/xml/copySource';
import type { Command } from './command';

export const findCommand: Command = {
  id: 'edit.find',
  labelKey: 'review.find.title',
  icon: 'magnify',
  group: 'edit',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+F',
  executeCommand: () => navigateTo('Find'),
};

export const showProblemsCommand: Command = {
  id: 'view.problems',
  labelKey: 'review.problems.title',
  icon: 'alert-outline',
  group: 'view',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+Shift+M',
  executeCommand: () => navigateTo('Problems'),
};

export const showXmlCommand: Command = {
  id: 'view.xml',
  labelKey: 'review.xml.title',
  icon: 'xml',
  group: 'view',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+U',
  executeCommand: () => navigateTo('Xml'),
};

export const copyXmlCommand: Command = {
  id: 'edit.copyXml',
  labelKey: 'review.xml.copyCommand',
  shortLabelKey: 'review.xml.copy',
  icon: 'content-copy',
  group: 'edit',
  routes: ['Xml'],
  shortcut: 'Mod+Shift+C',
  executeCommand: copySource,
};

export const exportCommand: Command = {
  id: 'file.export',
  labelKey: 'export.title',
  icon: 'export-variant',
  group: 'file',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+E',
  executeCommand: () => navigateTo('Export'),
};

export const printCommand: Command = {
  id: 'file.print',
  labelKey: 'export.formats.print.name',
  icon: 'printer-outline',
  group: 'file',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+P',
  executeCommand() {
    requestPrint();
    navigateTo('Export');
  },
};

export const backToModelCommand: Command = {
  id: 'view.backToModel',
  labelKey: 'review.problems.backToModel',
  icon: 'arrow-left',
  group: 'view',
  routes: ['Problems', 'Find', 'Xml', 'Export'],
  shortcut: 'Escape',
  executeCommand: navigateBack,
};

export const REVIEW_COMMANDS: readonly Command[] = [
  exportCommand,
  printCommand,
  findCommand,
  copyXmlCommand,
  showProblemsCommand,
  showXmlCommand,
  backToModelCommand,
];
