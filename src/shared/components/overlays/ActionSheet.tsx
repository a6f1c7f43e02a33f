import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../controls/ListRow';
import type { RowLabelProps } from '../controls/RowLabel';
import { SheetModal } from './SheetModal';
import { useSheet, type SheetController } from './useSheet';

export interface SheetAction extends RowLabelProps {
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

export interface ActionSheetOptions {
  title?: string;
  /** Falsy entries are skipped, which allows `canPin && { … }`. */
  actions: (SheetAction | false | null | undefined)[];
  /** Content above the actions, such as a row of reactions. */
  renderHeader?: (sheet: SheetController) => ReactNode;
}

export function ActionSheet({
  title,
  actions,
  renderHeader,
  onClosed,
}: ActionSheetOptions & { onClosed: () => void }): ReactElement {
  const sheet = useSheet({ isInitiallyVisible: true, onClosed });
  return (
    <SheetModal title={title} {...sheet.props}>
      {renderHeader?.(sheet)}
      {actions.map(
        action =>
          action && (
            <ListRow
              key={action.label}
              {...action}
              trailing={null}
              onPress={() => sheet.closeAndRun(action.onPress)}
            />
          ),
      )}
    </SheetModal>
  );
}
