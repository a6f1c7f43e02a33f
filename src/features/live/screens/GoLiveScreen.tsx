import { liveSetupSchema, MAX_LIVE_TITLE_CHARACTERS } from '@afterglow/contract/live';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  FormField,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
  useDiscardConfirmation,
  useZodForm,
} from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import type { ScreenProps } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { HubField } from '../components/setup/HubField';
import { SetupPreview } from '../components/setup/SetupPreview';
import { StartTimeField } from '../components/setup/StartTimeField';
import { useCameraPreview } from '../hooks/useCameraPreview';
import { useCreateLive } from '../hooks/useCreateLive';
import { useRoomStore } from '../store/roomStore';

const MODES = ['video', 'audio'] as const;

export function GoLiveScreen({ route, navigation }: ScreenProps<'GoLive'>): ReactElement {
  const { t } = useTranslation('live');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isAlreadyHosting = useRoomStore(state => state.isHost);
  const form = useZodForm(liveSetupSchema, {
    defaultValues: {
      title: t('setup.defaultTitle', { name: user.displayName }),
      mode: 'video',
      hubId: route.params?.hubId,
    },
  });
  const [mode, hubId] = useWatch({ control: form.control, name: ['mode', 'hubId'] });
  const [scheduledAt, setScheduledAt] = useState<Date | null>(null);
  const [sessionId, setSessionId] = useState<string | null>(null);
  const preview = useCameraPreview(
    mode === 'video' && isFocused && !scheduledAt && !isAlreadyHosting,
  );
  const createLive = useCreateLive(preview, setSessionId);

  useDiscardConfirmation(Boolean(form.formState.dirtyFields.title) && !sessionId);
  // An effect, so that the discard confirmation is off before the screen is replaced.
  useEffect(() => {
    if (sessionId) navigation.replace('LiveRoom', { sessionId });
  }, [navigation, sessionId]);

  const privateAudience = hubId ? 'followersAndHub' : 'followers';
  const audience = user.isPrivate ? privateAudience : 'everyone';
  const footer = (
    <>
      <Button
        label={t(scheduledAt ? 'setup.schedule' : 'setup.goLive')}
        icon={scheduledAt ? 'calendar' : 'radio'}
        size="large"
        disabled={!isOnline}
        isLoading={createLive.isPending}
        onPress={form.handleSubmit(setup => createLive.mutate({ setup, scheduledAt }))}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t(isOnline ? `setup.audience.${audience}` : 'setup.offline')}
      </Text>
    </>
  );

  return (
    <Screen
      isScrollable
      header={<ScreenHeader leading="close" title={t('setup.title')} />}
      footer={footer}
    >
      <View className="grow gap-4">
        <SegmentedControl
          options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={value => form.setValue('mode', value)}
        />
        <SetupPreview mode={mode} preview={preview} />
        <FormField
          control={form.control}
          name="title"
          label={t('setup.titleLabel')}
          maxCharacters={MAX_LIVE_TITLE_CHARACTERS}
          returnKeyType="done"
          selectTextOnFocus
        />
        <Card padding="rows">
          <HubField hubId={hubId ?? null} onChange={value => form.setValue('hubId', value)} />
          <StartTimeField scheduledAt={scheduledAt} onChange={setScheduledAt} />
        </Card>
      </View>
    </Screen>
  );
}
