const MAX_CHARACTER_COUNT = 60;

/** Returns a name or an annotation's text as one short line, for use inside a sentence. */
export function abbreviateName(name: string): string {
  const characters = Array.from(
    name
      .slice(0, 4 * MAX_CHARACTER_COUNT)
      .replace(/\s+/g, ' ')
      .trim(),
  );
  const shortName = characters.slice(0, MAX_CHARACTER_COUNT).join('');
  return characters.length > MAX_CHARACTER_COUNT ? `${shortName}…` : shortName;
}
