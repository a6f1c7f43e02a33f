import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createImageSource } from '#shared/device';
import { getIdentityGradient, gradients } from '#shared/theme';
import { Gradient } from '../primitives/Gradient';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { getInitials } from './initials';
import { useRenewableUrl } from './useRenewableUrl';

const RING_CLASSES = { accent: 'bg-accent', muted: 'bg-surface-highest', live: 'bg-live' };
const RING_INSET = 4;

interface AvatarProps {
  user: { id: string; displayName: string | null; avatarUrl: string | null };
  /** The outer diameter, including the ring. */
  size?: number;
  ring?: keyof typeof RING_CLASSES;
}

function AvatarImage({ url }: { url: string }): ReactElement | null {
  const { uri, handleError } = useRenewableUrl(url);
  if (!uri) return null;
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={createImageSource(uri)}
      style={StyleSheet.absoluteFill}
      onError={handleError}
    />
  );
}

/** Decorative. The initials show until the image has loaded, and remain if it fails. */
export function Avatar({ user, size = 44, ring }: AvatarProps): ReactElement {
  if (ring) {
    return (
      <View
        className={clsx('overflow-hidden rounded-full p-0.5', RING_CLASSES[ring])}
        style={{ width: size, height: size }}
      >
        {ring === 'accent' && <Gradient colors={gradients.brand} />}
        <View className="rounded-full bg-background p-0.5">
          <Avatar user={user} size={size - 2 * RING_INSET} />
        </View>
      </View>
    );
  }

  const initials = getInitials(user.displayName ?? '');
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      <Gradient colors={getIdentityGradient(user.id)} />
      {initials ? (
        <Text
          variant="heading"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="onAccent" />
      )}
      {user.avatarUrl ? <AvatarImage url={user.avatarUrl} /> : null}
    </View>
  );
}
