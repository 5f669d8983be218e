import { createStore } from '../../store/createStore';
import { useDocumentStore } from '../../store/documentStore';

/** Outlives the screen, so that the other matches are still listed after a jump to one. */
const useFindStore = createStore({ query: '', openCount: 0 });

/** The last query for the open document. */
export function useQuery(): string {
  const openCount = useDocumentStore((state) => state.openCount);
  return useFindStore((state) => (state.openCount === openCount ? state.query : ''));
}

export function setQuery(query: string): void {
  useFindStore.setState({ query, openCount: useDocumentStore.getState().openCount });
}
