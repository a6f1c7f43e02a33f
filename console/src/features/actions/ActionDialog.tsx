import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { describeError } from '../../api/client';
import { useAction, type ActionOptions } from '../../api/hooks';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FormError } from '../../components/FormError';

export interface ActionDialogProps extends ActionOptions {
  /** The dialog's heading and the label of its confirm button. */
  label: string;
  description: string;
  isValid?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

function submitOnModifiedEnter(event: KeyboardEvent<HTMLFormElement>): void {
  if (event.key !== 'Enter' || !(event.metaKey || event.ctrlKey)) return;
  event.preventDefault();
  event.currentTarget.requestSubmit();
}

/** Confirms a staff action. After a failure it stays open, with its fields as they were. */
export function ActionDialog(props: ActionDialogProps): ReactElement {
  const { label, description, run, successMessage, isValid = true, onClose, children } = props;
  function handleSuccess(): void {
    onClose();
    props.onSuccess?.();
  }
  const action = useAction(
    { run, successMessage, onSuccess: handleSuccess },
    { shouldToastError: false },
  );

  return (
    <Dialog label={label} isForm onClose={onClose}>
      <form
        className="flex flex-col gap-4 p-6"
        onKeyDown={submitOnModifiedEnter}
        onSubmit={event => {
          event.preventDefault();
          if (isValid && !action.isPending) action.mutate();
        }}
      >
        <div>
          <h2 className="font-display text-lg font-bold">{label}</h2>
          <p className="user-text text-secondary">{description}</p>
        </div>
        {children}
        <FormError message={action.error && describeError(action.error)} />
        <div className="flex flex-wrap justify-end gap-2 pt-1">
          <Button variant="plain" onClick={onClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            variant="primary"
            data-autofocus
            disabled={!isValid}
            isLoading={action.isPending}
          >
            {label}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
