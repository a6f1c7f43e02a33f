import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../db';
import { AppError } from '../../../errors';
import {
  addUsersToLease,
  deleteLease,
  insertLease,
  recountViewers,
  removeUsersFromLease,
  renewLeases,
  type PresenceLease,
} from '../presence.queries';
import { lockRunningSession } from '../sessions.queries';
import { BatchQueue } from './batchQueue';

/** Records in PostgreSQL, under one lease, which users have joined a room on this server. */
export class RoomPresence {
  readonly lease: PresenceLease;
  isLeaseStored = false;
  private readonly socketCountByUserId = new Map<string, number>();
  private readonly writeQueue = new BatchQueue(userIds => this.writeChanges(userIds));

  constructor(
    private readonly context: ServerContext,
    sessionId: string,
  ) {
    this.lease = { id: randomUUID(), sessionId };
  }

  get isEmpty(): boolean {
    return this.socketCountByUserId.size === 0;
  }

  hasUser(userId: string): boolean {
    return this.socketCountByUserId.has(userId);
  }

  /** Resolves once the change is stored. */
  changeSocketCount(userId: string, delta: 1 | -1): Promise<void> {
    const socketCount = (this.socketCountByUserId.get(userId) ?? 0) + delta;
    if (socketCount > 0) this.socketCountByUserId.set(userId, socketCount);
    else this.socketCountByUserId.delete(userId);
    return this.writeQueue.add(userId);
  }

  private async writeChanges(userIds: string[]): Promise<void> {
    await this.context.db.runTransaction(async transaction => {
      if (await lockRunningSession(transaction, this.lease.sessionId)) {
        await this.storeLease(transaction);
        await this.storeUsers(transaction, userIds);
      }
      if (this.isEmpty && !this.writeQueue.hasPendingKeys) {
        await deleteLease(transaction, this.lease.id);
      }
    });
    this.isLeaseStored = true;
  }

  private async storeLease(transaction: Transaction): Promise<void> {
    const now = this.context.clock.now();
    if (!this.isLeaseStored) return insertLease(transaction, this.lease, now);

    // Users added to an expired lease would be counted forever.
    const renewedLeases = await renewLeases(transaction, [this.lease.id], now);
    if (renewedLeases.length === 0) throw new AppError('service_unavailable');
  }

  private async storeUsers(transaction: Transaction, userIds: string[]): Promise<void> {
    const now = this.context.clock.now();
    const joinedIds = userIds.filter(userId => this.hasUser(userId));
    const leftIds = userIds.filter(userId => !this.hasUser(userId));
    if (joinedIds.length > 0) await addUsersToLease(transaction, this.lease, now, joinedIds);
    if (leftIds.length > 0) await removeUsersFromLease(transaction, this.lease, now, leftIds);
    await recountViewers(transaction, this.lease.sessionId);
  }
}
