import { create } from 'zustand';

/** The players that request playback. Only the last one plays. */
export const usePlaybackStore = create<{ playerIds: string[] }>(() => ({ playerIds: [] }));

/** Returns a function that withdraws the request. A silent player never interrupts another. */
export function requestPlayback(playerId: string, isSilent: boolean): () => void {
  usePlaybackStore.setState(({ playerIds }) => ({
    playerIds: isSilent ? [playerId, ...playerIds] : [...playerIds, playerId],
  }));
  return () =>
    usePlaybackStore.setState(({ playerIds }) => ({
      playerIds: playerIds.filter(id => id !== playerId),
    }));
}
