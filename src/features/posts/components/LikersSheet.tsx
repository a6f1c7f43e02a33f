import type { Post } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '#features/people';
import { EmptyState, PagedList, Sheet, type SheetController } from '#shared/components';
import { useLikers } from '../hooks/useLikers';

export function LikersSheet({ post, sheet }: { post: Post; sheet: SheetController }): ReactElement {
  const { t } = useTranslation('posts');
  const likersQuery = useLikers(post.id);
  return (
    <Sheet {...sheet.props} title={t('likers.title')} size="tall">
      <PagedList
        query={likersQuery}
        keyExtractor={person => person.id}
        renderItem={({ item }) => <PersonRow person={item} onOpen={sheet.close} />}
        empty={
          <EmptyState
            illustration="people"
            title={t('likers.emptyTitle')}
            message={t('likers.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
