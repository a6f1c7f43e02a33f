import { newReportSchema, type ReportReason } from '@afterglow/contract/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  confirmDiscard,
  FieldError,
  Sheet,
  useSheetRoute,
  useZodForm,
} from '#shared/components';
import { translateError } from '#shared/i18n';
import { navigate, type ScreenProps } from '#shared/navigation';
import { ReasonList } from '../components/ReasonList';
import { ReportConfirmation } from '../components/ReportConfirmation';
import { ReportDetails } from '../components/ReportDetails';
import { useSubmitReport } from '../hooks/useReports';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { targetType, targetId, authorId } = route.params;
  const { t } = useTranslation(['moderation', 'common']);
  const sheet = useSheetRoute();
  const form = useZodForm(newReportSchema, { defaultValues: { targetType, targetId, note: '' } });
  const [hasReason, setHasReason] = useState(false);
  const submission = useSubmitReport();
  const sheetProps = { ...sheet.props, title: t(`titles.${targetType}`) };

  function selectReason(reason: ReportReason): void {
    form.setValue('reason', reason);
    setHasReason(true);
  }

  async function closeUnsentReport(): Promise<void> {
    if (!form.getValues('note')?.trim() || (await confirmDiscard())) sheet.close();
  }

  if (submission.isSuccess) {
    return (
      <Sheet
        {...sheetProps}
        footer={<Button label={t('common:actions.done')} onPress={sheet.close} />}
      >
        <ReportConfirmation
          isDuplicate={submission.data.isDuplicate}
          authorId={authorId}
          onBlocked={sheet.close}
          onViewReports={() => sheet.closeAndRun(() => navigate('OwnReports'))}
        />
      </Sheet>
    );
  }

  const footer = hasReason && (
    <>
      {submission.error && <FieldError message={translateError(submission.error)} />}
      <Button
        label={t('noteStep.submit')}
        isLoading={submission.isPending}
        onPress={form.handleSubmit(report => submission.mutate(report))}
      />
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      size={hasReason ? 'content' : 'tall'}
      footer={footer}
      onClose={closeUnsentReport}
    >
      {hasReason ? (
        <ReportDetails control={form.control} onChangeReason={() => setHasReason(false)} />
      ) : (
        <ReasonList onSelect={selectReason} />
      )}
    </Sheet>
  );
}
