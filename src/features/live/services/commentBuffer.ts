import type { LiveComment } from '@afterglow/contract/live';

export const COMMENT_HISTORY_LENGTH = 100;
// Faster updates would be unreadable, and would cost frames in a busy room.
const MIN_UPDATE_INTERVAL_MS = 500;

/** Keeps the latest comments, newest first, and reports them at a bounded rate. */
export class CommentBuffer {
  private comments: LiveComment[] = [];
  private reportedComments = this.comments;
  private cooldownTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly onChange: (comments: LiveComment[]) => void) {}

  /** `comments` is oldest first. */
  addComments(comments: LiveComment[]): void {
    this.storeComments(comments);
    if (!this.cooldownTimer) this.reportComments();
  }

  /** Reports at once, so that the author sees their comment in a busy room. */
  addOwnComment(comment: LiveComment): void {
    this.storeComments([comment]);
    this.reportComments();
  }

  removeCommentsOf(userId: string): void {
    this.comments = this.comments.filter(comment => comment.userId !== userId);
    this.reportComments();
  }

  cancelUpdate(): void {
    if (this.cooldownTimer) clearTimeout(this.cooldownTimer);
    this.cooldownTimer = null;
  }

  // The author receives a comment twice: as the push's reply, and in the room's batch.
  private storeComments(comments: LiveComment[]): void {
    const newComments = comments.filter(
      ({ id, userId }) => !this.comments.some(known => known.id === id && known.userId === userId),
    );
    if (newComments.length === 0) return;
    this.comments = [...newComments.reverse(), ...this.comments].slice(0, COMMENT_HISTORY_LENGTH);
  }

  private reportComments(): void {
    this.cancelUpdate();
    if (this.reportedComments === this.comments) return;
    this.reportedComments = this.comments;
    this.onChange(this.comments);
    this.cooldownTimer = setTimeout(() => this.reportComments(), MIN_UPDATE_INTERVAL_MS);
  }
}
