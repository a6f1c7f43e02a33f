import type { Gift } from '@afterglow/contract/coins';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '#shared/api';
import { QueryView, Sheet, showToast, triggerHaptic } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { refreshCurrentUser } from '#shared/session';
import { useGifts } from '../hooks/useGifts';
import { useSendGift } from '../hooks/useSendGift';
import { GiftGrid, GiftGridSkeleton } from './GiftGrid';
import { GiftSheetFooter } from './GiftSheetFooter';
import { SendAgainButton } from './SendAgainButton';

interface GiftSheetProps {
  sessionId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Mount it in a view that fills the room: after a gift, it floats a button there. */
export function GiftSheet({ sessionId, isVisible, onClose }: GiftSheetProps): ReactElement {
  const { t } = useTranslation('coins');
  const navigation = useAppNavigation();
  const giftsQuery = useGifts();
  const sendMutation = useSendGift(sessionId);
  const [chosenGift, setChosenGift] = useState<Gift>();
  const [repeatableGift, setRepeatableGift] = useState<Gift | null>(null);
  // The sheet is a modal, so it hides while the wallet is open and returns with its selection.
  const [isHiddenForWallet, setIsHiddenForWallet] = useState(false);
  const selectedGift = chosenGift ?? giftsQuery.data?.[0];

  useFocusEffect(useCallback(() => setIsHiddenForWallet(false), []));
  const clearRepeatableGift = useCallback(() => setRepeatableGift(null), []);

  useEffect(() => {
    if (!isVisible) return;
    clearRepeatableGift();
    // Gifts sent from another device change the balance without an event.
    void refreshCurrentUser();
  }, [clearRepeatableGift, isVisible]);

  function openWallet(): void {
    sendMutation.reset();
    navigation.navigate('Wallet', { requiredCoins: selectedGift?.coinPrice ?? 0 });
  }

  function selectGift(gift: Gift): void {
    if (sendMutation.isPending) return;
    triggerHaptic('selection');
    sendMutation.reset();
    setChosenGift(gift);
  }

  function sendGift(gift: Gift): void {
    sendMutation.mutate(gift, {
      onSuccess() {
        setRepeatableGift(gift);
        onClose();
      },
    });
  }

  function repeatGift(gift: Gift): void {
    sendMutation.mutate(gift, {
      onError(error) {
        if (!isApiError(error, 'not_enough_coins')) return;
        clearRepeatableGift();
        const action = { label: t('sheet.buy'), onPress: openWallet };
        showToast(t('errors.not_enough_coins'), { kind: 'error', action });
      },
    });
  }

  return (
    <>
      {repeatableGift && (
        <SendAgainButton
          gift={repeatableGift}
          onPress={() => repeatGift(repeatableGift)}
          onTimeout={clearRepeatableGift}
        />
      )}
      <Sheet
        title={t('sheet.title')}
        isVisible={isVisible && !isHiddenForWallet}
        onClose={onClose}
        onClosed={() => isHiddenForWallet && openWallet()}
        footer={
          <GiftSheetFooter
            selectedGift={selectedGift}
            isSending={sendMutation.isPending}
            isBalanceInsufficient={isApiError(sendMutation.error, 'not_enough_coins')}
            onSend={sendGift}
            onBuy={() => setIsHiddenForWallet(true)}
          />
        }
      >
        <QueryView query={giftsQuery} skeleton={<GiftGridSkeleton />} isCompact>
          {gifts => (
            <GiftGrid gifts={gifts} selectedGiftId={selectedGift?.id} onSelect={selectGift} />
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
