import {
  reportRoutes,
  type NewReport,
  type Report,
  type SubmittedReport,
} from '@afterglow/contract/moderation';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { queryClient, usePagedQuery, type PagedQueryResult } from '#shared/query';

const reportKeys = { own: ['reports', 'own'] } as const;

export function useOwnReports(): PagedQueryResult<Report> {
  return usePagedQuery({
    queryKey: reportKeys.own,
    staleTime: 0,
    fetchPage: (cursor, signal) =>
      callApi(reportRoutes.listOwnReports, { query: { cursor } }, { signal }),
  });
}

export function useSubmitReport(): UseMutationResult<SubmittedReport, Error, NewReport> {
  return useMutation({
    mutationFn: (body: NewReport) => callApi(reportRoutes.createReport, { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: reportKeys.own }),
  });
}
