export interface Clipboard {
  setString(text: string): void;
}
