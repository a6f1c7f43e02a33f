import { consoleRoutes, type CaseDetail, type Justification } from '@afterglow/contract/moderation';
import { useState, type ReactElement } from 'react';
import { callApi } from '../../api/client';
import { buildSuspensionText, REMOVAL_TEXTS, type ActionText } from '../actions/actionTexts';
import { JustificationDialog } from '../actions/JustificationDialog';
import { findDefaultReason, findRemovableTarget } from './caseRules';

export type UpholdMode = 'remove' | 'suspend' | 'record';

const RECORD_TEXT: ActionText = {
  label: 'Uphold report',
  description: 'The violation goes on record and the reporters are told. Nothing is removed.',
  successMessage: 'Report upheld',
};

interface UpholdDialogProps {
  detail: CaseDetail;
  mode: UpholdMode;
  onDecided: () => void;
  onClose: () => void;
}

export function UpholdDialog({
  detail,
  mode,
  onDecided,
  onClose,
}: UpholdDialogProps): ReactElement {
  // Fixed on opening, so that a refetch cannot change what the moderator is confirming.
  const [removableTarget] = useState(findRemovableTarget(detail));
  const removalText =
    removableTarget && mode !== 'record' ? REMOVAL_TEXTS[removableTarget.targetType] : null;
  const [shouldRemoveTarget, setShouldRemoveTarget] = useState(removalText !== null);
  const suspendedMember = mode === 'suspend' ? detail.authorRecord : null;
  const text = suspendedMember
    ? buildSuspensionText(suspendedMember.handle)
    : (removalText ?? RECORD_TEXT);

  function submitDecision(justification: Justification, message: string): Promise<void> {
    const suspensionMessage = suspendedMember ? message : undefined;
    return callApi(consoleRoutes.decideCase, {
      params: { id: detail.id },
      body: { state: 'actioned', ...justification, shouldRemoveTarget, suspensionMessage },
    });
  }

  return (
    <JustificationDialog
      {...text}
      defaultReason={findDefaultReason(detail)}
      suspensionLanguage={suspendedMember?.language}
      run={submitDecision}
      onSuccess={onDecided}
      onClose={onClose}
    >
      {suspendedMember && removalText && (
        <label className="flex items-center gap-2">
          <input
            type="checkbox"
            checked={shouldRemoveTarget}
            onChange={event => setShouldRemoveTarget(event.target.checked)}
          />
          {removalText.label} as well
        </label>
      )}
    </JustificationDialog>
  );
}
