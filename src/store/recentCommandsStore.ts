import { readStoredEntry, type KeyValueService } from '@terrace/services';
import { z } from 'zod/v3';
import { createStore } from './createStore';

const MAX_RECENT_COMMAND_COUNT = 5;

const STORED_FORMAT = { key: 'recentCommands', version: 1, schema: z.object({ commandIds: z.array(z.string()) }) };

/** The commands last run from the palette, most recent first. */
export const useRecentCommandsStore = createStore<{ readonly commandIds: readonly string[] }>({ commandIds: [] });

export async function loadRecentCommands(keyValues: KeyValueService): Promise<void> {
  const { value } = await readStoredEntry(keyValues, STORED_FORMAT);
  useRecentCommandsStore.setState({ commandIds: value?.commandIds ?? [] });
}

export async function addRecentCommand(commandId: string, keyValues: KeyValueService): Promise<void> {
  const otherIds = useRecentCommandsStore.getState().commandIds.filter((id) => id !== commandId);
  const commandIds = [commandId, ...otherIds].slice(0, MAX_RECENT_COMMAND_COUNT);
  useRecentCommandsStore.setState({ commandIds });
  const { writeValue } = await readStoredEntry(keyValues, STORED_FORMAT);
  await writeValue({ commandIds });
}
