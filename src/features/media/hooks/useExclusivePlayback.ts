import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import { requestPlayback, usePlaybackStore } from '../store/playbackStore';
import { useIsForeground } from './useIsForeground';

interface PlaybackOptions {
  isSilent?: boolean;
  /** Called when playback stops although it is still requested. */
  onInterrupted?: () => void;
}

/** True while this player is the latest to request playback and its screen is in front. */
export function useExclusivePlayback(
  isRequested: boolean,
  { isSilent = false, onInterrupted }: PlaybackOptions = {},
): boolean {
  const playerId = useId();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isEligible = isRequested && isFocused && isForeground;
  const isPlaying =
    usePlaybackStore(({ playerIds }) => playerIds.at(-1) === playerId) && isEligible;

  useEffect(() => {
    if (isEligible) return requestPlayback(playerId, isSilent);
  }, [isEligible, isSilent, playerId]);

  const wasPlayingRef = useRef(false);
  const handleStop = useEffectEvent(() => {
    if (isRequested) onInterrupted?.();
  });
  useEffect(() => {
    if (wasPlayingRef.current && !isPlaying) handleStop();
    wasPlayingRef.current = isPlaying;
  }, [isPlaying]);

  return isPlaying;
}
