declare module '*.css';

// Hermes provides TextEncoder, which React Native's types omit.
declare class TextEncoder {
  encode(input?: string): Uint8Array;
}
