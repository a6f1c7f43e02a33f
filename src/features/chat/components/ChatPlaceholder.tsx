import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Skeleton, SkeletonGroup } from '#shared/components';
import { View } from 'react-native';
import { isApiError } from '#shared/api';
import { useIsOnline } from '#shared/connectivity';
import { translateError } from '#shared/i18n';

/** The loading, offline or error state of a chat that has nothing cached. */
export function ChatPlaceholder({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  if (error || !isOnline)
    return <ErrorState error={error} isOffline={!isOnline} onRetry={onRetry} />;
  return (
    <View className="flex-1 justify-end">
      <SkeletonGroup className="gap-3 p-3">
        <Skeleton className="h-16 w-3/5" />
        <Skeleton className="h-10 w-1/2 self-end" />
        <Skeleton className="h-10 w-2/5" />
        <Skeleton className="h-20 w-2/3 self-end" />
      </SkeletonGroup>
    </View>
  );
}

export function ChatRefusal({
  refusal,
  isCompact,
}: {
  refusal: unknown;
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <EmptyState
      illustration="lock"
      title={t('unavailable.title')}
      message={
        isApiError(refusal, 'not_found') ? t('unavailable.message') : translateError(refusal)
      }
      isCompact={isCompact}
    />
  );
}
