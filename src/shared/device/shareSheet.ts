export interface ShareSheet {
  /** Resolves when the sheet closes, also if the user cancels. */
  shareLink(content: { url: string; message?: string }): Promise<void>;
}
