import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { durations } from '#shared/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { removeToast, type ToastMessage } from './toastStore';

// A toast that waited for a sheet to close still gets time to be read.
const MIN_VISIBILITY_MS = 1500;
// Keeps the controls in the screen's header reachable.
const TOP_OFFSET = 60;

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: 'accent' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

function renderToast({ props }: ToastConfigParams<ToastMessage>): ReactElement {
  const { message, kind = 'success', action } = props;
  return (
    <View
      role="alert"
      className="mx-4 min-h-12 max-w-[92%] flex-row items-center gap-3 rounded-card border border-glass-strong bg-surface-highest px-4"
    >
      <Icon size={20} {...TOAST_ICONS[kind]} />
      <Text variant="label" className="shrink py-3">
        {message}
      </Text>
      {action && (
        <Touchable
          className="items-center justify-center"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library renders its default type, `success`, until the first call to `show`.
const TOAST_CONFIG: ToastConfig = { success: () => null, message: renderToast };

export function ToastPresenter({ toast }: { toast: ToastMessage }): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Toast.show({
      type: 'message',
      props: toast,
      visibilityTime: Math.max(MIN_VISIBILITY_MS, toast.expiresAtMs - Date.now()),
      onHide: () => setTimeout(() => removeToast(toast), durations.slow),
    });
  }, [toast]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}
