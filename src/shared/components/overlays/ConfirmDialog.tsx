import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { SheetModal } from './SheetModal';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClosed: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClosed,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  return (
    <SheetModal
      title={title}
      isVisible={status === 'open'}
      onClose={() => setStatus('cancelled')}
      onClosed={() => onClosed(status === 'confirmed')}
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      <View className="gap-3 pt-6">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'gradient'}
          onPress={() => setStatus('confirmed')}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="glass"
          onPress={() => setStatus('cancelled')}
        />
      </View>
    </SheetModal>
  );
}
