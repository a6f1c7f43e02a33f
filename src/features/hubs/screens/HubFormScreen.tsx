import {
  hubFieldsSchema,
  MAX_HUB_DESCRIPTION_CHARACTERS,
  MAX_HUB_NAME_CHARACTERS,
  MAX_HUB_RULES_CHARACTERS,
} from '@afterglow/contract/hubs';
import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '#shared/api';
import {
  Button,
  FieldError,
  FormField,
  Screen,
  ScreenHeader,
  showErrorToast,
  Text,
  useDiscardConfirmation,
  useZodForm,
} from '#shared/components';
import { translateError } from '#shared/i18n';
import type { ScreenProps } from '#shared/navigation';
import { TopicChips } from '../components/TopicChips';
import { useSaveHub } from '../hooks/useHubMutations';

export function HubFormScreen({ route, navigation }: ScreenProps<'HubForm'>): ReactElement {
  const { id: hubId, name = '', topic, description = '', rules = '' } = route.params.hub ?? {};
  const { t } = useTranslation(['hubs', 'common']);
  const { control, formState, handleSubmit, setError } = useZodForm(hubFieldsSchema, {
    defaultValues: { name, topic, description, rules },
  });
  const topicController = useController({ control, name: 'topic' });
  const { mutate: saveHub, data: savedHub, isPending } = useSaveHub(hubId);
  useDiscardConfirmation(formState.isDirty && !savedHub);

  // An effect, so that the discard confirmation is already disabled.
  useEffect(() => {
    if (!savedHub) return;
    if (hubId) navigation.goBack();
    else navigation.replace('HubChat', { hubId: savedHub.id });
  }, [savedHub, hubId, navigation]);

  function handleError(error: Error): void {
    if (isApiError(error, 'hub_name_taken'))
      setError('name', { message: translateError(error) }, { shouldFocus: true });
    else showErrorToast(error);
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t(hubId ? 'form.editTitle' : 'form.createTitle')} />}
      footer={
        <Button
          label={t(hubId ? 'common:actions.save' : 'form.create')}
          isLoading={isPending}
          onPress={handleSubmit(fields => saveHub(fields, { onError: handleError }))}
        />
      }
    >
      <View className="gap-5 pt-2">
        {!hubId && <Text color="secondary">{t('form.introduction')}</Text>}
        <FormField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          maxCharacters={MAX_HUB_NAME_CHARACTERS}
        />
        <View className="gap-1">
          <Text variant="overline" color="secondary">
            {t('form.topic')}
          </Text>
          <View
            role="radiogroup"
            aria-label={t('form.topic')}
            className="flex-row flex-wrap gap-x-2"
          >
            <TopicChips
              selectedTopic={topicController.field.value ?? null}
              onSelect={topicController.field.onChange}
            />
          </View>
          <FieldError message={topicController.fieldState.error && t('form.topicRequired')} />
        </View>
        <FormField
          multiline
          control={control}
          name="description"
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          maxCharacters={MAX_HUB_DESCRIPTION_CHARACTERS}
        />
        <FormField
          multiline
          control={control}
          name="rules"
          label={t('form.rules')}
          placeholder={t('form.rulesPlaceholder')}
          hint={t('form.rulesHint')}
          maxCharacters={MAX_HUB_RULES_CHARACTERS}
        />
      </View>
    </Screen>
  );
}
