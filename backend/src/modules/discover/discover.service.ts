import type { Page } from '@afterglow/contract/core';
import {
  SEARCH_TYPES,
  type SearchQuery,
  type SearchResults,
  type SuggestedPerson,
} from '@afterglow/contract/discover';
import type { Person } from '@afterglow/contract/people';
import type { ServerContext } from '../../context';
import { searchHubs } from '../hubs';
import { toPerson } from '../people';
import { searchPeople, searchSimilarPeople, type TermQuery } from './peopleSearch.queries';
import { foldSearchText, parseSearchText } from './searchTerm';
import { listSuggestedRows } from './suggestions.queries';
import { searchTags } from './tagSearch.queries';

const MIN_SIMILARITY_TERM_LENGTH = 5;

async function findPeople(context: ServerContext, query: TermQuery): Promise<Person[]> {
  let rows = await searchPeople(context.db, query);
  if (rows.length === 0 && query.term.length >= MIN_SIMILARITY_TERM_LENGTH) {
    rows = await searchSimilarPeople(context.db, query);
  }
  return rows.map(row => toPerson(context, row));
}

export async function runSearch(
  context: ServerContext,
  viewerId: string,
  { q, type, limit }: SearchQuery,
): Promise<SearchResults> {
  const { text, impliedType } = parseSearchText(q);
  const term = await foldSearchText(context.db, text);
  const onlyType = type ?? impliedType;
  if (term === '' && !onlyType) return { people: [], hubs: [], tags: [] };

  const types = new Set(onlyType ? [onlyType] : SEARCH_TYPES);
  const query = { viewerId, term, limit };
  const [people, hubPage, tags] = await Promise.all([
    types.has('people') ? findPeople(context, query) : [],
    types.has('hubs') ? searchHubs(context, viewerId, { q: text, limit }) : { items: [] },
    types.has('tags') ? searchTags(context.db, query) : [],
  ]);
  return { people, hubs: hubPage.items, tags };
}

export async function listSuggestedPeople(
  context: ServerContext,
  viewerId: string,
  limit: number,
): Promise<Page<SuggestedPerson>> {
  const rows = await listSuggestedRows(context.db, viewerId, limit);
  const items = rows.map(row => ({
    ...toPerson(context, row),
    sharedInterests: row.sharedInterests,
  }));
  return { items, nextCursor: null };
}
