import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '#shared/components';

export function PostCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="mx-3 gap-3 rounded-card bg-glass p-3">
      <View className="flex-row items-center gap-3">
        <Skeleton shape="circle" className="size-10" />
        <View className="flex-1 gap-2">
          <Skeleton shape="line" className="w-2/5" />
          <Skeleton shape="line" className="w-1/4" />
        </View>
      </View>
      <Skeleton className="aspect-square" />
      <Skeleton shape="line" className="w-4/5" />
      <Skeleton shape="line" className="w-1/2" />
    </SkeletonGroup>
  );
}
