import { z } from 'zod';
import { createPageSchema, defineRoute, interestSchema, type ErrorDefinitions } from '../core';
import { hubSchema } from '../hubs';
import { personSchema } from '../people';
import { searchTextSchema } from '../text';

export const MAX_RESULT_COUNT = 30;
const limitSchema = z.coerce.number<number>().int().min(1).max(MAX_RESULT_COUNT).default(10);

export const SEARCH_TYPES = ['people', 'hubs', 'tags'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

const searchQuerySchema = z.object({
  /** A leading `@` searches only people and a leading `#` only tags, unless `type` is set. */
  q: searchTextSchema,
  type: z.enum(SEARCH_TYPES).optional(),
  /** The maximum number of results of each type. */
  limit: limitSchema,
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

const tagResultSchema = z.object({ name: z.string(), postCount: z.int() });
export type TagResult = z.output<typeof tagResultSchema>;

const searchResultsSchema = z.object({
  people: z.array(personSchema),
  hubs: z.array(hubSchema),
  tags: z.array(tagResultSchema),
});
export type SearchResults = z.output<typeof searchResultsSchema>;

const suggestedPersonSchema = personSchema.extend({ sharedInterests: z.array(interestSchema) });
export type SuggestedPerson = z.output<typeof suggestedPersonSchema>;

export const discoverRoutes = {
  search: defineRoute({
    method: 'get',
    path: '/search',
    summary: 'Search people, hubs and tags. A lone @ lists followed people, a lone # popular tags',
    access: 'member',
    query: searchQuerySchema,
    response: searchResultsSchema,
  }),
  listSuggestedPeople: defineRoute({
    method: 'get',
    path: '/suggestions/people',
    summary: 'Suggest people to follow, ranked by shared interests',
    access: 'member',
    query: z.object({ limit: limitSchema }),
    response: createPageSchema(suggestedPersonSchema),
  }),
};

export const discoverErrors = {} as const satisfies ErrorDefinitions;
