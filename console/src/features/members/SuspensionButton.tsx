import { consoleRoutes, type MemberRecord } from '@afterglow/contract/moderation';
import { Ban, UserCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { callApi } from '../../api/client';
import { ActionDialog } from '../actions/ActionDialog';
import { buildSuspensionText } from '../actions/actionTexts';
import { DialogButton } from '../actions/DialogButton';
import { JustificationDialog } from '../actions/JustificationDialog';

/** Suspends or reinstates, whichever applies. The keys close a dialog that no longer applies. */
export function SuspensionButton({ member }: { member: MemberRecord }): ReactElement | null {
  const { id, handle, language, isStaff, suspendedAt } = member;
  if (suspendedAt) {
    return (
      <DialogButton
        key="reinstate"
        icon={UserCheck}
        renderDialog={onClose => (
          <ActionDialog
            label={`Reinstate @${handle}`}
            description="They can use Afterglow again. Content that was hidden separately stays hidden."
            successMessage={`@${handle} reinstated`}
            run={() => callApi(consoleRoutes.reinstateMember, { params: { id } })}
            onClose={onClose}
          />
        )}
      >
        Reinstate
      </DialogButton>
    );
  }
  if (isStaff) return null;
  return (
    <DialogButton
      key="suspend"
      variant="danger"
      icon={Ban}
      renderDialog={onClose => (
        <JustificationDialog
          {...buildSuspensionText(handle)}
          suspensionLanguage={language}
          run={(justification, suspensionMessage) =>
            callApi(consoleRoutes.suspendMember, {
              params: { id },
              body: { ...justification, suspensionMessage },
            })
          }
          onClose={onClose}
        />
      )}
    >
      Suspend
    </DialogButton>
  );
}
