import type { ReactElement } from 'react';
import { OverlayHost } from './OverlayHost';
import { SheetModal, type SheetProps } from './SheetModal';

/** A bottom sheet above which toasts and dialogs stay visible. */
export function Sheet(props: SheetProps): ReactElement {
  return <SheetModal {...props} overlay={<OverlayHost isClosing={!props.isVisible} />} />;
}
