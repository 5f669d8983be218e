/** The system clipboard. Both functions reject when the system refuses. */
export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
