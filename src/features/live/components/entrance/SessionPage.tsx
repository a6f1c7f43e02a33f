import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Screen, ScreenHeader, Text } from '#shared/components';
import { HostBackdrop } from '../HostBackdrop';

interface SessionPageProps {
  session: LiveSession;
  title: string;
  message: string;
  headerActions?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of a session that this device is not connected to. */
export function SessionPage({
  session,
  title,
  message,
  headerActions,
  footer,
  children,
}: SessionPageProps): ReactElement {
  const header = (
    <>
      <HostBackdrop hostId={session.hostId} />
      <ScreenHeader leading="close" actions={headerActions} />
    </>
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <View className="grow justify-center gap-6">
        <View className="items-center gap-2">
          <Avatar
            user={session.host}
            size={104}
            ring={session.state === 'live' ? 'live' : 'accent'}
          />
          <Text role="heading" variant="title" className="w-full pt-2 text-center">
            {title}
          </Text>
          <Text color="secondary" className="w-full text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
