import type { MessagePreview } from '@afterglow/contract/chat';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Sheet, Text, Touchable, useSheet } from '#shared/components';
import { setMessagePinned } from '../services/messageMenu';
import { getPreviewText } from '../services/previewText';
import { Quote } from './Quote';

interface PinnedBannerProps {
  pins: MessagePreview[];
  canUnpin: boolean;
  onOpen: (messageId: string) => void;
}

/** Shows one pin at a time. A press jumps to it and moves on to the next. */
export function PinnedBanner({ pins, canUnpin, onOpen }: PinnedBannerProps): ReactElement {
  const { t } = useTranslation('chat');
  const sheet = useSheet();
  const [selection, setSelection] = useState({ newestPinId: '', index: 0 });
  const newestPinId = pins[0]?.id ?? '';
  const pinIndex = selection.newestPinId === newestPinId ? selection.index % pins.length : 0;
  const currentPin = pins[pinIndex];

  function unpinMessage(messageId: string): void {
    setMessagePinned(messageId, false);
    if (pins.length === 1) sheet.close();
  }

  return (
    <>
      {currentPin && (
        <View className="mx-3 mb-1 flex-row items-center rounded-field bg-surface-low">
          <Touchable
            className="flex-1 flex-row gap-2 py-2 pl-3"
            onPress={() => {
              onOpen(currentPin.id);
              setSelection({ newestPinId, index: pinIndex + 1 });
            }}
          >
            <View className="w-[3px] gap-0.5">
              {pins.map(({ id }) => (
                <View
                  key={id}
                  className={clsx(
                    'flex-1 rounded-full',
                    id === currentPin.id ? 'bg-accent' : 'bg-outline',
                  )}
                />
              ))}
            </View>
            <View className="flex-1">
              <Text variant="label" color="accent" numberOfLines={1}>
                {t('pins.banner', { count: pins.length, position: pinIndex + 1 })}
              </Text>
              <Text variant="caption" numberOfLines={1} className="text-left">
                {getPreviewText(currentPin)}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon="list"
            label={t('pins.showAll')}
            color="secondary"
            onPress={sheet.open}
          />
        </View>
      )}
      <Sheet title={t('pins.title')} {...sheet.props}>
        {pins.map(pin => (
          <View key={pin.id} className="flex-row items-center">
            <Touchable
              className="flex-1 py-3"
              onPress={() => sheet.closeAndRun(() => onOpen(pin.id))}
            >
              <Quote title={pin.author.displayName} text={getPreviewText(pin)} />
            </Touchable>
            {canUnpin && (
              <IconButton
                icon="remove-circle-outline"
                label={t('actions.unpin')}
                color="secondary"
                onPress={() => unpinMessage(pin.id)}
              />
            )}
          </View>
        ))}
      </Sheet>
    </>
  );
}
