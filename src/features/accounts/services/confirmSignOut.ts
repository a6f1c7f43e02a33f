import { confirmAction } from '#shared/components';
import { i18n } from '#shared/i18n';
import { outbox } from '#shared/outbox';
import { signOut } from '#shared/session';

/** Asks first, with a warning when signing out would delete unsent writes. */
export async function confirmSignOut(): Promise<void> {
  const unsentCount = outbox.getItems().length;
  const isConfirmed = await confirmAction({
    title: i18n.t('accounts:signOut.title'),
    message:
      unsentCount > 0
        ? i18n.t('accounts:signOut.unsentWarning', { count: unsentCount })
        : i18n.t('accounts:signOut.message'),
    confirmLabel: i18n.t('accounts:signOut.action'),
    isDestructive: true,
  });
  if (isConfirmed) await signOut();
}
