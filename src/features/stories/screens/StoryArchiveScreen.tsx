import type { Story } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostGrid } from '#features/posts';
import { EmptyState, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { useStoryArchive } from '../hooks/useStories';

export function StoryArchiveScreen({ navigation }: ScreenProps<'StoryArchive'>): ReactElement {
  const { t } = useTranslation('stories');
  const archiveQuery = useStoryArchive();

  function openStory({ id, status }: Story): void {
    if (status === 'ready') navigation.push('ArchivedStory', { storyId: id });
    else navigation.push('PostDetail', { postId: id });
  }

  return (
    <Screen header={<ScreenHeader title={t('archive.title')} subtitle={t('archive.subtitle')} />}>
      <PostGrid
        query={archiveQuery}
        empty={
          <EmptyState
            illustration="stories"
            title={t('archive.emptyTitle')}
            message={t('archive.emptyMessage')}
            action={{
              label: t('archive.create'),
              onPress: () => navigation.navigate('Composer', { kind: 'story' }),
            }}
          />
        }
        onOpenPost={openStory}
      />
    </Screen>
  );
}
