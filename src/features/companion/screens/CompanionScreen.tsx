import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  confirmAction,
  IconButton,
  Screen,
  ScreenHeader,
  Sheet,
  showActionSheet,
  Text,
  useSheet,
} from '#shared/components';
import { CompanionComposer } from '../components/CompanionComposer';
import { Conversation } from '../components/Conversation';
import { CrisisSupport } from '../components/CrisisSupport';
import { WispAvatar } from '../components/WispAvatar';
import {
  useClearCompanionHistory,
  useCompanionMessages,
  useCompanionStatus,
} from '../hooks/useCompanion';
import { useSendCompanionMessage } from '../hooks/useSendCompanionMessage';

export function CompanionScreen(): ReactElement {
  const { t } = useTranslation(['companion', 'common']);
  const status = useCompanionStatus();
  const hasHistory = useCompanionMessages().items.length > 0;
  const clearHistory = useClearCompanionHistory();
  const { sendMessage, pendingMessage } = useSendCompanionMessage();
  const supportSheet = useSheet();

  async function confirmClearHistory(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.action'),
      isDestructive: true,
    });
    if (isConfirmed) clearHistory.mutate();
  }

  function showMenu(): void {
    showActionSheet({
      actions: [
        { label: t('crisis.menuLabel'), icon: 'heart-outline', onPress: supportSheet.open },
        hasHistory && {
          label: t('clear.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmClearHistory,
        },
      ],
    });
  }

  const header = (
    <ScreenHeader
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:actions.more')}
          onPress={showMenu}
        />
      }
    >
      <View className="flex-row items-center gap-2">
        <WispAvatar size={44} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {t('name')}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {status ? t('remaining', { count: status.remainingCount }) : t('role')}
          </Text>
        </View>
      </View>
    </ScreenHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        <View className="gap-2 px-gutter">
          <CompanionComposer isSending={Boolean(pendingMessage)} onSend={sendMessage} />
        </View>
      }
    >
      <Conversation pendingMessage={pendingMessage} />
      <Sheet {...supportSheet.props} title={t('crisis.title')}>
        <CrisisSupport />
      </Sheet>
    </Screen>
  );
}
