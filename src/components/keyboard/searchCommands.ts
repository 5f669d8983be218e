import fuzzysort from 'fuzzysort';
import { isCommandAvailable } from '../../commands/availability';
import { getDetailedLabel, type Command } from '../../commands/command';

/** On fuzzysort's scale from 0 to 1. Low enough for initials such as "arb", high enough to drop scattered letters. */
const MIN_MATCH_SCORE = 0.25;

export interface PaletteEntry {
  readonly command: Command;
  readonly label: string;
  /** The label in parts; an object is a part that matches the query. */
  readonly labelParts: readonly (string | { readonly matchedText: string })[];
  readonly isAvailable: boolean;
  readonly isRecent: boolean;
}

/** Puts the commands of one screen before those that every screen has. */
function compareGenerality(first: PaletteEntry, second: PaletteEntry): number {
  return Number(first.command.routes.length > 1) - Number(second.command.routes.length > 1);
}

/** Returns the commands that match `query`, best first. A recent one ranks higher, and an unavailable one last. */
export function searchCommands(
  commands: readonly Command[],
  query: string,
  recentIds: readonly string[],
): PaletteEntry[] {
  const allEntries = commands.map((command): PaletteEntry => {
    const label = getDetailedLabel(command);
    const isAvailable = isCommandAvailable(command);
    return {
      command,
      label,
      labelParts: [label],
      isAvailable,
      isRecent: isAvailable && recentIds.includes(command.id),
    };
  });
  const getRecency = ({ command, isRecent }: PaletteEntry): number =>
    isRecent ? recentIds.length - recentIds.indexOf(command.id) : 0;

  const entries =
    query.trim() === ''
      ? allEntries.sort((first, second) => getRecency(second) - getRecency(first) || compareGenerality(first, second))
      : fuzzysort
          .go(query, allEntries, {
            key: 'label',
            limit: 0,
            threshold: MIN_MATCH_SCORE,
            scoreFn: ({ score, obj: entry }) => (entry.isRecent ? Math.sqrt(score) : score),
          })
          .map((result) => ({ ...result.obj, labelParts: result.highlight((matchedText) => ({ matchedText })) }));
  return entries.sort((first, second) => Number(second.isAvailable) - Number(first.isAvailable));
}
