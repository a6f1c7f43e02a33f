import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  Sheet,
  Text,
  UserRow,
  type SheetController,
} from '#shared/components';
import { formatRelativeTime } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';
import { useStoryViewers } from '../hooks/useStories';

interface ViewersSheetProps {
  storyId: string;
  sheet: SheetController;
}

function ViewerList({ storyId, sheet }: ViewersSheetProps): ReactElement {
  const { t } = useTranslation('stories');
  const navigation = useAppNavigation();
  const viewersQuery = useStoryViewers(storyId);
  return (
    <PagedList
      query={viewersQuery}
      keyExtractor={viewer => viewer.id}
      renderItem={({ item: viewer }) => (
        <UserRow
          user={viewer}
          trailing={
            <Text variant="caption" color="muted">
              {formatRelativeTime(viewer.viewedAt)}
            </Text>
          }
          onPress={() =>
            sheet.closeAndRun(() => navigation.push('UserProfile', { userId: viewer.id }))
          }
        />
      )}
      empty={
        <EmptyState
          illustration="people"
          title={t('viewers.emptyTitle')}
          message={t('viewers.emptyMessage')}
        />
      }
    />
  );
}

export function ViewersSheet(props: ViewersSheetProps): ReactElement {
  const { t } = useTranslation('stories');
  return (
    <Sheet {...props.sheet.props} title={t('viewers.title')} size="tall">
      <ViewerList {...props} />
    </Sheet>
  );
}
