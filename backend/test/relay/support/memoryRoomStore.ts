import type { StreamAccess, StreamIdentity, StreamRoomStore } from '../../../src/streaming';

function getAccessKey({ roomId, userId, role }: StreamIdentity): string {
  return `${roomId}:${userId}:${role}`;
}

export class MemoryRoomStore implements StreamRoomStore {
  private readonly accessByKey = new Map<string, StreamAccess | null>();
  private readonly relayUrlsByRoomId = new Map<string, string>();

  setAccess(identity: StreamIdentity, access: StreamAccess | null): void {
    this.accessByKey.set(getAccessKey(identity), access);
  }

  async findAccess(identity: StreamIdentity) {
    return this.accessByKey.get(getAccessKey(identity)) ?? null;
  }

  async findRelayUrl(roomId: string) {
    return this.relayUrlsByRoomId.get(roomId) ?? null;
  }

  async replaceRelayUrl(roomId: string, expectedUrl: string | null, nextUrl: string) {
    if ((this.relayUrlsByRoomId.get(roomId) ?? null) === expectedUrl)
      this.relayUrlsByRoomId.set(roomId, nextUrl);
  }
}
