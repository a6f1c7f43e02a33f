import { useTranslation } from 'react-i18next';
import { showActionSheet } from '#shared/components';
import { navigate } from '#shared/navigation';
import { getCurrentUser } from '#shared/session';
import { useOpenPostSheet } from '../components/PostSheetProvider';
import { confirmDeletePost, copyPostLink, reportPost } from '../services/postActions';
import type { FeedPost } from '../services/postCache';

/** Returns the function that opens the post's menu. */
export function usePostMenu(post: FeedPost, onDeleted?: () => void): () => void {
  const { t } = useTranslation(['posts', 'common']);
  const openSheet = useOpenPostSheet();

  async function deletePost(): Promise<void> {
    if (await confirmDeletePost(post)) onDeleted?.();
  }

  return () => {
    const isOwnPost = post.authorId === getCurrentUser().id;
    const isPublished = post.status === 'ready';
    showActionSheet({
      actions: [
        post.reason && {
          label: t('menu.explain'),
          icon: 'information-circle-outline',
          onPress: () => openSheet({ name: 'reason', post }),
        },
        isPublished &&
          post.likeCount > 0 && {
            label: t('menu.showLikers'),
            icon: 'heart-outline',
            onPress: () => openSheet({ name: 'likers', post }),
          },
        isPublished && {
          label: t('menu.copyLink'),
          icon: 'link-outline',
          onPress: () => copyPostLink(post),
        },
        isOwnPost &&
          isPublished && {
            label: t('common:actions.edit'),
            icon: 'create-outline',
            onPress: () => navigate('EditPost', { postId: post.id }),
          },
        isOwnPost && {
          label: t('common:actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deletePost,
        },
        !isOwnPost && {
          label: t('common:actions.report'),
          icon: 'flag-outline',
          isDestructive: true,
          onPress: () => reportPost(post),
        },
      ],
    });
  };
}
