import { z } from 'zod';

export const TOPICS = ['music', 'art', 'gaming', 'lifestyle', 'sports', 'tech', 'other'] as const;
export const topicSchema = z.enum(TOPICS);
export type Topic = z.output<typeof topicSchema>;

export const INTERESTS_BY_TOPIC = {
  music: ['music', 'dance'],
  art: ['art', 'photography', 'film'],
  gaming: ['gaming', 'anime'],
  lifestyle: ['lifestyle', 'food', 'travel', 'fashion', 'wellness'],
  sports: ['sports', 'fitness'],
  tech: ['tech', 'science'],
  other: ['comedy', 'books', 'pets'],
} as const satisfies Record<Topic, readonly string[]>;

export const INTERESTS = Object.values(INTERESTS_BY_TOPIC).flat();
export const interestSchema = z.enum(INTERESTS);
export type Interest = z.output<typeof interestSchema>;
