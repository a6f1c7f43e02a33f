import { useSearchParams } from 'react-router';
import type { z } from 'zod';

type SetFilter<Filters> = (name: keyof Filters & string, value: string) => void;

/** Keeps filters in the query string, so that a view can be shared. An empty value clears one. */
export function useUrlFilters<Filters>(schema: z.ZodType<Filters>): [Filters, SetFilter<Filters>] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = schema.safeParse(Object.fromEntries(searchParams)).data ?? schema.parse({});
  return [
    filters,
    (name, value) => setSearchParams(buildFilterSearch(name, value), { replace: true }),
  ];
}

export function buildFilterSearch(name: string, value: string): string {
  const searchParams = new URLSearchParams(window.location.search);
  if (value) searchParams.set(name, value);
  else searchParams.delete(name);
  return searchParams.toString();
}
