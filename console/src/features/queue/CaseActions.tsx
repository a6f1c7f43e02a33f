import { consoleRoutes, type CaseDetail } from '@afterglow/contract/moderation';
import { Ban, Check, EyeOff, X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { callApi } from '../../api/client';
import { useAction, type ActionOptions } from '../../api/hooks';
import { Button } from '../../components/Button';
import { Timestamp } from '../../components/Timestamp';
import { STATE_LABELS } from '../../labels';
import { ActionDialog } from '../actions/ActionDialog';
import { REMOVAL_TEXTS } from '../actions/actionTexts';
import { RemoveButton } from '../actions/RemoveButton';
import { RestoreButton } from '../actions/RestoreButton';
import { SuspensionButton } from '../members/SuspensionButton';
import { findDefaultReason, findRemovableTarget, findRestorableTarget } from './caseRules';
import { UpholdDialog, type UpholdMode } from './UpholdDialog';

interface CaseActionsProps {
  detail: CaseDetail;
  onDecided: () => void;
}

/** Dismisses at once, except that an urgent case asks first. */
function DismissButton({ detail, onDecided }: CaseActionsProps): ReactElement {
  const { id, number, reportCount, priority } = detail;
  const [isConfirming, setIsConfirming] = useState(false);
  const actionOptions: ActionOptions = {
    run: () =>
      callApi(consoleRoutes.decideCase, {
        params: { id },
        body: { state: 'dismissed', reportCount },
      }),
    successMessage: `Case #${number} dismissed`,
    onSuccess: onDecided,
  };
  const dismissal = useAction(actionOptions);
  return (
    <>
      <Button
        icon={X}
        shortcut="d"
        isLoading={dismissal.isPending}
        onClick={() => (priority === 'urgent' ? setIsConfirming(true) : dismissal.mutate())}
      >
        Dismiss
      </Button>
      {isConfirming && (
        <ActionDialog
          {...actionOptions}
          label="Dismiss urgent case"
          description="The reporters are told that no standard was broken, and the copy of the content is erased."
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function DecidedCaseActions({ detail }: { detail: CaseDetail }): ReactElement {
  const { state, decidedBy, decidedAt, authorRecord } = detail;
  const removableTarget = findRemovableTarget(detail);
  return (
    <>
      <p role="status" className="order-last ml-auto text-secondary">
        {STATE_LABELS[state]} by <bdi>{decidedBy?.name ?? 'a former moderator'}</bdi> ·{' '}
        {decidedAt && <Timestamp value={decidedAt} />}
      </p>
      {removableTarget && (
        <RemoveButton target={removableTarget} defaultReason={findDefaultReason(detail)} />
      )}
      {authorRecord && <SuspensionButton member={authorRecord} />}
    </>
  );
}

export function CaseActions({ detail, onDecided }: CaseActionsProps): ReactElement {
  const [upholdMode, setUpholdMode] = useState<UpholdMode | null>(null);
  const { state, authorRecord } = detail;
  const removableTarget = findRemovableTarget(detail);
  const restorableTarget = findRestorableTarget(detail);
  const canSuspend = authorRecord && !authorRecord.suspendedAt && !authorRecord.isStaff;

  return (
    <footer className="flex shrink-0 flex-wrap items-center gap-2 border-t bg-surface-low px-6 py-3">
      {restorableTarget && <RestoreButton target={restorableTarget} shortcut="r" />}
      {state === 'open' ? (
        <>
          {removableTarget && (
            <Button
              variant="primary"
              icon={EyeOff}
              shortcut="h"
              onClick={() => setUpholdMode('remove')}
            >
              {REMOVAL_TEXTS[removableTarget.targetType].label}
            </Button>
          )}
          {canSuspend && (
            <Button
              variant="danger"
              icon={Ban}
              shortcut="s"
              onClick={() => setUpholdMode('suspend')}
            >
              Suspend
            </Button>
          )}
          <Button
            variant="plain"
            icon={Check}
            shortcut="u"
            className="mr-auto"
            onClick={() => setUpholdMode('record')}
          >
            Uphold only
          </Button>
          <DismissButton detail={detail} onDecided={onDecided} />
        </>
      ) : (
        <DecidedCaseActions detail={detail} />
      )}
      {upholdMode && (
        <UpholdDialog
          detail={detail}
          mode={upholdMode}
          onDecided={onDecided}
          onClose={() => setUpholdMode(null)}
        />
      )}
    </footer>
  );
}
