import { coinRoutes, type Gift, type GiftSend } from '@afterglow/contract/coins';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { callApi, isApiError, isRefusal } from '#shared/api';
import { showErrorToast, showToast, triggerHaptic } from '#shared/components';
import { getCurrentUser, refreshCurrentUser, updateCurrentUser } from '#shared/session';

const SEND_TIMEOUT_MS = 10_000;

/** Sends at once or fails: a gift never waits in the outbox. The caller shows `not_enough_coins`. */
export function useSendGift(sessionId: string): UseMutationResult<GiftSend, Error, Gift> {
  const { t } = useTranslation('coins');
  // A send without a reply may have been charged, so the next attempt reuses its id.
  const [unconfirmedSendIds] = useState(() => new Map<Gift['id'], string>());

  async function sendGift({ id: giftId }: Gift): Promise<GiftSend> {
    const id = unconfirmedSendIds.get(giftId) ?? createUuid();
    unconfirmedSendIds.delete(giftId);
    try {
      const input = { params: { id: sessionId }, body: { id, giftId } };
      return await callApi(coinRoutes.sendGift, input, { timeoutMs: SEND_TIMEOUT_MS });
    } catch (error) {
      if (!isRefusal(error)) unconfirmedSendIds.set(giftId, id);
      throw error;
    }
  }

  return useMutation({
    mutationFn: sendGift,
    onMutate: () => triggerHaptic('impact'),
    onSuccess({ coinBalance }) {
      // Replies to rapid sends can arrive out of order, and the lowest balance is the latest.
      updateCurrentUser({ coinBalance: Math.min(coinBalance, getCurrentUser().coinBalance) });
    },
    onError(error) {
      void refreshCurrentUser();
      if (isApiError(error, 'not_enough_coins')) triggerHaptic('error');
      else if (isApiError(error)) showErrorToast(error);
      else showToast(t('sheet.unconfirmed'), { kind: 'error' });
    },
  });
}
