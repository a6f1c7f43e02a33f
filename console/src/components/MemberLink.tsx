import type { UserSummary } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Avatar } from './Avatar';

export function MemberLink({ user }: { user: UserSummary }): ReactElement {
  return (
    <Link to={`/people/${user.id}`} className="group flex max-w-64 items-center gap-2.5 rounded-lg">
      <Avatar user={user} size={32} />
      <span className="min-w-0">
        <span className="block truncate font-medium text-foreground group-hover:text-accent">
          <bdi>{user.displayName}</bdi>
        </span>
        <span className="block truncate text-xs text-muted">@{user.handle}</span>
      </span>
    </Link>
  );
}
