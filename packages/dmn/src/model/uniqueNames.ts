import type { DmnDocument } from '../document/DmnDocument';
import { listElements } from './queries';

/** Returns a function that makes a name differ from every element name and from all its earlier results. */
export function createNameAllocator(document: DmnDocument): (baseName: string) => string {
  const usedNames = new Set(listElements(document).map(({ name }) => name));
  const lastNumbers = new Map<string, number>();
  return (baseName) => {
    const stem = baseName.replace(/ \d+$/, '');
    let name = baseName;
    while (usedNames.has(name)) {
      const number = (lastNumbers.get(stem) ?? 1) + 1;
      lastNumbers.set(stem, number);
      name = `${stem} ${number}`;
    }
    usedNames.add(name);
    return name;
  };
}

/** Returns `baseName`, numbered from 2 if an element already has that name. */
export function createUniqueName(document: DmnDocument, baseName: string): string {
  return createNameAllocator(document)(baseName);
}
