import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '#shared/components';

export function RoomSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="items-center gap-4 pt-32">
      <Skeleton shape="circle" className="h-24 w-24" />
      <Skeleton shape="line" className="w-48" />
      <Skeleton shape="line" className="w-32" />
    </SkeletonGroup>
  );
}
