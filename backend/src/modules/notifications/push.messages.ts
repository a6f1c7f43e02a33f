import type { Language } from '@afterglow/contract/core';
import type { NotificationKind, PushMessage } from '@afterglow/contract/notifications';
import { buildExcerpt, buildNotificationLink } from './notificationContent';
import type { DirectMessageRow } from './push.queries';
import type { NotificationRow } from './visibleNotifications.queries';

const SUMMARIES: Record<Language, Record<NotificationKind | 'image' | 'voice', string>> = {
  en: {
    like: 'Liked your post',
    comment: 'Commented on your post',
    mention: 'Mentioned you',
    follow: 'Started following you',
    followRequest: 'Asked to follow you',
    followAccepted: 'Accepted your follow request',
    liveStart: 'Is live now',
    hubMention: 'Mentioned you',
    exportReady: 'Your data is ready to download',
    moderation: 'You have an update from the moderators',
    image: 'Sent you a photo',
    voice: 'Sent you a voice message',
  },
  fr: {
    like: 'A aimé votre publication',
    comment: 'A commenté votre publication',
    mention: 'Vous mentionne',
    follow: 'Vous suit désormais',
    followRequest: 'Demande à vous suivre',
    followAccepted: 'A accepté votre demande',
    liveStart: 'Est en direct',
    hubMention: 'Vous mentionne',
    exportReady: 'Vos données sont prêtes à être téléchargées',
    moderation: 'Vous avez un message de la modération',
    image: 'Vous a envoyé une photo',
    voice: 'Vous a envoyé un message vocal',
  },
};

export function composeNotificationPush(row: NotificationRow, language: Language): PushMessage {
  return {
    id: row.id,
    title: [row.actor?.displayName ?? 'Afterglow', row.hubName].filter(Boolean).join(' · '),
    body: [SUMMARIES[language][row.kind], buildExcerpt(row.text)].filter(Boolean).join(' · '),
    link: buildNotificationLink(row),
  };
}

export function composeDirectMessagePush(row: DirectMessageRow, language: Language): PushMessage {
  return {
    id: row.conversationId,
    title: row.authorName,
    body: buildExcerpt(row.body) ?? SUMMARIES[language][row.kind === 'voice' ? 'voice' : 'image'],
    link: `afterglow://dm/${row.authorId}`,
  };
}
