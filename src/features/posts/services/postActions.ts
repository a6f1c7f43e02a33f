import { postRoutes, type Post } from '@afterglow/contract/posts';
import { callApi } from '#shared/api';
import { confirmAction, copyText, showErrorToast, showToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { i18n } from '#shared/i18n';
import { buildPostLink, navigate } from '#shared/navigation';
import { removeCachedPost } from './postCache';

export function sharePost({ id, author }: Post): Promise<void> {
  const message = i18n.t('posts:shareMessage', { name: author.displayName });
  return getDevice()
    .shareSheet.shareLink({ url: buildPostLink(id), message })
    .catch(showErrorToast);
}

export function copyPostLink({ id }: Post): void {
  copyText(buildPostLink(id), i18n.t('posts:menu.linkCopied'));
}

export function reportPost({ id, authorId }: Post): void {
  navigate('Report', { targetType: 'post', targetId: id, authorId });
}

/** Resolves to true once the post is deleted. */
export async function confirmDeletePost({ id, kind }: Post): Promise<boolean> {
  const options = kind === 'story' ? ({ context: 'story' } as const) : {};
  const isConfirmed = await confirmAction({
    title: i18n.t('posts:delete.title', options),
    message: i18n.t('posts:delete.message', options),
    confirmLabel: i18n.t('actions.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await callApi(postRoutes.deletePost, { params: { id } });
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  removeCachedPost(id);
  showToast(i18n.t('posts:delete.done', options), { kind: 'success' });
  return true;
}
