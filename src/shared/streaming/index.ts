export { playStream, type PlayStreamOptions, type StreamPlayer } from './playStream';
export { publishStream, type PublishStreamOptions, type StreamPublisher } from './publishStream';
export type { StreamOptions, StreamRtc, StreamState } from './types';
