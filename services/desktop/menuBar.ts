import { Menu, MenuItem, PredefinedMenuItem, Submenu } from '@tauri-apps/api/menu';
import type { MenuEntry, MenuItemEntry } from '../shell';

type NativeEntry = MenuItem | PredefinedMenuItem | Submenu;

interface MountedItem {
  entry: MenuItemEntry;
  readonly nativeItem: MenuItem;
}

/** The native menu bar for one structure of entries. */
export interface MenuBar {
  /** Returns whether `entries` differ from this bar only in what `updateItems` can change. */
  hasSameStructure(entries: readonly MenuEntry[]): boolean;
  updateItems(entries: readonly MenuEntry[]): Promise<void>;
  /** Must precede the replacement of this bar: GTK otherwise logs a warning for each item's accelerator. */
  removeAccelerators(): Promise<void>;
  releaseResources(): Promise<void>;
}

function listItemEntries(entries: readonly MenuEntry[]): MenuItemEntry[] {
  return entries.flatMap((entry) => {
    if (entry.kind === 'submenu') {
      return listItemEntries(entry.entries);
    }
    return entry.kind === 'item' ? [entry] : [];
  });
}

function serializeStructure(entries: readonly MenuEntry[]): string {
  return JSON.stringify(entries, (key, value: unknown) => (key === 'isEnabled' ? undefined : value));
}

/** A single `&` would mark a mnemonic. */
function escapeLabel(label: string): string {
  return label.replaceAll('&', '&&');
}

/** Shows `entries` as the app's menu bar. */
export async function mountMenuBar(
  entries: readonly MenuEntry[],
  selectItem: (entry: MenuItemEntry) => void,
): Promise<MenuBar> {
  const structure = serializeStructure(entries);
  const itemsById = new Map<string, MountedItem>();
  const nativeEntries: NativeEntry[] = [];

  async function createNativeEntry(entry: MenuEntry): Promise<NativeEntry> {
    if (entry.kind === 'separator') {
      return PredefinedMenuItem.new({ item: 'Separator' });
    }
    const text = escapeLabel(entry.label);
    if (entry.kind === 'submenu') {
      const items = await createNativeEntries(entry.entries);
      return Submenu.new({ text, items, enabled: items.length > 0 });
    }
    const nativeItem = await MenuItem.new({
      text,
      enabled: entry.isEnabled,
      accelerator: entry.accelerator ?? undefined,
      action: () => selectItem(entry),
    });
    itemsById.set(entry.id, { entry, nativeItem });
    return nativeItem;
  }

  async function createNativeEntries(siblings: readonly MenuEntry[]): Promise<NativeEntry[]> {
    const createdEntries = await Promise.all(siblings.map(createNativeEntry));
    nativeEntries.push(...createdEntries);
    return createdEntries;
  }

  async function updateItem(entry: MenuItemEntry): Promise<void> {
    const item = itemsById.get(entry.id);
    if (item && item.entry.isEnabled !== entry.isEnabled) {
      item.entry = entry;
      await item.nativeItem.setEnabled(entry.isEnabled);
    }
  }

  const menu = await Menu.new({ items: await createNativeEntries(entries) });
  await (await menu.setAsAppMenu())?.close();

  return {
    hasSameStructure: (nextEntries) => serializeStructure(nextEntries) === structure,
    async updateItems(nextEntries) {
      await Promise.all(listItemEntries(nextEntries).map(updateItem));
    },
    async removeAccelerators() {
      await Promise.all([...itemsById.values()].map(({ nativeItem }) => nativeItem.setAccelerator(null)));
    },
    async releaseResources() {
      await Promise.all([menu, ...nativeEntries].map((resource) => resource.close()));
    },
  };
}
