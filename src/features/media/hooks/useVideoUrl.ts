import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

const STALL_TIMEOUT_MS = 2500;
const SLOW_LINK_DURATION_MS = 120_000;
const SLOW_CELLULAR_GENERATIONS: unknown[] = ['2g', '3g'];

const link = { isSlowCellular: false, slowUntilMs: 0 };

function recordNetworkType(state: NetInfoState): void {
  link.isSlowCellular =
    state.type === 'cellular' &&
    SLOW_CELLULAR_GENERATIONS.includes(state.details.cellularGeneration);
}

/** Caches the network type, so that a player picks its rendition on its first render. */
export function NetworkTypeObserver(): null {
  useEffect(() => NetInfo.addEventListener(recordNetworkType), []);
  return null;
}

/**
 * Picks the 360p URL on a slow link, and switches to it after a long stall. Later values of `url`
 * are ignored, because a new signature would restart playback.
 */
export function useVideoUrl(url: string, lowUrl: string | null, isStalled: boolean): string {
  const [selection, setSelection] = useState(() => {
    const isSlow = link.isSlowCellular || Date.now() < link.slowUntilMs;
    return isSlow && lowUrl ? { url: lowUrl, isLow: true } : { url, isLow: false };
  });

  useEffect(() => {
    if (!isStalled || !lowUrl) return;
    const stallTimer = setTimeout(() => {
      link.slowUntilMs = Date.now() + SLOW_LINK_DURATION_MS;
      setSelection(current => (current.isLow ? current : { url: lowUrl, isLow: true }));
    }, STALL_TIMEOUT_MS);
    return () => clearTimeout(stallTimer);
  }, [isStalled, lowUrl]);

  return selection.url;
}
