import type { MessagePreview } from '@afterglow/contract/chat';
import { i18n } from '#shared/i18n';

/** One line that stands for a message in lists, quotes and pins. */
export function getPreviewText({ kind, body }: Pick<MessagePreview, 'kind' | 'body'>): string {
  const text = body.replace(/\s+/g, ' ');
  if (kind === 'text') return text;
  const kindLabel = i18n.t(`chat:kinds.${kind}`);
  return text ? `${kindLabel} · ${text}` : kindLabel;
}
