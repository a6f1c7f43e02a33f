import { REACTION_KINDS, type ReactionKind } from '@afterglow/contract/live';
import type { StreamMode } from '@afterglow/contract/streaming';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable, triggerHaptic } from '#shared/components';
import { getActiveRoom } from '../../services/activeRoom';
import { ReactionBursts } from './ReactionBursts';
import { ReactionDisc } from './ReactionDisc';
import { SURFACE_CLASSES } from './surfaces';

function sendReaction(kind: ReactionKind): void {
  triggerHaptic('tap');
  getActiveRoom()?.reactions.sendReaction(kind);
}

export function ReactionBar({ mode }: { mode: StreamMode }): ReactElement {
  const { t } = useTranslation('live');
  return (
    <View className={clsx('flex-row rounded-full', SURFACE_CLASSES[mode])}>
      {REACTION_KINDS.map(kind => (
        <Touchable
          key={kind}
          aria-label={t(`reactions.${kind}`)}
          className="items-center justify-center"
          onPress={() => sendReaction(kind)}
        >
          <ReactionDisc kind={kind} />
        </Touchable>
      ))}
      <ReactionBursts />
    </View>
  );
}
