import type { RemovableTarget } from '@afterglow/contract/moderation';

export interface ActionText {
  label: string;
  description: string;
  successMessage: string;
}

function buildHideText(noun: string): ActionText {
  return {
    label: `Hide ${noun.toLowerCase()}`,
    description:
      'It disappears for everyone at once, and its author is told why. You can restore it later.',
    successMessage: `${noun} hidden`,
  };
}

export const REMOVAL_TEXTS: Record<RemovableTarget['targetType'], ActionText> = {
  post: buildHideText('Post'),
  comment: buildHideText('Comment'),
  message: buildHideText('Message'),
  hub: {
    label: 'Close hub',
    description:
      'Nobody can find, read or write in it, and its owner is told why. You can reopen it later.',
    successMessage: 'Hub closed',
  },
  session: {
    label: 'End live',
    description: 'It stops for everyone at once, and its host is told why. This can’t be undone.',
    successMessage: 'Live ended',
  },
};

export function buildSuspensionText(handle: string): ActionText {
  return {
    label: `Suspend @${handle}`,
    description:
      'They are disconnected at once, and their profile and content disappear until you reinstate them.',
    successMessage: `@${handle} suspended`,
  };
}
