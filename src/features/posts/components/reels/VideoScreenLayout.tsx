import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenHeader } from '#shared/components';
import { EdgeOverlay } from '../EdgeOverlay';
import { MuteButton } from '../MuteButton';
import { PostSheetProvider } from '../PostSheetProvider';

/** Draws the header over full-screen videos, and hosts their sheets. */
export function VideoScreenLayout({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1 bg-background-deep">
      <PostSheetProvider>{children}</PostSheetProvider>
      <EdgeOverlay edge="top">
        <ScreenHeader title={title} actions={<MuteButton scope="fullScreen" />} />
      </EdgeOverlay>
    </View>
  );
}
