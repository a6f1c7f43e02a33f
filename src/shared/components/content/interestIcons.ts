import type { Interest, Topic } from '@afterglow/contract/core';
import type { IconName } from '../primitives/Icon';

export const TOPIC_ICONS: Record<Topic, IconName> = {
  music: 'musical-notes',
  art: 'color-palette',
  gaming: 'game-controller',
  lifestyle: 'cafe',
  sports: 'basketball',
  tech: 'hardware-chip',
  other: 'sparkles',
};

export const INTEREST_ICONS: Record<Interest, IconName> = {
  ...TOPIC_ICONS,
  dance: 'body',
  photography: 'camera',
  film: 'film',
  anime: 'star',
  food: 'restaurant',
  travel: 'airplane',
  fashion: 'shirt',
  wellness: 'leaf',
  fitness: 'barbell',
  science: 'flask',
  comedy: 'happy',
  books: 'book',
  pets: 'paw',
};
