import type { MemberListing } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';

export function MemberStatus({ member }: { member: MemberListing }): ReactElement {
  const { suspendedAt, deletedAt, isStaff } = member;
  return (
    <span className="inline-flex flex-wrap gap-1">
      {!suspendedAt && !deletedAt && <Badge>Active</Badge>}
      {suspendedAt && <Badge tone="danger">Suspended</Badge>}
      {deletedAt && <Badge>Deleted</Badge>}
      {isStaff && <Badge tone="accent">Staff</Badge>}
    </span>
  );
}
