import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { i18n } from '#shared/i18n';
import { confirmAction } from '../overlays/dialogs';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('discardChanges.title'),
    message: i18n.t('discardChanges.message'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('discardChanges.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the back control, the back gesture or Android's back button removes the screen. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
