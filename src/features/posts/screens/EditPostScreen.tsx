import { postUpdateSchema, type Post } from '@afterglow/contract/posts';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaptionField, VisibilityPicker } from '#features/composer';
import { MediaImage } from '#features/media';
import {
  Button,
  Screen,
  ScreenHeader,
  showToast,
  useDiscardConfirmation,
  useZodForm,
} from '#shared/components';
import { useAppNavigation, type ScreenProps } from '#shared/navigation';
import { FullScreenFallback } from '../components/FullScreenFallback';
import { usePost, useUpdatePost } from '../hooks/usePost';

const formSchema = postUpdateSchema.required();

function EditPostForm({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit } = useZodForm(formSchema, {
    mode: 'onChange',
    defaultValues: { caption: post.caption, visibility: post.visibility },
  });
  const { mutate: updatePost, isPending, isSuccess: isSaved } = useUpdatePost(post.id);

  useDiscardConfirmation(formState.isDirty && !isSaved);
  // An effect, so that the discard confirmation is lifted before the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    showToast(t('edit.saved'), { kind: 'success' });
    navigation.goBack();
  }, [isSaved, navigation, t]);

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} leading="close" />}
      footer={
        <Button
          label={t('common:actions.save')}
          size="large"
          disabled={!formState.isDirty}
          isLoading={isPending}
          onPress={handleSubmit(values => updatePost(values))}
        />
      }
      isScrollable
    >
      <View className="gap-5 pt-2">
        {post.kind !== 'voice' && (
          <View className="flex-row flex-wrap gap-2">
            {post.media.map(({ id, thumbnailUrl, placeholder }) => (
              <MediaImage
                key={id}
                url={thumbnailUrl}
                placeholder={placeholder}
                className="h-16 w-12 rounded-field"
              />
            ))}
          </View>
        )}
        <Controller
          control={control}
          name="caption"
          render={({ field, fieldState }) => (
            <CaptionField
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="visibility"
          render={({ field }) => <VisibilityPicker value={field.value} onChange={field.onChange} />}
        />
      </View>
    </Screen>
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactElement {
  const { post, query } = usePost(route.params.postId);
  return post ? <EditPostForm post={post} /> : <FullScreenFallback query={query} />;
}
