import {
  MAX_BIO_CHARACTERS,
  MAX_DISPLAY_NAME_CHARACTERS,
  MIN_INTEREST_COUNT,
  userUpdateSchema,
} from '@afterglow/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHandleAvailability } from '#features/accounts';
import { isApiError } from '#shared/api';
import {
  Button,
  FieldError,
  FormField,
  InterestPicker,
  Screen,
  ScreenHeader,
  showErrorToast,
  showToast,
  Text,
  useDiscardConfirmation,
  useZodForm,
} from '#shared/components';
import { translateError } from '#shared/i18n';
import type { ScreenProps } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { AvatarEditor } from '../components/AvatarEditor';
import { saveProfile } from '../services/saveProfile';

const profileFormSchema = userUpdateSchema
  .pick({ displayName: true, handle: true, bio: true, interests: true })
  .required();

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { displayName, handle, bio, interests } = useCurrentUser();
  const form = useZodForm(profileFormSchema, {
    mode: 'onChange',
    defaultValues: { displayName, handle, bio, interests },
  });
  const { dirtyFields, errors, isDirty } = form.formState;
  const handleAvailability = useHandleAvailability(dirtyFields.handle ? form.watch('handle') : '');

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: saveProfile,
    onSuccess: () => showToast(t('edit.saved')),
    onError(error) {
      if (!isApiError(error, 'handle_taken')) return showErrorToast(error);
      form.setError('handle', { message: translateError(error) }, { shouldFocus: true });
    },
  });

  // Leaves from an effect, so that the confirmation is disabled by then.
  useDiscardConfirmation(isDirty && !isSuccess);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const submitForm = form.handleSubmit(values => mutate(values));
  const footer = (
    <>
      <FieldError
        message={errors.interests && t('edit.tooFewInterests', { limit: MIN_INTEREST_COUNT })}
      />
      <Button
        label={t('common:actions.save')}
        disabled={!isDirty}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} leading="close" />}
      footer={footer}
      isScrollable
    >
      <View className="gap-4 pt-2">
        <AvatarEditor />
        <FormField
          control={form.control}
          name="displayName"
          label={t('edit.displayName')}
          maxCharacters={MAX_DISPLAY_NAME_CHARACTERS}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField {...handleAvailability.fieldProps} control={form.control} name="handle" />
        <FormField
          control={form.control}
          name="bio"
          label={t('edit.bio')}
          placeholder={t('edit.bioPlaceholder')}
          maxCharacters={MAX_BIO_CHARACTERS}
          multiline
        />
        <View className="gap-2">
          <Text variant="overline" color="secondary">
            {t('edit.interests')}
          </Text>
          <Controller
            control={form.control}
            name="interests"
            render={({ field }) => <InterestPicker value={field.value} onChange={field.onChange} />}
          />
        </View>
      </View>
    </Screen>
  );
}
