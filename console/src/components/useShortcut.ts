import { useHotkeys } from 'react-hotkeys-hook';

const DISABLED_STORAGE_KEY = 'afterglow-console:shortcutsDisabled';

export function areShortcutsEnabled(): boolean {
  return localStorage.getItem(DISABLED_STORAGE_KEY) !== 'true';
}

/** Speech input types single characters by accident, so WCAG 2.1.4 requires this switch. */
export function setShortcutsEnabled(isEnabled: boolean): void {
  localStorage.setItem(DISABLED_STORAGE_KEY, String(!isEnabled));
}

// A key that is held down must not decide one case after another.
function shouldIgnoreEvent({ repeat, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  const isDialogOpen = document.querySelector('dialog[open]') !== null;
  return repeat || ctrlKey || metaKey || altKey || isDialogOpen || !areShortcutsEnabled();
}

/** Binds the character `key` on any keyboard layout, outside form fields and dialogs. */
export function useShortcut(key: string | undefined, onPress: () => void): void {
  useHotkeys(key ?? '', () => onPress(), {
    enabled: key !== undefined,
    useKey: true,
    ignoreModifiers: true,
    preventDefault: true,
    ignoreEventWhen: shouldIgnoreEvent,
  });
}
