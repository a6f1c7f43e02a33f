export type { StreamRole } from '../relay/protocol';
export { createStreaming, type Streaming } from './streaming';
export type { StreamAccess, StreamIdentity, StreamRoomStore } from './types';
