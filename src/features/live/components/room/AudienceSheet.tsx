import type { UserSummary } from '@afterglow/contract/accounts';
import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  SegmentedControl,
  Sheet,
  type SheetProps,
} from '#shared/components';
import { useAudience } from '../../hooks/useAudience';
import type { AudienceGroup } from '../../services/liveCache';
import { ViewerRow } from './ViewerRow';

const GROUPS = ['viewers', 'raisedHands'] as const;

interface AudienceListProps {
  session: LiveSession;
  group: AudienceGroup;
  onPressUser: (user: UserSummary) => void;
}

interface AudienceSheetProps extends AudienceListProps, SheetProps {
  onChangeGroup: (group: AudienceGroup) => void;
}

function AudienceList({ session, group, onPressUser }: AudienceListProps): ReactElement {
  const { t } = useTranslation('live');
  const query = useAudience(session.id, group);
  return (
    <PagedList
      query={query}
      keyExtractor={viewer => viewer.user.id}
      renderItem={({ item }) => (
        <ViewerRow session={session} viewer={item} onPress={() => onPressUser(item.user)} />
      )}
      empty={
        <EmptyState
          illustration={group === 'viewers' ? 'people' : 'microphone'}
          title={t(`audience.${group}.emptyTitle`)}
          message={t(`audience.${group}.emptyMessage`)}
        />
      }
    />
  );
}

export function AudienceSheet({
  session,
  group,
  onChangeGroup,
  onPressUser,
  ...sheetProps
}: AudienceSheetProps): ReactElement {
  const { t } = useTranslation('live');
  return (
    <Sheet {...sheetProps} size="tall" title={t('audience.title')}>
      {session.mode === 'audio' && (
        <SegmentedControl
          className="mx-gutter mb-2"
          options={GROUPS.map(value => ({ value, label: t(`audience.${value}.title`) }))}
          value={group}
          onChange={onChangeGroup}
        />
      )}
      <AudienceList session={session} group={group} onPressUser={onPressUser} />
    </Sheet>
  );
}
