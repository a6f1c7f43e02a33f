import { postRoutes, type Post, type PostUpdate } from '@afterglow/contract/posts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi, isApiError } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { findCachedPost, postKeys, updateCachedPost } from '../services/postCache';

/** `post` comes at once from any cached list, and is undefined once the server reports it gone. */
export function usePost(postId: string): { post: Post | undefined; query: UseQueryResult<Post> } {
  const query = useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: ({ signal }) => callApi(postRoutes.getPost, { params: { id: postId } }, { signal }),
    initialData: () => findCachedPost(postId),
    initialDataUpdatedAt: 0,
  });
  return { post: isApiError(query.error, 'not_found') ? undefined : query.data, query };
}

export function useUpdatePost(postId: string): UseMutationResult<Post, Error, PostUpdate> {
  return useMutation<Post, Error, PostUpdate>({
    mutationFn: body => callApi(postRoutes.updatePost, { params: { id: postId }, body }),
    onSuccess: ({ caption, tags, visibility }) =>
      updateCachedPost(postId, post => ({ ...post, caption, tags, visibility })),
    onError: showErrorToast,
  });
}
