export { playStream, type StreamPlayer } from './playStream';
export { publishStream, type StreamPublisher } from './publishStream';
export type { StreamRtc, StreamState } from './types';
