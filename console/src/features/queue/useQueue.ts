import {
  caseFilterSchema,
  consoleRoutes,
  type CaseFilter,
  type CaseSummary,
} from '@afterglow/contract/moderation';
import { useCallback, useEffect, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { prefetchRoute, usePagedRouteQuery, type PagedQuery } from '../../api/hooks';
import { buildFilterSearch, useUrlFilters } from '../../components/useUrlFilters';

export const QUEUE_REFRESH_MS = 5000;
// Tailwind's `md` breakpoint, from which the list and the case are side by side.
const SPLIT_VIEW_QUERY = '(min-width: 768px)';

interface Queue {
  filter: CaseFilter;
  setFilter: (name: keyof CaseFilter, value: string) => void;
  query: PagedQuery<CaseSummary>;
  selectedId?: string;
  previousId?: string;
  nextId?: string;
  selectCase: (caseId?: string) => void;
  leaveDecidedCase: () => void;
}

/** The selection is in the URL, so that a refresh of the list never changes the case on screen. */
export function useQueue(): Queue {
  const navigate = useNavigate();
  const { search } = useLocation();
  const { caseId: selectedId } = useParams();
  const [filter] = useUrlFilters(caseFilterSchema);
  const query = usePagedRouteQuery(
    consoleRoutes.listCases,
    { query: filter },
    { refetchInterval: QUEUE_REFRESH_MS },
  );
  const { hasNextPage, fetchNextPage } = query;

  // The list still holds a decided case until its refetch ends.
  const [decidedIds, setDecidedIds] = useState<(string | undefined)[]>([]);
  const caseIds = (query.data ?? [])
    .filter(({ id, state }) => state !== 'open' || !decidedIds.includes(id))
    .map(({ id }) => id);
  const selectedIndex = caseIds.findIndex(id => id === selectedId);
  const [firstId] = caseIds;
  const previousId = caseIds[selectedIndex - 1];
  const nextId = caseIds[selectedIndex + 1];

  const selectCase = useCallback(
    (caseId = '') => void navigate({ pathname: `/queue/${caseId}`, search }, { replace: true }),
    [navigate, search],
  );

  useEffect(() => {
    if (!selectedId && firstId && window.matchMedia(SPLIT_VIEW_QUERY).matches) selectCase(firstId);
  }, [selectedId, firstId, selectCase]);

  useEffect(() => {
    if (nextId) prefetchRoute(consoleRoutes.getCase, { params: { id: nextId } });
    else if (hasNextPage) void fetchNextPage();
  }, [nextId, hasNextPage, fetchNextPage]);

  return {
    filter,
    setFilter: (name, value) =>
      void navigate({ pathname: '/queue', search: buildFilterSearch(name, value) }),
    query,
    selectedId,
    previousId,
    nextId,
    selectCase,
    leaveDecidedCase() {
      setDecidedIds(ids => [...ids, selectedId]);
      selectCase(nextId ?? previousId);
    },
  };
}
