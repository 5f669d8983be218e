import { parseStoredJson, type KeyValueService } from '@terrace/services';
import { z } from 'zod';
import { createStore } from './createStore';

const STORAGE_KEY = 'recentCommands';
const FORMAT_VERSION = 1;
const MAX_RECENT_COMMAND_COUNT = 5;

const storedSchema = z.object({ version: z.literal(FORMAT_VERSION), commandIds: z.array(z.string()) });

/** The commands last run from the palette, most recent first. */
export const useRecentCommandsStore = createStore<{ readonly commandIds: readonly string[] }>({ commandIds: [] });

export async function loadRecentCommands(keyValues: KeyValueService): Promise<void> {
  const stored = parseStoredJson(await keyValues.getItem(STORAGE_KEY), storedSchema);
  useRecentCommandsStore.setState({ commandIds: stored?.commandIds ?? [] });
}

export async function addRecentCommand(commandId: string, keyValues: KeyValueService): Promise<void> {
  const otherIds = useRecentCommandsStore.getState().commandIds.filter((id) => id !== commandId);
  const commandIds = [commandId, ...otherIds].slice(0, MAX_RECENT_COMMAND_COUNT);
  useRecentCommandsStore.setState({ commandIds });
  await keyValues.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, commandIds }));
}
