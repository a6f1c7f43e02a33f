import type { UserSummary } from '@afterglow/contract/accounts';
import type { ServerContext } from '../../context';
import { sql, type Sql } from '../../db';
import { buildMediaUrl } from '../media';

export type UserSummaryRow = Omit<UserSummary, 'avatarUrl'> & { avatarMediaId: string | null };

/** Selects a UserSummaryRow as one JSON column. `alias` is for example sql`author`. */
export function selectUserSummary(alias: Sql): Sql {
  return sql`json_build_object(
    'id', ${alias}.id, 'handle', ${alias}.handle,
    'displayName', ${alias}.display_name, 'avatarMediaId', ${alias}.avatar_media_id)`;
}

export function buildAvatarUrl(
  context: ServerContext,
  avatarMediaId: string | null,
): string | null {
  return avatarMediaId && buildMediaUrl(context, avatarMediaId, 'thumbnail');
}

export function toUserSummary(context: ServerContext, row: UserSummaryRow): UserSummary {
  const { id, handle, displayName, avatarMediaId } = row;
  return { id, handle, displayName, avatarUrl: buildAvatarUrl(context, avatarMediaId) };
}
