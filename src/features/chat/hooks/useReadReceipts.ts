import { chatRoutes } from '@afterglow/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { callApi } from '#shared/api';

const REPORT_INTERVAL_MS = 750;

interface ReadProgress {
  isLive: boolean;
  /** The highest sequence that the list has displayed. */
  displayedSequence: number;
  /** The server's value at the last synchronization. */
  readSequence: number;
}

/** Marks displayed messages as read, while the screen is focused and the app is active. */
export function useReadReceipts(
  conversationId: string,
  { isLive, displayedSequence, readSequence }: ReadProgress,
): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isReading = isLive && isScreenFocused && isAppActive;
  const reportedSequenceRef = useRef(0);

  const reportReadSequence = useEffectEvent(() => {
    if (displayedSequence <= Math.max(readSequence, reportedSequenceRef.current)) return;
    reportedSequenceRef.current = displayedSequence;
    callApi(chatRoutes.markConversationRead, {
      params: { id: conversationId },
      body: { sequence: displayedSequence },
    }).catch(() => {
      reportedSequenceRef.current = 0;
    });
  });

  useEffect(() => {
    if (!isReading) return undefined;
    const timer = setInterval(() => reportReadSequence(), REPORT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      reportReadSequence();
    };
  }, [isReading]);
}
