import type { DmnElement } from '@terrace/dmn';

export type LibraryVariant = 'pane' | 'sheet';

type SectionName = 'inModel' | 'notOnDiagram';

export type LibraryItem = { readonly key: string } & (
  | { readonly type: 'section'; readonly name: SectionName }
  | { readonly type: 'toolRows' | 'elementTiles' | 'emptyModel' }
  | { readonly type: 'element' | 'absentElement'; readonly element: DmnElement }
);

function createSection(name: SectionName): LibraryItem {
  return { key: name, type: 'section', name };
}

/**
 * The tools are one item, because the list mounts two items per render. A phone's Connect button offers the
 * connections, so its sheet has only the elements.
 */
const TOOL_ITEMS: Readonly<Record<LibraryVariant, LibraryItem>> = {
  pane: { key: 'tools', type: 'toolRows' },
  sheet: { key: 'tools', type: 'elementTiles' },
};

interface LibraryContent {
  readonly variant: LibraryVariant;
  readonly isReadOnly: boolean;
  /** In display order. */
  readonly elements: readonly DmnElement[];
  /** Those of `elements` that have no shape on the current diagram. */
  readonly absentElements: readonly DmnElement[];
}

/** Flattens the library into the rows of one virtualized list. */
export function listLibraryItems({ variant, isReadOnly, elements, absentElements }: LibraryContent): LibraryItem[] {
  const absentKeys = new Set(absentElements.map(({ key }) => key));
  const listSection = (name: SectionName, type: 'element' | 'absentElement'): LibraryItem[] => {
    const items = elements
      .filter(({ key }) => absentKeys.has(key) === (type === 'absentElement'))
      .map((element): LibraryItem => ({ key: String(element.key), type, element }));
    return items.length === 0 ? [] : [createSection(name), ...items];
  };
  const emptyItems: LibraryItem[] = [createSection('inModel'), { key: 'emptyModel', type: 'emptyModel' }];
  return [
    ...(isReadOnly ? [] : [TOOL_ITEMS[variant]]),
    ...(elements.length === 0 ? emptyItems : listSection('inModel', 'element')),
    ...listSection('notOnDiagram', 'absentElement'),
  ];
}
