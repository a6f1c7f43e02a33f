import type { LiveSession } from '@afterglow/contract/live';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GiftOverlay, GiftSheet } from '#features/coins';
import { useSheet } from '#shared/components';
import { usePersonMenu } from '../../hooks/usePersonMenu';
import type { AudienceGroup } from '../../services/liveCache';
import { HostBackdrop } from '../HostBackdrop';
import { AudioStage } from '../stage/AudioStage';
import { InvitationCard } from '../stage/InvitationCard';
import { AudienceSheet } from './AudienceSheet';
import { CommentComposer } from './CommentComposer';
import { CommentStream } from './CommentStream';
import { ConnectionNotice } from './ConnectionNotice';
import { ReactionBar } from './ReactionBar';
import { RoomControls } from './RoomControls';
import { RoomHeader } from './RoomHeader';
import { SupportersButton } from './SupportersButton';
import { VideoSurface } from './VideoSurface';

export function Room({ session }: { session: LiveSession }): ReactElement {
  const insets = useSafeAreaInsets();
  const openPersonMenu = usePersonMenu(session);
  const audienceSheet = useSheet();
  const giftSheet = useSheet();
  const [audienceGroup, setAudienceGroup] = useState<AudienceGroup>('viewers');
  const isVideo = session.mode === 'video';

  function openAudience(group: AudienceGroup): void {
    setAudienceGroup(group);
    audienceSheet.open();
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <HostBackdrop hostId={session.hostId} />
      {isVideo && <VideoSurface host={session.host} />}
      {/* The picture stays full-screen behind the keyboard; only the controls move. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
          <RoomHeader
            session={session}
            onPressHost={() => openPersonMenu(session.host)}
            onPressAudience={() => openAudience('viewers')}
          />
          <ConnectionNotice mode={session.mode} />
          {!isVideo && (
            <AudioStage
              session={session}
              onPressUser={openPersonMenu}
              onOpenAudience={openAudience}
            />
          )}
          <View className="min-h-24 flex-1">
            <CommentStream
              isOverVideo={isVideo}
              hostId={session.hostId}
              onPressUser={openPersonMenu}
            />
            <InvitationCard session={session} />
          </View>
          <View className="flex-row items-center justify-between px-4 py-2">
            <SupportersButton session={session} />
            <ReactionBar mode={session.mode} />
          </View>
          <CommentComposer mode={session.mode}>
            <RoomControls session={session} onPressGift={giftSheet.open} />
          </CommentComposer>
        </View>
      </KeyboardAvoidingView>
      <GiftOverlay sessionId={session.id} />
      <GiftSheet
        sessionId={session.id}
        isVisible={giftSheet.props.isVisible}
        onClose={giftSheet.close}
      />
      <AudienceSheet
        {...audienceSheet.props}
        session={session}
        group={audienceGroup}
        onChangeGroup={setAudienceGroup}
        onPressUser={user => audienceSheet.closeAndRun(() => openPersonMenu(user))}
      />
    </View>
  );
}
