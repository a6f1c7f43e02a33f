import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ActionSheet, type ActionSheetOptions } from './ActionSheet';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { useOverlayStore } from './overlayStore';

// A new key stops a dialog from inheriting the state of the one that opened it.
let nextDialogKey = 0;

/** Returns false when a dialog is already open, as happens on a double tap. */
function openDialog(dialog: ReactElement): boolean {
  if (useOverlayStore.getState().dialog) return false;
  Keyboard.dismiss();
  useOverlayStore.setState({ dialog });
  return true;
}

function removeDialog(): void {
  useOverlayStore.setState({ dialog: null });
}

/** Resolves with the user's answer once the dialog has closed. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return new Promise(resolve => {
    function handleClosed(isConfirmed: boolean): void {
      removeDialog();
      resolve(isConfirmed);
    }
    const isOpened = openDialog(
      <ConfirmDialog key={nextDialogKey++} {...options} onClosed={handleClosed} />,
    );
    if (!isOpened) resolve(false);
  });
}

export function showActionSheet(options: ActionSheetOptions): void {
  openDialog(<ActionSheet key={nextDialogKey++} {...options} onClosed={removeDialog} />);
}
