import {
  consoleRoutes,
  type RemovableTarget,
  type ReportReason,
} from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { callApi } from '../../api/client';
import type { ButtonProps } from '../../components/Button';
import { REMOVAL_TEXTS } from './actionTexts';
import { DialogButton } from './DialogButton';
import { JustificationDialog } from './JustificationDialog';

interface RemoveButtonProps extends Pick<ButtonProps, 'variant' | 'shortcut'> {
  target: RemovableTarget;
  defaultReason?: ReportReason;
}

/** Removes a target without deciding a case. */
export function RemoveButton({
  target,
  defaultReason,
  ...buttonProps
}: RemoveButtonProps): ReactElement {
  const text = REMOVAL_TEXTS[target.targetType];
  return (
    <DialogButton
      {...buttonProps}
      renderDialog={onClose => (
        <JustificationDialog
          {...text}
          defaultReason={defaultReason}
          run={body => callApi(consoleRoutes.removeTarget, { params: target, body })}
          onClose={onClose}
        />
      )}
    >
      {text.label}
    </DialogButton>
  );
}
