import type { Variable } from '@terrace/dmn';

export function formatParameters(parameters: readonly Variable[]): string {
  return `(${parameters.map(({ name, typeRef }) => (typeRef ? `${name}: ${typeRef}` : name)).join(', ')})`;
}
