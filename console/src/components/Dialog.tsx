import type { ReactElement, ReactNode } from 'react';
import { useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

interface DialogProps {
  label: string;
  /** Ignores clicks on the backdrop, so that a stray one loses no typed text. */
  isForm?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Modal while mounted. It focuses the descendant with `data-autofocus`, or else the first control. */
export function Dialog({ label, isForm, onClose, children }: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    // Closing before removal returns the focus to the element that opened the dialog.
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog
      ref={dialogRef}
      aria-label={label}
      onClose={onClose}
      onClick={event => {
        if (!isForm && event.target === event.currentTarget) onClose();
      }}
      className="mt-[12vh] max-h-[80vh] w-[32rem] rounded-2xl border border-glass-strong bg-surface text-foreground shadow-2xl backdrop:bg-scrim"
    >
      {children}
    </dialog>,
    document.body,
  );
}
