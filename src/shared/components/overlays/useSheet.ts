import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

export interface SheetController {
  open: () => void;
  close: () => void;
  /** Runs `action` once the sheet has closed. iOS ignores a modal or picker opened earlier. */
  closeAndRun: (action: () => void) => void;
  props: { isVisible: boolean; onClose: () => void; onClosed: () => void; isRoute?: boolean };
}

interface SheetOptions {
  isInitiallyVisible?: boolean;
  /** Runs after every close, before the action passed to `closeAndRun`. */
  onClosed?: () => void;
}

export function useSheet({
  isInitiallyVisible = false,
  onClosed,
}: SheetOptions = {}): SheetController {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const pendingActionRef = useRef<(() => void) | null>(null);

  const open = useCallback(() => setIsVisible(true), []);
  const close = useCallback(() => setIsVisible(false), []);
  const closeAndRun = useCallback((action: () => void) => {
    pendingActionRef.current = action;
    setIsVisible(false);
  }, []);

  function handleClosed(): void {
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    onClosed?.();
    pendingAction?.();
  }

  return { open, close, closeAndRun, props: { isVisible, onClose: close, onClosed: handleClosed } };
}

/** For a screen with the `sheet` presentation. Closing the sheet removes the screen. */
export function useSheetRoute(): SheetController {
  const { goBack } = useNavigation();
  const sheet = useSheet({ isInitiallyVisible: true, onClosed: goBack });
  return { ...sheet, props: { ...sheet.props, isRoute: true } };
}
