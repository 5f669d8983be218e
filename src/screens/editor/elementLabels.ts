import type { DmnElement } from '@terrace/dmn';
import { i18n } from '../../i18n';
import { ELEMENT_KIND_ORDER } from './displayOrder';

const MAX_CHARACTER_COUNT = 60;
const NUMBER_WIDTH = 8;

const sortNamesByElement = new WeakMap<DmnElement, string>();

/** Returns a name or an annotation's text as one short line, for use inside a sentence. */
function abbreviateName(name: string): string {
  const characters = Array.from(
    name
      .slice(0, 4 * MAX_CHARACTER_COUNT)
      .replace(/\s+/g, ' ')
      .trim(),
  );
  const shortName = characters.slice(0, MAX_CHARACTER_COUNT).join('');
  return characters.length > MAX_CHARACTER_COUNT ? `${shortName}…` : shortName;
}

/** Returns the name of an element on one line, for lists and messages. */
export function getElementLabel({ name }: Pick<DmnElement, 'name'>): string {
  return abbreviateName(name) || i18n.t('common.unnamed');
}

/** Returns the name and the kind, as a screen reader announces an element. */
export function describeElement(element: DmnElement): string {
  const kind = i18n.t(`common.elementKinds.${element.kind}`);
  return i18n.t('editor.nameWithKind', { name: getElementLabel(element), kind });
}

/** Puts an accented letter beside its base letter, and "Rule 2" before "Rule 10". */
function getSortName(element: DmnElement): string {
  const sortName =
    sortNamesByElement.get(element) ??
    element.name
      .trim()
      .toLowerCase()
      .normalize('NFD')
      .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
  sortNamesByElement.set(element, sortName);
  return sortName;
}

/** Sorts by kind, then by name, with imported elements last. Compares plain strings, because a collator is slow on Hermes. */
export function sortElements<Element extends DmnElement>(elements: readonly Element[]): Element[] {
  return elements
    .map((element) => ({
      element,
      sortKey: `${Number(element.isImported)}${ELEMENT_KIND_ORDER.indexOf(element.kind)}${getSortName(element)}`,
    }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ element }) => element);
}
