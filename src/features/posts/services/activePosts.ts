import type { Post } from '@afterglow/contract/posts';

const MIN_VISIBLE_SHARE = 0.5;

export interface CardPosition {
  post: Pick<Post, 'id' | 'kind' | 'media'>;
  /** Measured from the top of the viewport. */
  top: number;
  height: number;
}

/** Lists the posts that may play: the most visible video, and every voice note on screen. */
export function listActivePostIds(cards: CardPosition[], viewportHeight: number): string[] {
  const visiblePosts = cards
    .map(({ post, top, height }) => {
      const visibleHeight = Math.min(top + height, viewportHeight) - Math.max(top, 0);
      return { post, visibleShare: visibleHeight / Math.min(height, viewportHeight) };
    })
    .filter(({ visibleShare }) => visibleShare > 0);

  const voiceNotes = visiblePosts.filter(({ post }) => post.kind === 'voice');
  const videos = visiblePosts
    .filter(({ post }) => post.media.some(media => media.kind === 'video'))
    .filter(({ visibleShare }) => visibleShare >= MIN_VISIBLE_SHARE)
    .sort((first, second) => second.visibleShare - first.visibleShare);
  return [...videos.slice(0, 1), ...voiceNotes].map(({ post }) => post.id);
}
