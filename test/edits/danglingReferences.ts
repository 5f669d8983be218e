import { getModelProperties, serializeToText, type DmnDocument } from '@terrace/dmn';

/** A DMN 1.1 decision service in an extension must keep one output, and `kie:ComponentWidths` is vendor data. */
const EXEMPT_MARKUP_PATTERN = /<!--[^]*?-->|<(\w+:)?ComponentWidths [^>]*>/g;

function listValues(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, value = '']) => value);
}

/** Lists the local references that name no ID of the file. It reads the saved text, independently of the projection. */
export function listDanglingReferences(document: DmnDocument): string[] {
  const text = serializeToText(document).replace(EXEMPT_MARKUP_PATTERN, '');
  const ids = new Set(listValues(text, /\sid\s*=\s*["']([^"']*)/g));
  const ownPrefix = `${getModelProperties(document).namespace}#`;
  const hrefPattern = document.version === '1.1' ? /(?<!outputDecision)\shref=["']([^"']*)/g : /\shref=["']([^"']*)/g;
  const referencedIds = [
    ...listValues(text, hrefPattern).map((href) => href.replace(ownPrefix, '').replace(/^#/, '')),
    ...listValues(text, /\s(?:dmnElementRef|sourceElement|targetElement)=["']([^"':]*)["']/g),
    ...listValues(text, /<\w+:edge (?:source|target)="([^"]*)"/g).filter((id) => !text.includes(`#${id}"`)),
  ];
  return referencedIds.filter((id) => !id.includes('#') && !ids.has(id));
}
