import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { RoomEntrance } from '../components/entrance/RoomEntrance';
import { Room } from '../components/room/Room';
import { useRoomStore } from '../store/roomStore';

export function LiveRoomScreen({ route, navigation }: ScreenProps<'LiveRoom'>): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { sessionId } = route.params;
  const session = useRoomStore(state => state.session);
  const exit = useRoomStore(state => state.exit);
  const [exitBeforeMount] = useState(exit);

  if (session?.id === sessionId) return <Room key={sessionId} session={session} />;
  if (exit === exitBeforeMount || exit?.sessionId !== sessionId) {
    return <RoomEntrance key={sessionId} sessionId={sessionId} />;
  }
  return (
    <Screen isScrollable header={<ScreenHeader leading="close" />}>
      <EmptyState
        illustration="live"
        title={t(`exit.${exit.reason}.title`)}
        message={t(`exit.${exit.reason}.message`)}
        action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
