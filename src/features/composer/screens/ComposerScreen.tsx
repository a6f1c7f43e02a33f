import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, showToast, useDiscardConfirmation } from '#shared/components';
import { navigateToTab, type ScreenProps } from '#shared/navigation';
import { outbox } from '#shared/outbox';
import { DetailsStep } from '../components/DetailsStep';
import { ListeningStep } from '../components/ListeningStep';
import { MediaStep } from '../components/MediaStep';
import { RecordingStep } from '../components/RecordingStep';
import { SourceStep } from '../components/SourceStep';
import { useDraftItems } from '../hooks/useDraftItems';
import { usePostForm, type PostFormValues } from '../hooks/usePostForm';
import { postUploadHandler } from '../services/postUpload';
import { enqueuePost } from '../services/storedDrafts';

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactElement {
  const { t } = useTranslation('composer');
  const { kind, failedUploadId } = route.params;
  const [failedUpload] = useState(() =>
    outbox.getItems(postUploadHandler).find(({ id }) => id === failedUploadId),
  );
  const [isOnDetails, setIsOnDetails] = useState(false);
  const form = usePostForm(failedUpload?.payload);
  const draft = useDraftItems(failedUpload);
  const item = draft.selectedItem;

  const sharing = useMutation({
    networkMode: 'always',
    async mutationFn(values: PostFormValues) {
      await enqueuePost({ ...values, kind }, draft.items);
      if (failedUpload) await outbox.discard(failedUpload.id);
    },
    onError: () => showToast(t('saveFailed'), { kind: 'error' }),
  });
  const isQueued = sharing.isSuccess;

  // Going back from the details returns to the media, and going back from there asks first.
  usePreventRemove(isOnDetails && !isQueued, () => setIsOnDetails(sharing.isPending));
  useDiscardConfirmation(!isOnDetails && (item !== undefined || form.formState.isDirty));
  useEffect(() => {
    if (isQueued) navigateToTab('Home');
  }, [isQueued]);

  const header = (
    <ScreenHeader title={t(`kinds.${kind}.title`)} leading={isOnDetails ? 'back' : 'close'} />
  );
  const openDetails = (): void => setIsOnDetails(true);

  if (isOnDetails) {
    return (
      <DetailsStep
        items={draft.items}
        form={form}
        header={header}
        isSharing={sharing.isPending || isQueued}
        onShare={form.handleSubmit(values => sharing.mutate(values))}
      />
    );
  }
  if (kind === 'voice') {
    return item ? (
      <ListeningStep
        item={item}
        header={header}
        onDiscard={() => draft.removeItem(item)}
        onNext={openDetails}
      />
    ) : (
      <RecordingStep
        header={header}
        onRecorded={recording => draft.addItems([{ ...recording, kind: 'audio' }])}
      />
    );
  }
  return item ? (
    <MediaStep kind={kind} draft={draft} item={item} header={header} onNext={openDetails} />
  ) : (
    <SourceStep kind={kind} header={header} onPicked={draft.addItems} />
  );
}
