export { MemoryRoomStore } from './memoryRoomStore';
export { getRelayLoad, RELAY_SECRET, startStandaloneRelay } from './relayProcesses';
export { setUpStreamingServer, type TestRoom } from './streamingServer';
export { postOffer, TestPeer } from './testPeer';
export { TestPublisher } from './testPublisher';
export { TestViewer, VIEWER_PAYLOAD_TYPES } from './testViewer';
export { waitUntil } from '../../../../test/support/waitUntil';
