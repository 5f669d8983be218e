import type { ConnectionKind, DmnElement, ElementKind } from '@terrace/dmn';
import type { Command } from '../../../commands/command';
import { CONNECTION_TOOL_ENTRIES, ELEMENT_TOOL_ENTRIES } from '../../../commands/diagram/toolCommands';

export type LibraryVariant = 'pane' | 'sheet';

type SectionName = 'elements' | 'connections' | 'inModel' | 'notOnDiagram';

export type LibraryItem = { readonly key: string } & (
  | { readonly type: 'section'; readonly name: SectionName }
  | { readonly type: 'elementTiles' | 'emptyModel' }
  | { readonly type: 'elementTool'; readonly kind: ElementKind; readonly command: Command }
  | { readonly type: 'connectionTool'; readonly kind: ConnectionKind; readonly command: Command }
  | { readonly type: 'element' | 'absentElement'; readonly element: DmnElement }
);

function createSection(name: SectionName): LibraryItem {
  return { key: name, type: 'section', name };
}

/** A phone's Connect button offers the connections, so its sheet has only the elements. */
const TOOL_ITEMS: Readonly<Record<LibraryVariant, readonly LibraryItem[]>> = {
  sheet: [{ key: 'elementTiles', type: 'elementTiles' }],
  pane: [
    createSection('elements'),
    ...ELEMENT_TOOL_ENTRIES.map((entry): LibraryItem => ({ ...entry, key: entry.kind, type: 'elementTool' })),
    createSection('connections'),
    ...CONNECTION_TOOL_ENTRIES.map((entry): LibraryItem => ({ ...entry, key: entry.kind, type: 'connectionTool' })),
  ],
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
    ...(isReadOnly ? [] : TOOL_ITEMS[variant]),
    ...(elements.length === 0 ? emptyItems : listSection('inModel', 'element')),
    ...listSection('notOnDiagram', 'absentElement'),
  ];
}
