import type { ReactionKind } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient, Icon, type IconName } from '#shared/components';
import { identityGradients } from '#shared/theme';

const [BLUE, VIOLET, PINK, ORANGE, CYAN] = identityGradients;

const APPEARANCES: Record<ReactionKind, { icon: IconName; gradient: readonly string[] }> = {
  heart: { icon: 'heart', gradient: PINK },
  fire: { icon: 'flame', gradient: ORANGE },
  laugh: { icon: 'happy', gradient: CYAN },
  thumbsUp: { icon: 'thumbs-up', gradient: BLUE },
  sparkles: { icon: 'sparkles', gradient: VIOLET },
};

export function ReactionDisc({ kind }: { kind: ReactionKind }): ReactElement {
  const { icon, gradient } = APPEARANCES[kind];
  return (
    <View aria-hidden className="h-8 w-8 items-center justify-center overflow-hidden rounded-full">
      <Gradient colors={gradient} />
      <Icon name={icon} size={18} color="onAccent" />
    </View>
  );
}
