import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '#shared/components';
import { getIdentityGradient, gradients } from '#shared/theme';

/** A glow in the host's colours that fades into the page. */
export function HostBackdrop({ hostId }: { hostId: string }): ReactElement {
  return (
    <View className="absolute inset-x-0 top-0 h-3/4">
      <View className="absolute inset-0 opacity-20">
        <Gradient colors={getIdentityGradient(hostId)} />
      </View>
      <Gradient colors={gradients.backgroundFade} direction="down" />
    </View>
  );
}
