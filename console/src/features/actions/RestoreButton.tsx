import { consoleRoutes, type RestorableTarget } from '@afterglow/contract/moderation';
import { RotateCcw } from 'lucide-react';
import type { ReactElement } from 'react';
import { callApi } from '../../api/client';
import { CONTENT_LABELS } from '../../labels';
import { ActionDialog } from './ActionDialog';
import { DialogButton } from './DialogButton';

export function RestoreButton({
  target,
  shortcut,
}: {
  target: RestorableTarget;
  shortcut?: string;
}): ReactElement {
  const noun = CONTENT_LABELS[target.targetType];
  const isHub = target.targetType === 'hub';
  const label = isHub ? 'Reopen hub' : `Restore ${noun.toLowerCase()}`;
  return (
    <DialogButton
      icon={RotateCcw}
      shortcut={shortcut}
      renderDialog={onClose => (
        <ActionDialog
          label={label}
          description={`Members see it again at once, and its ${isHub ? 'owner' : 'author'} is told.`}
          successMessage={isHub ? 'Hub reopened' : `${noun} restored`}
          run={() => callApi(consoleRoutes.restoreTarget, { params: target })}
          onClose={onClose}
        />
      )}
    >
      {label}
    </DialogButton>
  );
}
