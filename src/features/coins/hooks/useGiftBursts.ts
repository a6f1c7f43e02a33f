import type { GiftLiveEvents } from '@afterglow/contract/coins';
import { getLiveTopic } from '@afterglow/contract/live';
import { useCallback, useState } from 'react';
import { useCurrentUser } from '#shared/session';
import { useChannel } from '#shared/socket';
import { advanceQueue, enqueueGift, type GiftBurst } from '../services/burstQueue';

interface GiftBursts {
  bursts: GiftBurst[];
  finishPlayingBurst: () => void;
}

export function useGiftBursts(sessionId: string): GiftBursts {
  const viewerId = useCurrentUser().id;
  const [bursts, setBursts] = useState<GiftBurst[]>([]);

  useChannel<GiftLiveEvents>(getLiveTopic(sessionId), {
    events: {
      'live:gift': ({ items }) => {
        const nowMs = Date.now();
        setBursts(current =>
          items.reduce((queue, item) => enqueueGift(queue, item, viewerId, nowMs), current),
        );
      },
    },
  });

  const finishPlayingBurst = useCallback(() => {
    const nowMs = Date.now();
    setBursts(queue => advanceQueue(queue, nowMs));
  }, []);

  return { bursts, finishPlayingBurst };
}
