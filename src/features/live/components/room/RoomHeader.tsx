import type { LiveSession } from '@afterglow/contract/live';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonFollowButton, useProfile } from '#features/people';
import { Avatar, Button, Icon, IconButton, LiveBadge, Text, Touchable } from '#shared/components';
import { formatCount } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';
import { useAction } from '../../hooks/useAction';
import { confirmEndSession } from '../../services/hosting';
import { leaveRoomAndScreen } from '../../services/stageActions';
import { useRoomStore } from '../../store/roomStore';
import { AUDIENCE_ICONS } from '../modeIcons';
import { CONTROL_VARIANTS, SURFACE_CLASSES } from './surfaces';

interface RoomHeaderProps {
  session: LiveSession;
  onPressHost: () => void;
  onPressAudience: () => void;
}

function HostPill({
  session,
  onPressHost,
}: Omit<RoomHeaderProps, 'onPressAudience'>): ReactElement {
  const { data: profile } = useProfile({ userId: session.hostId });
  return (
    <View className="shrink flex-row items-center rounded-full bg-scrim px-1">
      <Touchable className="shrink flex-row items-center gap-2 pr-3" onPress={onPressHost}>
        <Avatar user={session.host} size={36} />
        <View className="shrink">
          <Text variant="label" color="white" numberOfLines={1} className="text-left">
            {session.host.displayName}
          </Text>
          <Text variant="small" numberOfLines={1} className="text-left">
            {session.title}
          </Text>
        </View>
      </Touchable>
      {profile?.followState === 'none' && <PersonFollowButton person={profile} />}
    </View>
  );
}

function ExitButton({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const isHost = useRoomStore(state => state.isHost);
  const endAction = useAction(() => confirmEndSession(session));
  const variant = CONTROL_VARIANTS[session.mode];

  return isHost ? (
    <Button
      label={t('room.end')}
      icon="stop"
      className="mx-1"
      variant={variant}
      size="small"
      {...endAction}
    />
  ) : (
    <IconButton
      icon="close"
      label={t('room.leave')}
      variant={variant}
      size="small"
      onPress={leaveRoomAndScreen}
    />
  );
}

export function RoomHeader({
  session,
  onPressHost,
  onPressAudience,
}: RoomHeaderProps): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const viewerCount = useRoomStore(state => state.viewerCount);
  const { mode } = session;

  const status = (
    <View className="flex-row items-center gap-2">
      <LiveBadge />
      <Touchable
        aria-label={t(`audience.count.${mode}`, { count: viewerCount })}
        className="justify-center"
        onPress={onPressAudience}
      >
        <View
          className={clsx(
            'flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
            SURFACE_CLASSES[mode],
          )}
        >
          <Icon name={AUDIENCE_ICONS[mode]} size={14} color="white" />
          <Text variant="label" color="white">
            {formatCount(viewerCount)}
          </Text>
        </View>
      </Touchable>
    </View>
  );

  return (
    <View className="pl-4 pr-3 pt-2">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row pr-1">
          {mode === 'video' ? <HostPill session={session} onPressHost={onPressHost} /> : status}
        </View>
        <IconButton
          icon="chevron-down"
          label={t('room.minimize')}
          variant={CONTROL_VARIANTS[mode]}
          size="small"
          onPress={() => navigation.goBack()}
        />
        <ExitButton session={session} />
      </View>
      {mode === 'video' && status}
    </View>
  );
}
