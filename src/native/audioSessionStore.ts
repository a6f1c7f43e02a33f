import { create } from 'zustand';

/** While a call or a recording owns the audio session, players must not reconfigure it. */
export const useAudioSessionStore = create(() => ({ isCallActive: false, isRecording: false }));
