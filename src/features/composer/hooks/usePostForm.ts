import { postUpdateSchema } from '@afterglow/contract/posts';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '#shared/components';
import { usePreferences } from '#features/accounts';

const postFormSchema = postUpdateSchema.required();
export type PostFormValues = z.output<typeof postFormSchema>;
export type PostForm = UseFormReturn<PostFormValues, unknown, PostFormValues>;

export function usePostForm(initialValues: PostFormValues | undefined): PostForm {
  const { isPrivate } = usePreferences();
  const { caption = '', visibility = isPrivate ? 'followers' : 'public' } = initialValues ?? {};
  return useZodForm(postFormSchema, { defaultValues: { caption, visibility }, mode: 'onChange' });
}
