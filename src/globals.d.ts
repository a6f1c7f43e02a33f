declare module '*.css';

// Hermes provides these globals, which React Native's types omit.
declare class TextEncoder {
  encode(input?: string): Uint8Array;
}
declare function btoa(data: string): string;
