import type { DmnElement } from '../model/types';
import type { Problem } from './types';

/** Returns the fields that name the element which a problem selects. */
export function describeSubject(
  element: DmnElement | undefined,
): Pick<Problem, 'elementKey' | 'elementKind' | 'elementName'> {
  return { elementKey: element?.key, elementKind: element?.kind, elementName: element?.name ?? '' };
}
