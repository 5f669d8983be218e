import type { DmnElement } from '@terrace/dmn';

/** The properties of an element that its shape shows. */
export type ShapeContent = Pick<DmnElement, 'name' | 'typeRef' | 'logicKind' | 'isImported' | 'importName'>;

export function isSameContent(first: ShapeContent, second: ShapeContent): boolean {
  return (
    first.name === second.name &&
    first.typeRef === second.typeRef &&
    first.logicKind === second.logicKind &&
    first.isImported === second.isImported &&
    first.importName === second.importName
  );
}
