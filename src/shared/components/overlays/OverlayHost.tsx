import { useEffect, useId, type ReactElement } from 'react';
import { registerHost, useOverlayStore } from './overlayStore';
import { ToastPresenter } from './ToastPresenter';
import { useToastStore } from './toastStore';

/**
 * Presents toasts and imperative dialogs. The app mounts one and every open sheet adds its own,
 * because a native modal covers the views outside it and iOS presents a second modal only from
 * inside the first. While the topmost host `isClosing`, overlays wait for the host below it.
 */
export function OverlayHost({ isClosing = false }: { isClosing?: boolean }): ReactElement | null {
  const hostId = useId();
  const isTopmost = useOverlayStore(({ hostIds }) => hostIds[hostIds.length - 1] === hostId);
  const dialog = useOverlayStore(state => state.dialog);
  const toast = useToastStore(state => state.toast);

  useEffect(() => registerHost(hostId), [hostId]);

  if (!isTopmost || isClosing) return null;
  return (
    <>
      {dialog}
      {toast && <ToastPresenter toast={toast} />}
    </>
  );
}
