import { defineBusEvent, defineDomainEvent } from '../../events';

export const privacyChangedEvent = defineDomainEvent<{ userId: string; isPrivate: boolean }>(
  'account.privacyChanged',
);

/** The account's status changed from `active` to `suspended` or `deleted`. */
export const accountDeactivatedEvent = defineDomainEvent<{ userId: string }>('account.deactivated');

/** The account's status is `active` again. */
export const accountReactivatedEvent = defineDomainEvent<{ userId: string }>('account.reactivated');

/** The member deleted the account, which may have been suspended already. */
export const accountDeletedEvent = defineDomainEvent<{ userId: string }>('account.deleted');

/** The user's row is about to be deleted. Handlers do what the foreign keys cannot. */
export const accountPurgingEvent = defineDomainEvent<{ userId: string }>('account.purging');

export interface PostedText {
  targetType: 'post' | 'comment' | 'message' | 'user' | 'hub' | 'session';
  targetId: string;
  authorId: string;
  text: string;
}

/** A member wrote or edited text that others can read. */
export const textPostedEvent = defineDomainEvent<PostedText>('text.posted');

/** What these users may see, or who may see them, changed. Their channels are authorized again. */
export const accessChangedEvent = defineBusEvent<{ userIds: string[] }>('access.changed');

/** Without `sessionId`, every socket of the user is closed. */
export const sessionsEndedEvent = defineBusEvent<{ userId: string; sessionId?: string }>(
  'sessions.ended',
);
