import type { Profile } from '@afterglow/contract/people';
import { listHandleCandidates } from '@afterglow/contract/text';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { toUserSummary } from '../accounts';
import { findProfileByHandles, findProfileById, type ProfileRow } from './profiles.queries';

function toProfile(context: ServerContext, { summary, ...details }: ProfileRow): Profile {
  return { ...toUserSummary(context, summary), ...details };
}

export async function getProfile(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const row = await findProfileById(context.db, viewerId, userId);
  if (!row) throw new AppError('not_found');
  return toProfile(context, row);
}

export async function getProfileByHandle(
  context: ServerContext,
  viewerId: string,
  handle: string,
): Promise<Profile> {
  const handles = listHandleCandidates(handle);
  const row = await findProfileByHandles(context.db, viewerId, handles);
  if (!row) throw new AppError('not_found');
  return toProfile(context, row);
}
