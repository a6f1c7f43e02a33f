import type { MemberRole, Message } from '@afterglow/contract/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatHeader, ChatView } from '#features/chat';
import { HubLiveBanner } from '#features/live';
import { IconButton, ScreenHeader, type SheetAction } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { getCurrentUser } from '#shared/session';
import { HubIcon } from '../components/HubIcon';
import { useHub, useJoinedHubs } from '../hooks/useHubQueries';
import { createBanAction } from '../services/hubActions';
import { describeHub } from '../services/hubText';

function createAuthorBanAction(
  { conversationId, author, authorRole }: Message,
  viewerRole: MemberRole,
): SheetAction | null {
  if (author.id === getCurrentUser().id) return null;
  return createBanAction(conversationId, viewerRole, { ...author, role: authorRole });
}

export function HubChatScreen({ route, navigation }: ScreenProps<'HubChat'>): ReactElement {
  const { hubId, messageId } = route.params;
  const { t } = useTranslation('hubs');
  const hubDetails = useHub(hubId).data;
  const joinedHub = useJoinedHubs().data?.find(({ id }) => id === hubId);
  const hub = hubDetails ?? joinedHub;
  const isMember = hubDetails?.role !== null;

  const header = hub ? (
    <>
      <ChatHeader
        conversationId={hubId}
        icon={<HubIcon hub={hub} size={40} />}
        title={hub.name}
        subtitle={describeHub(hub)}
        actions={
          isMember && (
            <IconButton
              icon="radio-outline"
              label={t('goLive')}
              onPress={() => navigation.navigate('GoLive', { hubId })}
            />
          )
        }
        onPress={() => navigation.push('HubInfo', { hubId, isAboveChat: true })}
      />
      <HubLiveBanner hubId={hubId} />
    </>
  ) : (
    <ScreenHeader />
  );

  return (
    <ChatView
      // A refused channel stays closed, so joining the hub again needs a new view.
      key={`${hubId}:${isMember}`}
      conversationId={hubId}
      header={header}
      emptyMessage={t('emptyChat')}
      initialMessageId={messageId}
      createExtraAction={createAuthorBanAction}
    />
  );
}
