import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, showActionSheet, Text } from '#shared/components';
import type { DraftItems } from '../hooks/useDraftItems';
import type { DraftItem } from '../services/draft';

/** Overlays the preview. Its menu also reorders items for those who cannot drag. */
export function ItemActions({ draft, item }: { draft: DraftItems; item: DraftItem }): ReactElement {
  const { t } = useTranslation(['composer', 'common']);
  const position = draft.items.indexOf(item) + 1;
  const itemCount = draft.items.length;

  function showMenu(): void {
    showActionSheet({
      actions: [
        position > 1 && {
          label: t('items.moveEarlier'),
          icon: 'arrow-back',
          onPress: () => draft.shiftItem(item, -1),
        },
        position < itemCount && {
          label: t('items.moveLater'),
          icon: 'arrow-forward',
          onPress: () => draft.shiftItem(item, 1),
        },
        {
          label: t('common:actions.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => draft.removeItem(item),
        },
      ],
    });
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 flex-row items-center py-1 pl-3 pr-1"
    >
      {itemCount > 1 && (
        <View aria-hidden className="rounded-full bg-scrim px-2.5 py-1">
          <Text variant="small" color="white">
            {position}/{itemCount}
          </Text>
        </View>
      )}
      <IconButton
        icon={itemCount > 1 ? 'ellipsis-horizontal' : 'trash-outline'}
        label={t(itemCount > 1 ? 'items.menu' : 'common:actions.remove')}
        variant="scrim"
        size="small"
        className="ml-auto"
        onPress={showMenu}
      />
    </View>
  );
}
