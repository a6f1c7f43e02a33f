import type { Language } from '@afterglow/contract/core';
import {
  MAX_NOTE_CHARACTERS,
  noteSchema,
  REPORT_REASONS,
  reportReasonSchema,
  suspensionMessageSchema,
  type Justification,
  type ReportReason,
} from '@afterglow/contract/moderation';
import { useState, type ReactElement } from 'react';
import { Field } from '../../components/Field';
import { REASON_LABELS } from '../../labels';
import { ActionDialog, type ActionDialogProps } from './ActionDialog';
import { buildSuspensionMessage } from './suspensionMessages';

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'French' };

interface JustificationDialogProps extends Omit<ActionDialogProps, 'run' | 'isValid'> {
  defaultReason?: ReportReason;
  /** Adds the message that a suspended member reads, suggested in this language. */
  suspensionLanguage?: Language;
  run: (justification: Justification, suspensionMessage: string) => Promise<unknown>;
}

export function JustificationDialog({
  defaultReason = 'other',
  suspensionLanguage,
  run,
  children,
  ...dialogProps
}: JustificationDialogProps): ReactElement {
  const [reason, setReason] = useState(defaultReason);
  const [note, setNote] = useState('');
  const [editedMessage, setEditedMessage] = useState<string | null>(null);
  const message = editedMessage ?? buildSuspensionMessage(reason, suspensionLanguage ?? 'en');
  const isNoteValid = noteSchema.safeParse(note).success;
  const isMessageValid = suspensionMessageSchema.safeParse(message).success;

  return (
    <ActionDialog
      {...dialogProps}
      isValid={isNoteValid && isMessageValid}
      run={() => run({ reason, note }, message)}
    >
      <Field label="Reason">
        {controlProps => (
          <select
            {...controlProps}
            value={reason}
            onChange={event => setReason(reportReasonSchema.parse(event.target.value))}
          >
            {REPORT_REASONS.map(value => (
              <option key={value} value={value}>
                {REASON_LABELS[value]}
              </option>
            ))}
          </select>
        )}
      </Field>
      {suspensionLanguage && (
        <Field
          label="Message to the member"
          hint={`They use Afterglow in ${LANGUAGE_NAMES[suspensionLanguage]}. Don’t name a reporter.`}
          error={isMessageValid ? null : `Write between 1 and ${MAX_NOTE_CHARACTERS} characters.`}
        >
          {controlProps => (
            <textarea
              {...controlProps}
              dir="auto"
              value={message}
              onChange={event => setEditedMessage(event.target.value)}
            />
          )}
        </Field>
      )}
      <Field
        label="Note for staff"
        hint="Optional. It appears in the audit log."
        error={isNoteValid ? null : `Write at most ${MAX_NOTE_CHARACTERS} characters.`}
      >
        {controlProps => (
          <textarea
            {...controlProps}
            dir="auto"
            value={note}
            onChange={event => setNote(event.target.value)}
          />
        )}
      </Field>
      {children}
    </ActionDialog>
  );
}
