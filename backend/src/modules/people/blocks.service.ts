import type { UserSummary } from '@afterglow/contract/accounts';
import type { Page, PageQuery } from '@afterglow/contract/core';
import type { ServerContext } from '../../context';
import { mapPage } from '../../db';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import {
  deleteBlock,
  hasBlock,
  insertBlock,
  listBlockedRows,
  type BlockPair,
} from './blocks.queries';
import { deleteFollow } from './follows.queries';
import { announceAccessChange } from './follows.service';
import { followChangedEvent } from './people.events';
import { findPerson, lockUsers } from './profiles.queries';

export async function blockUser(context: ServerContext, block: BlockPair): Promise<void> {
  const { blockerId, blockedId } = block;
  if (blockerId === blockedId) throw new AppError('cannot_block_self');

  await context.db.runTransaction(async transaction => {
    await lockUsers(transaction, [blockerId, blockedId]);
    if (await hasBlock(transaction, block)) return;
    if (!(await findPerson(transaction, blockerId, blockedId))) throw new AppError('not_found');

    await insertBlock(transaction, block, context.clock.now());
    const followPairs = [
      { followerId: blockerId, followeeId: blockedId },
      { followerId: blockedId, followeeId: blockerId },
    ];
    for (const pair of followPairs) {
      if (await deleteFollow(transaction, pair, ['active', 'requested'], context.clock.now())) {
        await context.events.emit(transaction, followChangedEvent, { ...pair, change: 'removed' });
      }
    }
    await announceAccessChange(context, transaction, [blockerId, blockedId]);
  });
}

export function unblockUser(context: ServerContext, block: BlockPair): Promise<void> {
  return context.db.runTransaction(async transaction => {
    if (!(await deleteBlock(transaction, block))) return;
    await announceAccessChange(context, transaction, [block.blockerId, block.blockedId]);
  });
}

export async function listBlockedUsers(
  context: ServerContext,
  blockerId: string,
  query: PageQuery,
): Promise<Page<UserSummary>> {
  const page = await listBlockedRows(context.db, blockerId, query);
  return mapPage(page, row => toUserSummary(context, row.summary));
}
