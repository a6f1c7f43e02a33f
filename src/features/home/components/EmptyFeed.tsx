import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedName } from '#features/posts';
import { EmptyState } from '#shared/components';
import { navigate, navigateToTab } from '#shared/navigation';

const NEXT_STEPS = {
  following: { illustration: 'people', onPress: () => navigateToTab('Discover') },
  forYou: { illustration: 'posts', onPress: () => navigate('CreateMenu') },
} as const;

export function EmptyFeed({ feedName }: { feedName: FeedName }): ReactElement {
  const { t } = useTranslation('home');
  const { illustration, onPress } = NEXT_STEPS[feedName];
  return (
    <EmptyState
      illustration={illustration}
      title={t(`${feedName}.emptyTitle`)}
      message={t(`${feedName}.emptyMessage`)}
      action={{ label: t(`${feedName}.emptyAction`), onPress }}
      isCompact
    />
  );
}
